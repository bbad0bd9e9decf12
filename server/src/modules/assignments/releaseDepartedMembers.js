import { runTransaction } from '../../database/runTransaction.js';
import { notifyCompanyAdmins } from '../notifications/createNotifications.js';
import { updateFillStatus } from '../offers/filling.js';
import { lockOffers } from '../offers/lockOffers.js';
import { findOpportunityRow } from '../opportunities/access.js';

/** Builds a query on the unreleased assignments that have ended while their opportunity goes on. */
function queryDepartures({ database, clock }) {
  const now = clock.now();
  return database('offers')
    .join('opportunities', 'opportunities.id', 'offers.opportunityId')
    .where({ 'offers.status': 'accepted', 'offers.releasedAt': null })
    .where('offers.endsAt', '<=', now)
    .whereIn('opportunities.status', ['open', 'filled'])
    .where('opportunities.endsAt', '>', now);
}

async function releaseDepartures(context, opportunityId) {
  const { database } = context;
  const opportunity = await findOpportunityRow(context, opportunityId, { lock: true });
  await lockOffers(context, { opportunityIds: [opportunityId] });
  const releasedCount = await database('offers')
    .whereIn('id', queryDepartures(context).where({ opportunityId }).select('offers.id'))
    .update({ releasedAt: database.ref('endsAt') });
  if (releasedCount === 0) return;

  await updateFillStatus(context, opportunity);
  await notifyCompanyAdmins(context, opportunity.companyId, {
    event: 'membersDeparted',
    targetId: opportunityId,
    params: { title: opportunity.title },
  });
}

/** Reopens the position of each member who could not stay for an extension, once they have left. */
export async function releaseDepartedMembers(outerContext) {
  const departures = await queryDepartures(outerContext).distinct('opportunityId');
  for (const { opportunityId } of departures) {
    await runTransaction(outerContext, (context) => releaseDepartures(context, opportunityId));
  }
}
