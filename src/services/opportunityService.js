import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['BoardItem'][], nextCursor: string | null }>} */
export function listOpportunities(params) {
  return apiClient.get('/opportunities', { params });
}

/** @returns {Promise<{ items: Schemas['CompanyOpportunity'][], nextCursor: string | null }>} */
export function listCompanyOpportunities(companyId, params) {
  return apiClient.get(`/companies/${companyId}/opportunities`, { params });
}

/** @returns {Promise<Schemas['OpportunityDetail']>} */
export function getOpportunity(opportunityId) {
  return apiClient.get(`/opportunities/${opportunityId}`);
}

/** @returns {Promise<Schemas['OpportunityDetail']>} */
export function createOpportunity(input) {
  return apiClient.post('/opportunities', input);
}

/** @returns {Promise<Schemas['OpportunityDetail']>} */
export function updateOpportunity(opportunityId, changes) {
  return apiClient.patch(`/opportunities/${opportunityId}`, changes);
}

export function deleteOpportunity(opportunityId) {
  return apiClient.delete(`/opportunities/${opportunityId}`);
}

/** @returns {Promise<string>} The IANA time zone. */
export async function getTimeZone({ lat, lng }) {
  const { timeZone } = await apiClient.get('/time-zone', { params: { lat, lng } });
  return timeZone;
}
