import { ApiError } from '../../http/ApiError.js';
import { queryActiveAssignments } from './stages.js';

/**
 * Returns the active `offers` rows of `opportunity`, or those among them that `offerIds` names.
 * Throws a 409 when there is none, or when one of `offerIds` is not active there.
 */
export async function requireActiveAssignments(context, opportunity, offerIds) {
  const query = queryActiveAssignments(context).where({ opportunityId: opportunity.id });
  const assignments = await (offerIds ? query.whereIn('id', offerIds) : query);

  const inactiveId = offerIds?.find((offerId) => !assignments.some(({ id }) => id === offerId));
  if (inactiveId) throw createInactiveAssignmentError(inactiveId);
  if (assignments.length === 0) {
    throw new ApiError(409, 'no_active_crew', `opportunity ${opportunity.id} has no active crew`);
  }
  return assignments;
}

export function createInactiveAssignmentError(offerId) {
  return new ApiError(409, 'assignment_not_active', `offer ${offerId} is not an active assignment`);
}
