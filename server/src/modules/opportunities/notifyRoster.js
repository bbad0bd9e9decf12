import { createNotifications } from '../notifications/createNotifications.js';
import { getDateRange } from './dates.js';

/** Notifies the active members of an opportunity that is open and has not ended, once each. */
export async function notifyRoster(context, opportunity, publisherId) {
  if (opportunity.status !== 'open' || opportunity.endsAt < context.clock.now()) return;

  const members = await context
    .database('memberships')
    .join('companies', 'companies.id', 'memberships.companyId')
    .where({ companyId: opportunity.companyId, status: 'active' })
    .whereNot({ userId: publisherId })
    .select('userId', 'companies.name as companyName');
  const startDate = getDateRange(opportunity).firstDate;

  await createNotifications(
    context,
    members.map(({ userId, companyName }) => ({
      userId,
      event: 'opportunityPublished',
      targetId: opportunity.id,
      params: { companyName, title: opportunity.title, startDate },
      deduplicationKey: `opportunityPublished:${opportunity.id}`,
    })),
  );
}
