import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Incident']} Incident */
/** @typedef {import('./apiTypes').components['schemas']['IncidentSummary']} IncidentSummary */
/** @typedef {import('./apiTypes').components['schemas']['ExtensionPreview']} ExtensionPreview */

const getIncidentPath = (opportunityId) => `/opportunities/${opportunityId}/incident`;

/** @returns {Promise<{ items: IncidentSummary[], nextCursor: string | null }>} */
export function listActiveIncidents(companyId, cursor) {
  return apiClient.get(`/companies/${companyId}/incidents`, { params: { cursor } });
}

/** @returns {Promise<Incident>} */
export function getIncident(opportunityId) {
  return apiClient.get(getIncidentPath(opportunityId));
}

/** @returns {Promise<ExtensionPreview>} */
export function previewExtension(opportunityId, endsAt) {
  return apiClient.get(`${getIncidentPath(opportunityId)}/extension`, { params: { endsAt } });
}

/** @returns {Promise<Incident>} */
export function extendIncident(opportunityId, extension) {
  return apiClient.post(`${getIncidentPath(opportunityId)}/extension`, extension);
}

/** @returns {Promise<Incident>} */
export function setCheckIns(opportunityId, checkIns) {
  return apiClient.put(`${getIncidentPath(opportunityId)}/check-ins`, checkIns);
}

/** @returns {Promise<Incident>} */
export function setIncidentContact(opportunityId, contact) {
  return apiClient.put(`${getIncidentPath(opportunityId)}/contact`, contact);
}

/** @returns {Promise<Incident>} */
export function sendCrewMessage(opportunityId, message) {
  return apiClient.post(`${getIncidentPath(opportunityId)}/messages`, message);
}

/** @returns {Promise<Incident>} */
export function releaseAssignments(opportunityId, release) {
  return apiClient.post(`${getIncidentPath(opportunityId)}/release`, release);
}
