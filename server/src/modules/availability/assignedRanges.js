/**
 * Builds a query for the accepted offers of `userIds` that cover a date from `from` through `to`,
 * in each opportunity's time zone.
 */
export function queryAssignedRanges(database, userIds, { from, to }) {
  const buildLocalDate = (column) =>
    database.raw('(?? at time zone opportunities.time_zone)::date', [column]);
  const firstDate = buildLocalDate('offers.startsAt');
  const lastDate = buildLocalDate('offers.endsAt');

  return database('offers')
    .join('opportunities', 'opportunities.id', 'offers.opportunityId')
    .whereIn('offers.userId', userIds)
    .where('offers.status', 'accepted')
    .where(firstDate, '<=', to)
    .where(lastDate, '>=', from)
    .orderBy('offers.startsAt')
    .select('offers.userId', 'opportunities.companyId', { firstDate, lastDate });
}
