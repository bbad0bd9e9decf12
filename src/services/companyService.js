import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Company']} Company */
/** @typedef {import('./apiTypes').components['schemas']['CompanyAdmin']} CompanyAdmin */

/** @returns {Promise<Company>} */
export function createCompany(fields) {
  return apiClient.post('/companies', fields);
}

/** @returns {Promise<Company>} */
export function getCompany(companyId) {
  return apiClient.get(`/companies/${companyId}`);
}

/** @returns {Promise<Company>} */
export function updateCompany(companyId, changes) {
  return apiClient.patch(`/companies/${companyId}`, changes);
}

export function deleteCompany(companyId) {
  return apiClient.delete(`/companies/${companyId}`);
}

/** @returns {Promise<Company>} */
export function addCompanyMedia(companyId, fileKey) {
  return apiClient.post(`/companies/${companyId}/media`, { fileKey });
}

/** @returns {Promise<Company>} */
export function removeCompanyMedia(companyId, mediaId) {
  return apiClient.delete(`/companies/${companyId}/media/${mediaId}`);
}

/** @returns {Promise<{ items: CompanyAdmin[], nextCursor: string | null }>} */
export function listCompanyAdmins(companyId, cursor) {
  return apiClient.get(`/companies/${companyId}/admins`, { params: { cursor } });
}

/** @returns {Promise<CompanyAdmin>} */
export function addCompanyAdmin(companyId, userId) {
  return apiClient.post(`/companies/${companyId}/admins`, { userId });
}

export function removeCompanyAdmin(companyId, userId) {
  return apiClient.delete(`/companies/${companyId}/admins/${userId}`);
}

/** @returns {Promise<Company>} */
export function transferOwnership(companyId, userId) {
  return apiClient.put(`/companies/${companyId}/owner`, { userId });
}
