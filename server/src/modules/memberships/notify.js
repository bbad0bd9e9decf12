import { createNotifications, notifyCompanyAdmins } from '../notifications/createNotifications.js';
import { getRosterRow } from './rosterQuery.js';

/** Notifies the worker of each membership, if an account has its user id or invited address. */
export async function notifyWorkers(context, membershipIds, event) {
  const { database } = context;
  const invitedUserId = '(select id from users where email = memberships.invited_email)';
  const recipients = await database('memberships')
    .join('companies', 'companies.id', 'memberships.companyId')
    .whereIn('memberships.id', membershipIds)
    .select('memberships.id', 'companies.name', {
      userId: database.raw(`coalesce(memberships.user_id, ${invitedUserId})`),
    });

  await createNotifications(
    context,
    recipients
      .filter(({ userId }) => userId)
      .map(({ id, userId, name }) => ({
        userId,
        event,
        targetId: id,
        params: { companyName: name },
      })),
  );
}

/** Notifies the company's admins of a worker's action, naming them only as the roster does. */
export async function notifyAdmins(context, membership, event) {
  const member = await getRosterRow(context, membership);
  await notifyCompanyAdmins(context, member.companyId, {
    event,
    targetId: member.id,
    actorId: member.userId,
    params: { workerName: member.name || '—', email: member.email },
  });
}

/** Tells a new account of the invites that were waiting for its address. */
export async function notifyWaitingInvites(context, user) {
  const membershipIds = await context
    .database('memberships')
    .where({ invitedEmail: user.email, userId: null, status: 'invited' })
    .pluck('id');
  await notifyWorkers(context, membershipIds, 'rosterInvited');
}
