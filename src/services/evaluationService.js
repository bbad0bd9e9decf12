import { apiClient } from './apiClient';

/** @returns {Promise<import('./apiTypes').components['schemas']['Evaluation']>} */
export function createEvaluation(input) {
  return apiClient.post('/me/evaluations', input);
}

export function deleteEvaluation(evaluationId) {
  return apiClient.delete(`/me/evaluations/${evaluationId}`);
}
