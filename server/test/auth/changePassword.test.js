import { describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { TEST_PASSWORD } from '../support/factories.js';
import { setUpServer } from '../support/setUpServer.js';

const NEW_PASSWORD = 'a different password';

const { server, createUser } = setUpServer();

const signIn = ({ email }, password) =>
  server.anonymousApi.post('/auth/login', { email, password });
const changePassword = (user, currentPassword = TEST_PASSWORD) =>
  user.api.put('/me/password', { currentPassword, newPassword: NEW_PASSWORD });

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const user = await createUser();

    await changePassword(user).expect(204);

    expect((await signIn(user, NEW_PASSWORD)).status).toBe(200);
    expect((await signIn(user, TEST_PASSWORD)).status).toBe(401);
  });

  it("keeps the caller's token", async () => {
    const user = await createUser();

    await changePassword(user).expect(204);

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('revokes the other tokens', async () => {
    const user = await createUser();
    const { body: otherSession } = await signIn(user, TEST_PASSWORD);

    await changePassword(user).expect(204);

    expect((await createApiClient(server.url, otherSession.token).get('/me')).status).toBe(401);
  });

  it('returns 403 for a wrong current password', async () => {
    const user = await createUser();

    const { body } = await changePassword(user, 'wrong password').expect(403);

    expect(body.error.code).toBe('wrong_password');
  });

  it('returns 429 after 10 wrong current passwords', async () => {
    const user = await createUser();
    await Promise.all(Array.from({ length: 10 }, () => changePassword(user, 'wrong').expect(403)));

    expect((await changePassword(user)).status).toBe(429);
  });
});
