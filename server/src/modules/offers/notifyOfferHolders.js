import { createNotifications } from '../notifications/createNotifications.js';

/** Notifies the worker of each of `offers` with an event of events.js. */
export async function notifyOfferHolders(context, event, offers) {
  if (offers.length === 0) return;

  const offerIds = offers.map(({ id }) => id);
  const rows = await context
    .database('offers')
    .join('opportunities', 'opportunities.id', 'offers.opportunityId')
    .join('companies', 'companies.id', 'opportunities.companyId')
    .whereIn('offers.id', offerIds)
    .select('offers.id', 'userId', 'title', 'companies.name as companyName');
  await createNotifications(
    context,
    rows.map(({ id, userId, ...params }) => ({ userId, event, targetId: id, params })),
  );
}
