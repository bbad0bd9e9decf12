import { fetchPage } from '../../database/fetchPage.js';
import { createValidationError } from '../../http/ApiError.js';

export function listBlockedUsers({ database }, userId, page) {
  const query = database('blocks')
    .join('users', 'users.id', 'blocks.blockedUserId')
    .where({ userId })
    .select('users.id', 'displayName', 'photoKey', 'blocks.createdAt as blockedAt');
  return fetchPage(query, page, {
    sortColumn: 'blocks.createdAt',
    idColumn: 'users.id',
    sortField: 'blockedAt',
    direction: 'desc',
  });
}

export async function blockUser({ database, clock }, userId, blockedUserId) {
  if (blockedUserId.toLowerCase() === userId) {
    throw createValidationError({ id: 'must not be your own user id' });
  }
  await database('blocks')
    .insert({ userId, blockedUserId, createdAt: clock.now() })
    .onConflict()
    .ignore();
}

export async function unblockUser({ database }, userId, blockedUserId) {
  await database('blocks').where({ userId, blockedUserId }).delete();
}
