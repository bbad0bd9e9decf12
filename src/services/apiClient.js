import { create, isAxiosError, isCancel } from 'axios';
import { useConnectionStore } from '../store/connectionStore';
import { endSession, useSessionStore } from '../store/sessionStore';
import { ApiError, createResponseError } from './ApiError';
import { enableConditionalRequests } from './conditionalRequests';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Resolves to the response body and rejects with an ApiError. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

export function getAuthorizationHeaders() {
  const { session } = useSessionStore.getState();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

/** Throws the 'offline' error when the phone has no network. Nothing is queued. */
export function requireNetwork() {
  if (!useConnectionStore.getState().hasNetwork) {
    throw new ApiError({ code: 'offline', message: 'the device has no network' });
  }
}

/** Ends the session after a 401, unless the request carried the token of an earlier session. */
export function endRejectedSession(status, requestHeaders) {
  const isCurrentToken = requestHeaders.Authorization === getAuthorizationHeaders().Authorization;
  if (status === 401 && isCurrentToken) endSession();
}

function prepareRequest(config) {
  requireNetwork();
  config.headers.set(getAuthorizationHeaders());
  return config;
}

function unwrapResponse(response) {
  useConnectionStore.setState({ isServerReachable: true });
  return response.data;
}

function convertFailure(error) {
  if (!isAxiosError(error) || isCancel(error)) throw error;

  const { config, response } = error;
  useConnectionStore.setState({ isServerReachable: Boolean(response) });
  if (!response) throw new ApiError({ code: 'unreachable', message: error.message });

  endRejectedSession(response.status, config.headers);
  throw createResponseError(response.status, response.data);
}

enableConditionalRequests(apiClient);
apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(unwrapResponse, convertFailure);
