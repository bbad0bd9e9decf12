import { subDays } from 'date-fns';
import { createNotifications } from '../../src/modules/notifications/createNotifications.js';
import { getLocalDate } from '../../src/modules/opportunities/dates.js';

const UNREAD_DAYS = 2;

async function listInviteNotifications({ database }, userIds) {
  const invites = await database('memberships')
    .join('companies', 'companies.id', 'memberships.companyId')
    .where({ status: 'invited' })
    .whereIn('userId', userIds)
    .select('memberships.*', 'companies.name as companyName');
  return invites.map(({ id, userId, companyName, invitedAt }) => ({
    userId,
    event: 'rosterInvited',
    targetId: id,
    params: { companyName },
    createdAt: invitedAt,
  }));
}

async function listOpportunityNotifications({ database }, userIds) {
  const opportunities = await database('opportunities')
    .join('companies', 'companies.id', 'opportunities.companyId')
    .join('memberships', 'memberships.companyId', 'companies.id')
    .where({ 'opportunities.status': 'open', urgent: false, 'memberships.status': 'active' })
    .whereIn('userId', userIds)
    .distinctOn('userId', 'companies.id')
    .orderBy(['userId', 'companies.id', 'startsAt'])
    .select('opportunities.*', 'userId', 'companies.name as companyName');
  return opportunities.map(({ id, userId, companyName, title, startsAt, timeZone, createdAt }) => ({
    userId,
    event: 'opportunityPublished',
    targetId: id,
    params: { companyName, title, startDate: getLocalDate(startsAt, timeZone) },
    createdAt,
  }));
}

async function listApplicantNotifications({ database }, company) {
  const applications = await database('applications')
    .join('opportunities', 'opportunities.id', 'applications.opportunityId')
    .join('users', 'users.id', 'applications.userId')
    .where({ companyId: company.id, type: 'applied', 'applications.status': 'pending' })
    .distinctOn('opportunityId')
    .orderBy(['opportunityId', 'applications.createdAt'])
    .select('applications.*', 'title', 'displayName as workerName');
  return applications.map(({ opportunityId, userId, workerName, title, createdAt }) => ({
    userId: company.owner.id,
    event: 'applicationSubmitted',
    targetId: opportunityId,
    companyId: company.id,
    actorId: userId,
    params: { workerName, title },
    createdAt,
  }));
}

/** Gives the demo accounts some of the notifications that the earlier steps' rows imply. */
export async function seedNotifications(context, { companies, users }) {
  const userIds = Object.values(users).map(({ id }) => id);
  const notifications = [
    ...(await listInviteNotifications(context, userIds)),
    ...(await listOpportunityNotifications(context, userIds)),
    ...(await listApplicantNotifications(context, companies.juniperRidge)),
  ];

  const unreadSince = subDays(context.clock.now(), UNREAD_DAYS);
  for (const { createdAt, ...notification } of notifications) {
    await createNotifications({ ...context, clock: { now: () => createdAt } }, [
      { ...notification, read: createdAt < unreadSince },
    ]);
  }
}
