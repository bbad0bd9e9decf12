/**
 * Locks and returns the sent and accepted offers of `opportunityIds` and of `userIds`.
 *
 * A transaction locks its opportunity rows, then calls this with every offer that it may change.
 * The lock is in id order, so transactions of companies that share workers cannot deadlock.
 */
export function lockOffers({ database }, { opportunityIds, userIds = [] }) {
  return database('offers')
    .whereIn('status', ['sent', 'accepted'])
    .where((query) => query.whereIn('opportunityId', opportunityIds).orWhereIn('userId', userIds))
    .orderBy('id')
    .forNoKeyUpdate();
}
