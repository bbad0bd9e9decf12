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
export async function createJoinRequest(outerContext, userId, { code, ...choices }) {
  const company = await getCompanyByJoinCode(outerContext, userId, code);

  return runTransaction(outerContext, async (context) => {
    await lockRoster(context, company.id);
    const openMembership = await findOpenMembership(context, company.id, userId);
    if (openMembership?.status === 'active') throw createAlreadyOnRosterError(openMembership);
    if (openMembership?.status === 'invited') {
      return acceptInvite(context, userId, openMembership.id, choices);
    }

    const membership = openMembership ?? (await insertJoinRequest(context, company.id, userId));
    await saveChoices(context, membership.id, choices);
    return getOwnMembership(context, userId, membership.id);
  });
}

export function approveJoinRequest(outerContext, adminId, membershipId) {
  return runTransaction(outerContext, async (context) => {
    const membership = await lockAdministeredMembership(context, membershipId, adminId);
    if (membership.status !== 'active') {
      requireStatus(membership, 'requested');
      await approveMembership(context, membership);
    }
    return getRosterMember(context, membership);
  });
}
