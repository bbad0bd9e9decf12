import { partition } from 'lodash-es';
import { cancelOffers, releaseOffers } from '../offers/cancelOffers.js';
import { updateFillStatus } from '../offers/filling.js';
import { lockOffers } from '../offers/lockOffers.js';
import { notifyOfferHolders } from '../offers/notifyOfferHolders.js';
import { updateOpportunity } from '../opportunities/updateOpportunity.js';
import { requireActiveAssignments } from './requireActiveAssignments.js';

/** Closing ends every assignment, and keeps pending offers and backfill from adding a member. */
async function releaseCrew(context, opportunity, adminId) {
  await requireActiveAssignments(context, opportunity);
  await updateOpportunity(context, adminId, opportunity.id, { status: 'closed' });
}

/** Reopens the members' positions. One who has not started is cancelled, which leaves no history. */
async function releaseMembers(context, opportunity, offerIds) {
  await lockOffers(context, { opportunityIds: [opportunity.id] });
  const assignments = await requireActiveAssignments(context, opportunity, offerIds);
  const now = context.clock.now();
  const [upcoming, inProgress] = partition(assignments, ({ startsAt }) => startsAt > now);

  await releaseOffers(context, inProgress, now);
  await cancelOffers(context, upcoming, 'admin_cancelled');
  await updateFillStatus(context, opportunity);

  await notifyOfferHolders(context, 'acceptedOfferEnded', inProgress);
  await notifyOfferHolders(context, 'acceptedOfferCancelled', upcoming);
}

/** Ends `all` assignments or those that `offerIds` names, which frees their remaining dates. */
export function releaseAssignments(context, opportunity, { offerIds, all }, adminId) {
  return all
    ? releaseCrew(context, opportunity, adminId)
    : releaseMembers(context, opportunity, offerIds);
}
