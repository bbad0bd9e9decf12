import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Account']} Account */

/** @returns {Promise<Account>} */
export function getAccount() {
  return apiClient.get('/me');
}

/** @returns {Promise<Account>} */
export function updateAccount(changes) {
  return apiClient.patch('/me', changes);
}

export function changePassword({ currentPassword, newPassword }) {
  return apiClient.put('/me/password', { currentPassword, newPassword });
}

export function deleteAccount() {
  return apiClient.delete('/me');
}
