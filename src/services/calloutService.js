import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CalloutDefaults']>} */
export function getCalloutDefaults(companyId) {
  return apiClient.get(`/companies/${companyId}/callout-defaults`);
}

/**
 * @param {Schemas['ProposalInput']} input
 * @returns {Promise<Schemas['Proposal']>}
 */
export function createProposal(companyId, input) {
  return apiClient.post(`/companies/${companyId}/callout-proposals`, input);
}

/**
 * @param {Schemas['CalloutInput']} callout
 * @returns {Promise<Schemas['Callout']>}
 */
export function createCallout(callout) {
  return apiClient.post('/callouts', callout);
}
