import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Manifest']} Manifest */

/** @param {'pdf' | 'csv'} format */
export function getManifestFilePath(opportunityId, format) {
  return `/opportunities/${opportunityId}/manifest?format=${format}`;
}

/** @returns {Promise<Manifest>} */
export function getManifest(opportunityId) {
  return apiClient.get(`/opportunities/${opportunityId}/manifest/preview`);
}

/** @returns {Promise<Manifest>} */
export function addGuest(opportunityId, guest) {
  return apiClient.post(`/opportunities/${opportunityId}/manifest/guests`, guest);
}

/** @returns {Promise<Manifest>} */
export function updateGuest(guestId, guest) {
  return apiClient.put(`/manifest-guests/${guestId}`, guest);
}

/** @returns {Promise<Manifest>} */
export function deleteGuest(guestId) {
  return apiClient.delete(`/manifest-guests/${guestId}`);
}
