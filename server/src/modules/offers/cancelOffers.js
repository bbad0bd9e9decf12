import { buildOverlapCondition } from './offerState.js';
import { requestBackfill } from './requestBackfill.js';

/** Cancels `offers`, which the caller has locked. */
export async function cancelOffers({ database }, offers, cancelReason) {
  if (offers.length === 0) return;

  const offerIds = offers.map(({ id }) => id);
  await database('offers').whereIn('id', offerIds).update({ status: 'cancelled', cancelReason });
}

/** Ends the accepted `offers`, which the caller has locked and which are in progress at `now`. */
export async function releaseOffers({ database }, offers, now) {
  const offerIds = offers.map(({ id }) => id);
  await database('offers').whereIn('id', offerIds).update({ endsAt: now, releasedAt: now });
}

/**
 * Cancels the pending offers that overlap an accepted offer of the same worker, for `userIds` or
 * for everyone. It skips rows that another transaction has locked, so it never waits; the
 * cancelConflictingOffers job covers those.
 */
export async function cancelConflictingOffers(context, { userIds } = {}) {
  const { database, clock } = context;
  const query = database('offers')
    .where({ status: 'sent' })
    .where('expiresAt', '>', clock.now())
    .whereRaw(
      `exists (
         select from offers accepted
         where accepted.user_id = offers.user_id and accepted.status = 'accepted'
           and ${buildOverlapCondition('accepted', 'offers')})`,
    )
    .forNoKeyUpdate()
    .skipLocked();
  const conflictingOffers = await (userIds ? query.whereIn('userId', userIds) : query);

  await cancelOffers(context, conflictingOffers, 'committed_elsewhere');
  await requestBackfill(context, conflictingOffers);
}
