import { apiClient, getAuthorizationHeaders } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Session']} Session */

/** @returns {Promise<Session>} */
export function signUp({ email, password, language }) {
  return apiClient.post('/auth/signup', { email, password, language });
}

/** @returns {Promise<Session>} */
export function signIn({ email, password }) {
  return apiClient.post('/auth/login', { email, password });
}

/** Reads the token at once, so the caller can end the session without awaiting the response. */
export function revokeToken() {
  return apiClient.post('/auth/logout', undefined, { headers: getAuthorizationHeaders() });
}

export function requestPasswordReset(email) {
  return apiClient.post('/auth/forgot-password', { email });
}

/** @returns {Promise<Session>} */
export function resetPassword({ email, code, password }) {
  return apiClient.post('/auth/reset-password', { email, code, password });
}
