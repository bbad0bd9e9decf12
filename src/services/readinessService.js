import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Readiness']>} */
export function getReadiness(companyId, params) {
  return apiClient.get(`/companies/${companyId}/readiness`, { params });
}

/** @returns {Promise<{ remindedCount: number }>} */
export function remindMembers(companyId, today) {
  return apiClient.post(`/companies/${companyId}/readiness/reminders`, { today });
}

/** @returns {Promise<Schemas['Verification']>} */
export function verifyCertification(companyId, certificationId) {
  return apiClient.put(`/companies/${companyId}/verifications/${certificationId}`);
}

export function deleteVerification(companyId, certificationId) {
  return apiClient.delete(`/companies/${companyId}/verifications/${certificationId}`);
}

/** @returns {Promise<Schemas['WorkerChecklist']>} */
export function getWorkerChecklist(today) {
  return apiClient.get('/me/checklist', { params: { today } });
}

/** @returns {Promise<Schemas['CompanyChecklist']>} */
export function getCompanyChecklist(companyId) {
  return apiClient.get(`/companies/${companyId}/checklist`);
}
