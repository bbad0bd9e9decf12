import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['OwnApplication'][], nextCursor: string | null }>} */
export function listOwnApplications(params) {
  return apiClient.get('/me/applications', { params });
}

/** @returns {Promise<{ items: Schemas['Applicant'][], nextCursor: string | null }>} */
export function listApplicants(opportunityId, params) {
  return apiClient.get(`/opportunities/${opportunityId}/applications`, { params });
}

/** @returns {Promise<Schemas['Application']>} */
export function submitApplication(opportunityId, input) {
  return apiClient.post(`/opportunities/${opportunityId}/applications`, input);
}

/** @returns {Promise<Schemas['Application']>} */
export function updateApplication(applicationId, changes) {
  return apiClient.patch(`/applications/${applicationId}`, changes);
}

/** @returns {Promise<Schemas['Application']>} */
export function withdrawApplication(applicationId) {
  return apiClient.post(`/applications/${applicationId}/withdraw`);
}

/** @returns {Promise<Schemas['Applicant']>} */
export function acceptApplication(applicationId) {
  return apiClient.post(`/applications/${applicationId}/accept`);
}

/** @returns {Promise<Schemas['Applicant']>} */
export function declineApplication(applicationId) {
  return apiClient.post(`/applications/${applicationId}/decline`);
}
