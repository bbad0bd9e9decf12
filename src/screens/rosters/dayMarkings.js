/** MonthCalendar markings by day state. Each differs by more than color. */
export const DAY_MARKINGS = {
  available: { fill: 'successBackground', color: 'success' },
  tentative: { fill: 'warningBackground', color: 'warning', border: 'warning', isDashed: true },
  unavailable: { fill: 'dangerBackground', color: 'danger', isStruck: true },
  assigned: { fill: 'primary', color: 'onPrimary' },
  committed_elsewhere: { fill: 'neutralBackground', color: 'neutral', border: 'neutral' },
};

/** Returns a key of DAY_MARKINGS, or undefined. An assignment overrides the worker's own mark. */
export function getDayState({ days, assignments }, date) {
  const assignment = assignments.find(
    ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate,
  );
  if (assignment) return assignment.isElsewhere ? 'committed_elsewhere' : 'assigned';
  return days.find((day) => day.date === date)?.state;
}
