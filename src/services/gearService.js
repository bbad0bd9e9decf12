import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['GearItem']} GearItem */
/** @typedef {import('./apiTypes').components['schemas']['GearItemDetail']} GearItemDetail */
/** @typedef {import('./apiTypes').components['schemas']['HeldGearItem']} HeldGearItem */

/** @returns {Promise<{ items: GearItem[], nextCursor: string | null }>} */
export function listCompanyGear(companyId, params) {
  return apiClient.get(`/companies/${companyId}/gear`, { params });
}

/** @returns {Promise<{ items: HeldGearItem[], nextCursor: string | null }>} */
export function listHeldGear(cursor) {
  return apiClient.get('/me/gear', { params: { cursor } });
}

/** @returns {Promise<GearItemDetail>} */
export function getGearItem(gearItemId) {
  return apiClient.get(`/gear/${gearItemId}`);
}

/** @returns {Promise<GearItemDetail>} */
export function createGearItem(companyId, item) {
  return apiClient.post(`/companies/${companyId}/gear`, item);
}

/** @returns {Promise<GearItemDetail>} */
export function updateGearItem(gearItemId, changes) {
  return apiClient.patch(`/gear/${gearItemId}`, changes);
}

/** @returns {Promise<{ items: GearItem[] }>} */
export function issueGear(companyId, issue) {
  return apiClient.post(`/companies/${companyId}/gear/issue`, issue);
}

/** @returns {Promise<GearItemDetail>} */
export function returnGearItem(gearItemId, condition) {
  return apiClient.post(`/gear/${gearItemId}/return`, { condition });
}
