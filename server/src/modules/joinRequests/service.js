import { runTransaction } from '../../database/runTransaction.js';
import {
  createAlreadyOnRosterError,
  lockAdministeredMembership,
  lockRoster,
  matchOwnMemberships,
  requireStatus,
} from '../memberships/access.js';
import { approveMembership } from '../memberships/approveMembership.js';
import { notifyAdmins } from '../memberships/notify.js';
import {
  acceptInvite,
  getOwnMembership,
  OPEN_STATUSES,
  saveChoices,
} from '../memberships/ownMemberships.js';
import { getRosterMember } from '../memberships/roster.js';
import { getCompanyByJoinCode } from './joinCodes.js';

function findOpenMembership({ database }, companyId, userId) {
  return database('memberships')
    .where({ companyId })
    .where(matchOwnMemberships(database, userId))
    .whereIn('status', OPEN_STATUSES)
    .orderBy('status')
    .first();
}

async function insertJoinRequest(context, companyId, userId) {
  const [membership] = await context
    .database('memberships')
    .insert({ companyId, userId, status: 'requested', invitedAt: context.clock.now() })
    .onConflict(['companyId', 'userId'])
    .merge(['status', 'invitedAt'])
    .returning('*');
  await context.database('users').where({ id: userId }).update({ isWorker: true });
  await notifyAdmins(context, membership, 'joinRequested');
  return membership;
}

/** Asks to join the company of `code`. A worker whom it already invited accepts that invite. */
export async function createJoinRequest(context, userId, { code, ...choices }) {
  const company = await getCompanyByJoinCode(context, userId, code);

  return runTransaction(context, async (transactionContext) => {
    await lockRoster(transactionContext, company.id);
    const openMembership = await findOpenMembership(transactionContext, company.id, userId);
    if (openMembership?.status === 'active') throw createAlreadyOnRosterError(openMembership);
    if (openMembership?.status === 'invited') {
      return acceptInvite(transactionContext, userId, openMembership.id, choices);
    }

    const membership =
      openMembership ?? (await insertJoinRequest(transactionContext, company.id, userId));
    await saveChoices(transactionContext, membership.id, choices);
    return getOwnMembership(transactionContext, userId, membership.id);
  });
}

export function approveJoinRequest(context, adminId, membershipId) {
  return runTransaction(context, async (transactionContext) => {
    const membership = await lockAdministeredMembership(transactionContext, membershipId, adminId);
    if (membership.status !== 'active') {
      requireStatus(membership, 'requested');
      await approveMembership(transactionContext, membership);
    }
    return getRosterMember(transactionContext, membership);
  });
}
