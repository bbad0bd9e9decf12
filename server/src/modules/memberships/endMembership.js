import { runTransaction } from '../../database/runTransaction.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { endOffers } from '../offers/endOffers.js';
import { lockMembership } from './access.js';
import { notifyAdmins, notifyWorkers } from './notify.js';
import { declineInvite } from './ownMemberships.js';

const REMOVAL_EVENT_BY_STATUS = { active: 'rosterMemberRemoved', requested: 'joinRequestDeclined' };

async function markRemoved(context, { id, companyId, userId, status }, cancelReason) {
  const { database } = context;
  await database('memberships')
    .where({ id })
    .update({ status: 'removed', sharePhone: false, mailPending: false });
  if (status !== 'active') return;

  await endOffers(context, { companyId, userId, cancelReason });
  await database('crewMembers')
    .where({ userId })
    .whereIn('crewId', database('crews').where({ companyId }).select('id'))
    .delete();
}

async function leaveRoster(context, userId, membership) {
  if (membership.status === 'invited') {
    await declineInvite(context, userId, membership.id);
    return;
  }
  if (membership.status === 'active') await notifyAdmins(context, membership, 'rosterMemberLeft');
  await markRemoved(context, membership, 'member_left');
}

async function removeMember(context, adminId, membership) {
  await requireCompanyAdmin(context, membership.companyId, adminId);
  await markRemoved(context, membership, 'member_removed');

  const event = REMOVAL_EVENT_BY_STATUS[membership.status];
  if (event) await notifyWorkers(context, [membership.id], event);
}

/** A worker leaves or withdraws a request; an admin removes a member, an invite or a request. */
export function endMembership(outerContext, userId, membershipId) {
  return runTransaction(outerContext, async (context) => {
    const membership = await lockMembership(context, membershipId, userId);
    const endForRole = membership.isOwn ? leaveRoster : removeMember;
    await endForRole(context, userId, membership);
  });
}
