import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Profile']>} */
export function getProfile(userId) {
  return apiClient.get(`/users/${userId}`);
}

/** @returns {Promise<{ items: Schemas['UserSearchResult'][], nextCursor: string | null }>} */
export function searchUsers(search, cursor) {
  return apiClient.get('/users', { params: { search, cursor } });
}
