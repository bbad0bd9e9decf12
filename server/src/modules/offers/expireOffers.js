import { requestBackfill } from './requestBackfill.js';

/**
 * Stores the expiry of sent offers past `expiresAt`, for `opportunityId` or for all. It skips rows
 * that another transaction has locked, so it never waits.
 */
export async function expireOffers(context, { opportunityId } = {}) {
  const { database, clock } = context;
  const dueOfferIds = database('offers')
    .where({ status: 'sent', ...(opportunityId && { opportunityId }) })
    .where('expiresAt', '<=', clock.now())
    .forNoKeyUpdate()
    .skipLocked()
    .select('id');
  const expiredOffers = await database('offers')
    .whereIn('id', dueOfferIds)
    .update({ status: 'expired' })
    .returning('opportunityId');

  await requestBackfill(context, expiredOffers);
}
