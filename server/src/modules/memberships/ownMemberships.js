import { isEmpty, omit } from 'lodash-es';
import { fetchPage } from '../../database/fetchPage.js';
import { runTransaction } from '../../database/runTransaction.js';
import { selectCompanySummary } from '../companies/summary.js';
import { lockOwnMembership, matchOwnMemberships, requireStatus } from './access.js';
import { activateMembership } from './activateMembership.js';
import { notifyAdmins } from './notify.js';

export const OPEN_STATUSES = ['active', 'invited', 'requested'];

function queryOwnMemberships(database, userId) {
  return database('memberships')
    .join('companies', 'companies.id', 'memberships.companyId')
    .where(matchOwnMemberships(database, userId))
    .select(
      'memberships.id',
      'companyId',
      'status',
      'positionsOfInterest',
      'invitedAt',
      'sharePhone',
      selectCompanySummary(database),
      { userId: database.raw('?::uuid', [userId]) },
    );
}

export function getOwnMembership({ database }, userId, membershipId) {
  return queryOwnMemberships(database, userId).where('memberships.id', membershipId).first();
}

/** Lists one open membership per company; an invite comes before a join request. */
export async function listOwnMemberships({ database }, userId, pageOptions) {
  const memberships = queryOwnMemberships(database, userId)
    .whereIn('status', OPEN_STATUSES)
    .distinctOn('companyId')
    .orderBy(['companyId', 'status', 'invitedAt'])
    .select('companies.name as companyName');

  const page = await fetchPage(database.from(memberships.as('own')), pageOptions, {
    sortColumn: 'companyName',
    idColumn: 'id',
    sortField: 'companyName',
    direction: 'asc',
  });
  return { ...page, items: page.items.map((item) => omit(item, 'companyName')) };
}

/** @param {{ sharePhone?: boolean, positionsOfInterest?: string[] }} choices */
export async function saveChoices({ database }, membershipId, choices) {
  if (!isEmpty(choices)) await database('memberships').where({ id: membershipId }).update(choices);
}

export function acceptInvite(outerContext, userId, membershipId, choices) {
  return runTransaction(outerContext, async (context) => {
    const membership = await lockOwnMembership(context, membershipId, userId);
    if (membership.status !== 'active') {
      requireStatus(membership, 'invited');
      await activateMembership(context, membership, userId);
      await saveChoices(context, membershipId, choices);
      await notifyAdmins(context, membership, 'rosterInviteAccepted');
    }
    return getOwnMembership(context, userId, membershipId);
  });
}

export function declineInvite(outerContext, userId, membershipId) {
  return runTransaction(outerContext, async (context) => {
    const { database } = context;
    const membership = await lockOwnMembership(context, membershipId, userId);
    if (membership.status !== 'declined') {
      requireStatus(membership, 'invited');
      await database('memberships')
        .where({ companyId: membership.companyId, status: 'invited' })
        .where(matchOwnMemberships(database, userId))
        .update({ status: 'declined', mailPending: false });
      await notifyAdmins(context, membership, 'rosterInviteDeclined');
    }
    return getOwnMembership(context, userId, membershipId);
  });
}

export function updateOwnMembership(outerContext, userId, membershipId, choices) {
  return runTransaction(outerContext, async (context) => {
    requireStatus(await lockOwnMembership(context, membershipId, userId), 'active');
    await saveChoices(context, membershipId, choices);
    return getOwnMembership(context, userId, membershipId);
  });
}
