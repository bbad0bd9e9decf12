import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Post']} Post */
/** @typedef {import('./apiTypes').components['schemas']['BlockedUser']} BlockedUser */

/** @returns {Promise<{ items: Post[], nextCursor: string | null }>} */
export function listPosts(cursor) {
  return apiClient.get('/posts', { params: { cursor } });
}

/** @returns {Promise<Post>} */
export function createPost(fields) {
  return apiClient.post('/posts', fields);
}

export function deletePost(postId) {
  return apiClient.delete(`/posts/${postId}`);
}

/** @returns {Promise<Post>} */
export function setPostLike(postId, isLiked) {
  const path = `/posts/${postId}/like`;
  return isLiked ? apiClient.put(path) : apiClient.delete(path);
}

/** @returns {Promise<Post>} */
export function reportPost(postId, reason) {
  return apiClient.post(`/posts/${postId}/reports`, { reason });
}

/** @returns {Promise<{ items: BlockedUser[], nextCursor: string | null }>} */
export function listBlockedUsers(cursor) {
  return apiClient.get('/me/blocks', { params: { cursor } });
}

export function blockUser(userId) {
  return apiClient.put(`/me/blocks/${userId}`);
}

export function unblockUser(userId) {
  return apiClient.delete(`/me/blocks/${userId}`);
}
