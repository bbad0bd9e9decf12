import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['CrewSummary'][], nextCursor: string | null }>} */
export function listCrews(companyId, params) {
  return apiClient.get(`/companies/${companyId}/crews`, { params });
}

/** @returns {Promise<Schemas['Crew']>} */
export function getCrew(crewId, params) {
  return apiClient.get(`/crews/${crewId}`, { params });
}

/** @returns {Promise<Schemas['Crew']>} */
export function createCrew(companyId, crew) {
  return apiClient.post(`/companies/${companyId}/crews`, crew);
}

/** @returns {Promise<Schemas['Crew']>} */
export function updateCrew(crewId, changes) {
  return apiClient.patch(`/crews/${crewId}`, changes);
}

export function deleteCrew(crewId) {
  return apiClient.delete(`/crews/${crewId}`);
}
