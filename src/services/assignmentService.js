import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Assignment']} Assignment */
/** @typedef {import('./apiTypes').components['schemas']['AssignmentSummary']} AssignmentSummary */

/** @returns {Promise<{ items: AssignmentSummary[], nextCursor: string | null }>} */
export function listOwnAssignments() {
  return apiClient.get('/me/assignments');
}

/** @returns {Promise<Assignment>} */
export function getAssignment(offerId) {
  return apiClient.get(`/assignments/${offerId}`);
}

/** @returns {Promise<Assignment>} */
export function reportOnMyWay(offerId, expectedArrivalAt) {
  return apiClient.post(`/assignments/${offerId}/on-my-way`, { expectedArrivalAt });
}

/** @returns {Promise<Assignment>} */
export function reportArrival(offerId) {
  return apiClient.post(`/assignments/${offerId}/arrive`);
}

/** @returns {Promise<{ items: AssignmentSummary[], nextCursor: string | null }>} */
export function listWorkHistory(userId, cursor) {
  return apiClient.get(`/users/${userId}/work-history`, { params: { cursor } });
}
