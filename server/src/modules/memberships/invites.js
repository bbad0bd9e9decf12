import { runTransaction } from '../../database/runTransaction.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { approveMembership } from './approveMembership.js';
import { createAlreadyOnRosterError, lockRoster } from './access.js';
import { notifyWorkers } from './notify.js';
import { getRosterMember } from './roster.js';

export const INVITE_LIMIT = { name: 'invites', points: 4000, durationSeconds: 24 * 60 * 60 };

/**
 * Maps each of `emails` that the company already knows to its membership: an address that it
 * typed, or that of a present or former member. Other accounts are not matched, so the result
 * does not reveal whose address is whose.
 */
export async function findMembershipsByEmail({ database }, companyId, emails) {
  const knownEmail = database.raw(
    `lower(coalesce(memberships.invited_email, case
       when memberships.status = 'active' or memberships.joined_at is not null then users.email
     end)::text)`,
  );
  const memberships = await database('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .where({ companyId })
    .whereIn(knownEmail, emails)
    .select('memberships.*', { knownEmail });
  return new Map(memberships.map((membership) => [membership.knownEmail, membership]));
}

async function announceInvites(context, companyId, memberships) {
  const membershipIds = memberships.map(({ id }) => id);
  await notifyWorkers(context, membershipIds, 'rosterInvited');
  if (memberships.some(({ mailPending }) => mailPending)) {
    await enqueueJob(context, 'sendInviteMails', { companyId });
  }
}

function buildInviteColumns({ clock, mailSender }, invitedEmail) {
  return {
    status: 'invited',
    invitedAt: clock.now(),
    mailPending: Boolean(mailSender && invitedEmail),
  };
}

/**
 * Inserts and announces invites. The caller holds the roster lock.
 * @param {{ userId?: string, invitedEmail?: string, invitedName?: string }[]} invitees
 */
export async function createInvites(context, companyId, invitees) {
  if (invitees.length === 0) return [];

  const memberships = await context
    .database('memberships')
    .insert(
      invitees.map((invitee) => ({
        ...invitee,
        ...buildInviteColumns(context, invitee.invitedEmail),
        companyId,
      })),
    )
    .returning('*');
  await announceInvites(context, companyId, memberships);
  return memberships;
}

async function inviteAgain(context, membership) {
  if (membership.status === 'active') throw createAlreadyOnRosterError(membership);
  if (membership.status === 'invited') return;
  if (membership.status === 'requested') {
    await approveMembership(context, membership);
    return;
  }
  const updatedMemberships = await context
    .database('memberships')
    .where({ id: membership.id })
    .update(buildInviteColumns(context, membership.invitedEmail))
    .returning('*');
  await announceInvites(context, membership.companyId, updatedMemberships);
}

async function findMembership(context, companyId, { userId, email }) {
  if (userId) return context.database('memberships').where({ companyId, userId }).first();
  return (await findMembershipsByEmail(context, companyId, [email])).get(email);
}

/** Invites an account or an address. Inviting someone who asked to join approves the request. */
export async function inviteWorker(outerContext, adminId, companyId, { userId, email }) {
  await requireCompanyAdmin(outerContext, companyId, adminId);
  await consumeRateLimit(outerContext, INVITE_LIMIT, adminId);

  return runTransaction(outerContext, async (context) => {
    await lockRoster(context, companyId);
    let membership = await findMembership(context, companyId, { userId, email });
    if (membership) {
      await inviteAgain(context, membership);
    } else {
      [membership] = await createInvites(context, companyId, [{ userId, invitedEmail: email }]);
    }
    return getRosterMember(context, membership);
  });
}
