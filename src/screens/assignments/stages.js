/** The stages of an assignment that has not ended, in order. */
export const ACTIVE_STAGES = ['confirmed', 'on_the_way', 'arrived', 'checked_in'];

export function isActive({ stage }) {
  return ACTIVE_STAGES.includes(stage);
}

export function isAwaitingCheckIn(assignment) {
  return isActive(assignment) && assignment.stage !== 'checked_in';
}
