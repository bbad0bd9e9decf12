import { runTransaction } from '../../database/runTransaction.js';
import { createValidationError } from '../../http/ApiError.js';
import { getOpportunityRow } from '../opportunities/access.js';
import { getAssignment, getOwnAssignmentSummary } from './assignments.js';
import {
  createInactiveAssignmentError,
  requireActiveAssignments,
} from './requireActiveAssignments.js';
import { queryActiveAssignments } from './stages.js';

/** Applies the columns that `buildChanges(assignment)` returns to the user's active assignment. */
function updateOwnAssignment(outerContext, userId, offerId, buildChanges) {
  return runTransaction(outerContext, async (context) => {
    const assignment = await getOwnAssignmentSummary(context, userId, offerId);
    await getOpportunityRow(context, assignment.opportunityId, { lock: true });

    const updatedCount = await queryActiveAssignments(context)
      .where({ id: offerId })
      .update(buildChanges(assignment));
    if (updatedCount === 0) throw createInactiveAssignmentError(offerId);
    return getAssignment(context, userId, offerId);
  });
}

/** Also clears an arrival, so that a worker can correct a tap on "Arrived". */
export function reportOnMyWay(context, userId, offerId, { expectedArrivalAt }) {
  return updateOwnAssignment(context, userId, offerId, ({ endsAt }) => {
    if (expectedArrivalAt > endsAt) {
      throw createValidationError({ expectedArrivalAt: 'must not be after endsAt' });
    }
    return { expectedArrivalAt, arrivedAt: null };
  });
}

export function reportArrival(context, userId, offerId) {
  return updateOwnAssignment(context, userId, offerId, ({ arrivedAt }) => ({
    arrivedAt: arrivedAt ?? context.clock.now(),
  }));
}

/** Checks assignments in, keeping the time of an earlier check-in, or undoes their check-in. */
export async function setCheckIns(context, opportunity, { offerIds, isCheckedIn }) {
  const { database, clock } = context;
  await requireActiveAssignments(context, opportunity, offerIds);

  const checkedInAt = isCheckedIn
    ? database.raw('coalesce(checked_in_at, ?)', [clock.now()])
    : null;
  await database('offers').whereIn('id', offerIds).update({ checkedInAt });
}
