import { buildAccount } from '../../../test/support/records';
import {
  createErrorResponse,
  createResponse,
  NO_RESPONSE,
  stubApi,
} from '../../../test/support/stubApi';
import { useConnectionStore } from '../../store/connectionStore';
import { startSession, useSessionStore } from '../../store/sessionStore';
import { apiClient } from '../apiClient';

beforeEach(() => startSession({ token: 'first-token', user: buildAccount() }));

it('sends the bearer token', async () => {
  const requests = stubApi({ 'GET /me': {} });

  await apiClient.get('/me');

  expect(requests[0].headers.Authorization).toBe('Bearer first-token');
});

it('ends the session on a 401', async () => {
  stubApi({ 'GET /me': createErrorResponse(401, 'unauthenticated') });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().session).toBeNull();
});

it('keeps a new session when a request of the previous one returns 401', async () => {
  stubApi({
    'GET /me': () => {
      startSession({ token: 'second-token', user: buildAccount() });
      return createErrorResponse(401, 'unauthenticated');
    },
  });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().session.token).toBe('second-token');
});

it('marks the server unreachable after a timeout', async () => {
  stubApi({ 'GET /me': NO_RESPONSE });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'unreachable' });

  expect(useConnectionStore.getState().isServerReachable).toBe(false);
});

it("treats a proxy's HTML 502 as a transient error", async () => {
  stubApi({ 'GET /me': createResponse(502, '<html>Bad Gateway</html>') });

  await expect(apiClient.get('/me')).rejects.toMatchObject({
    code: 'unavailable',
    isTransient: true,
  });
});

it('does not revalidate an unconditional request', async () => {
  const requests = stubApi({ 'GET /me': createResponse(200, {}, { etag: '"v1"' }) });

  await apiClient.get('/me', { isUnconditional: true });
  await apiClient.get('/me');

  expect(requests[1].headers['If-None-Match']).toBeUndefined();
});

it('returns the previous body for a 304', async () => {
  stubApi({
    'GET /me': ({ headers }) =>
      headers['If-None-Match'] === '"v1"'
        ? createResponse(304, '', { etag: '"v1"' })
        : createResponse(200, { requestedAt: performance.now() }, { etag: '"v1"' }),
  });

  const firstBody = await apiClient.get('/me');

  expect(await apiClient.get('/me')).toBe(firstBody);
});
