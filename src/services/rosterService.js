import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RosterPage']>} */
export function listRoster(companyId, params) {
  return apiClient.get(`/companies/${companyId}/roster`, { params });
}

/** @returns {Promise<Schemas['RosterMemberDetail']>} */
export function getRosterMember(membershipId) {
  return apiClient.get(`/memberships/${membershipId}`);
}

/**
 * @param {{ userId: string } | { email: string }} invitee
 * @returns {Promise<Schemas['RosterMember']>}
 */
export function inviteWorker(companyId, invitee) {
  return apiClient.post(`/companies/${companyId}/invites`, invitee);
}

/** @returns {Promise<Schemas['RosterMember']>} */
export function approveJoinRequest(membershipId) {
  return apiClient.post(`/memberships/${membershipId}/approve`);
}

/**
 * @param {{ bytes: Uint8Array } | { text: string }} source A CSV file or a pasted list.
 * @returns {Promise<Schemas['RosterImport']>}
 */
export function importRoster(companyId, { bytes, text }, confirm) {
  return apiClient.post(`/companies/${companyId}/roster-imports`, bytes ?? { text }, {
    params: { confirm },
    headers: { 'Content-Type': bytes ? 'text/csv' : 'application/json' },
  });
}

export function getRosterExportPath(companyId) {
  return `/companies/${companyId}/roster-export`;
}

/** @returns {Promise<Schemas['JoinCode']>} */
export function getJoinCode(companyId) {
  return apiClient.get(`/companies/${companyId}/join-code`);
}

/** @returns {Promise<Schemas['JoinCode']>} */
export function rotateJoinCode(companyId) {
  return apiClient.post(`/companies/${companyId}/join-code`);
}

/** @returns {Promise<Schemas['JoinCode']>} */
export function disableJoinCode(companyId) {
  return apiClient.delete(`/companies/${companyId}/join-code`);
}
