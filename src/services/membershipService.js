import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Membership']} Membership */

/** @returns {Promise<{ items: Membership[], nextCursor: string | null }>} */
export function listMemberships(params) {
  return apiClient.get('/me/memberships', { params });
}

/** @returns {Promise<Membership>} */
export function acceptInvite(membershipId, choices) {
  return apiClient.post(`/memberships/${membershipId}/accept`, choices);
}

/** @returns {Promise<Membership>} */
export function declineInvite(membershipId) {
  return apiClient.post(`/memberships/${membershipId}/decline`);
}

/** @returns {Promise<Membership>} */
export function updateMembership(membershipId, choices) {
  return apiClient.patch(`/memberships/${membershipId}`, choices);
}

export function endMembership(membershipId) {
  return apiClient.delete(`/memberships/${membershipId}`);
}

/** @returns {Promise<import('./apiTypes').components['schemas']['CompanySummary']>} */
export function getCompanyByJoinCode(code) {
  return apiClient.get(`/join-codes/${encodeURIComponent(code)}`);
}

/** @returns {Promise<Membership>} */
export function createJoinRequest(request) {
  return apiClient.post('/join-requests', request);
}
