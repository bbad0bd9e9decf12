import { partition, pickBy } from 'lodash-es';
import { notifyCompanyAdmins } from '../notifications/createNotifications.js';
import { cancelOffers, releaseOffers } from './cancelOffers.js';
import { updateFillStatus } from './filling.js';
import { lockOffers } from './lockOffers.js';
import { notifyOfferHolders } from './notifyOfferHolders.js';
import { isCurrentAssignment, isPending } from './offerState.js';
import { requestBackfill } from './requestBackfill.js';

const WORKER_INITIATED_REASONS = ['member_left', 'account_deleted'];

function lockOpportunities({ database }, { companyId, opportunityId, userId }) {
  const liveOffers = database('offers')
    .whereIn('status', ['sent', 'accepted'])
    .where(pickBy({ opportunityId, userId }))
    .select('opportunityId');
  return database('opportunities')
    .where(pickBy({ companyId }))
    .whereIn('id', liveOffers)
    .orderBy('id')
    .forNoKeyUpdate();
}

async function notifyAdminsOfDeparture(context, opportunities, assignments) {
  for (const { id, companyId, title } of opportunities) {
    if (!assignments.some(({ opportunityId }) => opportunityId === id)) continue;
    await notifyCompanyAdmins(context, companyId, {
      event: 'offerHolderLeft',
      targetId: id,
      params: { title },
    });
  }
}

/**
 * Ends the offers that match every given id: cancels pending offers and assignments that have not
 * started, releases those in progress and keeps finished ones. Call it inside a transaction.
 *
 * @param {{ companyId?: string, opportunityId?: string, userId?: string, cancelReason: string }} scope
 */
export async function endOffers(context, scope) {
  const { userId, cancelReason } = scope;
  const opportunities = await lockOpportunities(context, scope);
  if (opportunities.length === 0) return;

  const opportunityIds = opportunities.map(({ id }) => id);
  const lockedOffers = await lockOffers(context, { opportunityIds });
  const offers = lockedOffers.filter((offer) => !userId || offer.userId === userId);
  const now = context.clock.now();
  const pendingOffers = offers.filter((offer) => isPending(offer, now));
  const assignments = offers.filter((offer) => isCurrentAssignment(offer, now));
  const [upcoming, inProgress] = partition(assignments, ({ startsAt }) => startsAt > now);

  // Deleting an account deletes its history too, so none of its offers may keep a position filled.
  const cancelledOffers =
    cancelReason === 'account_deleted' ? offers : [...pendingOffers, ...upcoming];
  await releaseOffers(context, inProgress, now);
  await cancelOffers(context, cancelledOffers, cancelReason);

  if (WORKER_INITIATED_REASONS.includes(cancelReason)) {
    await notifyAdminsOfDeparture(context, opportunities, assignments);
  } else {
    await notifyOfferHolders(context, 'offerCancelled', pendingOffers);
    await notifyOfferHolders(context, 'acceptedOfferCancelled', upcoming);
    await notifyOfferHolders(context, 'acceptedOfferEnded', inProgress);
  }

  // Without a userId the opportunities themselves are ending, so nothing reopens.
  if (!userId) return;
  for (const opportunity of opportunities) await updateFillStatus(context, opportunity);
  await requestBackfill(context, cancelledOffers);
}
