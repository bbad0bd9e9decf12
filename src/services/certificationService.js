import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Certification']} Certification */

/** @returns {Promise<Certification>} */
export function createCertification(input) {
  return apiClient.post('/me/certifications', input);
}

/** @returns {Promise<Certification>} */
export function updateCertification(certificationId, changes) {
  return apiClient.patch(`/me/certifications/${certificationId}`, changes);
}

export function deleteCertification(certificationId) {
  return apiClient.delete(`/me/certifications/${certificationId}`);
}
