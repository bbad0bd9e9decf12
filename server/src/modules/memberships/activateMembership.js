import { matchOwnMemberships } from './access.js';

/**
 * Makes `membership` the active one of `userId`. A company can have invited the same person by
 * account and by address, so the other row is deleted. The caller holds the roster lock.
 */
export async function activateMembership({ database, clock }, membership, userId) {
  await database('memberships')
    .where({ companyId: membership.companyId })
    .whereNot({ id: membership.id })
    .where(matchOwnMemberships(database, userId))
    .delete();
  await database('memberships')
    .where({ id: membership.id })
    .update({ userId, status: 'active', joinedAt: clock.now(), mailPending: false });
  await database('users').where({ id: userId }).update({ isWorker: true });
}
