import { describe, expect, it } from 'vitest';
import {
  MAX_RESET_ATTEMPT_COUNT,
  RESET_CODE_LIFETIME_MINUTES,
} from '../../src/modules/auth/passwordReset.js';
import { createApiClient } from '../support/apiClient.js';
import { setUpServer } from '../support/setUpServer.js';

const NEW_PASSWORD = 'a different password';

const { server, createUser, advanceClock, runQueuedJobs } = setUpServer();

const requestReset = (email) => server.anonymousApi.post('/auth/forgot-password', { email });
const resetPassword = (email, code) =>
  server.anonymousApi.post('/auth/reset-password', { email, code, password: NEW_PASSWORD });

async function requestMail(email) {
  await requestReset(email).expect(204);
  await runQueuedJobs();
  return server.context.mailSender.sentMessages.findLast(({ to }) => to === email);
}

async function requestCode(user) {
  const mail = await requestMail(user.email);
  return mail.text.match(/\d{8}/)[0];
}

describe('POST /auth/forgot-password', () => {
  it("mails the code in the user's language", async () => {
    const user = await createUser({ language: 'es' });

    const mail = await requestMail(user.email);

    expect(mail.text).toMatch(/^Tu código es \d{8}\./);
  });

  it('returns 204 and sends no mail for an unknown address', async () => {
    expect(await requestMail('unknown@example.com')).toBeUndefined();
  });

  it('stores only a hash of the code', async () => {
    const user = await createUser();
    await requestCode(user);

    const reset = await server.context
      .database('passwordResets')
      .where({ userId: user.id })
      .first();

    expect(reset.codeHash).toMatch(/^\$argon2id\$/);
  });

  it('returns 429 for the sixth request for one address', async () => {
    const email = 'repeated@example.com';
    await Promise.all(Array.from({ length: 5 }, () => requestReset(email).expect(204)));

    expect((await requestReset(email)).status).toBe(429);
  });
});

describe('POST /auth/reset-password', () => {
  it('sets the new password', async () => {
    const user = await createUser();
    await resetPassword(user.email, await requestCode(user)).expect(200);

    const response = await server.anonymousApi.post('/auth/login', {
      email: user.email,
      password: NEW_PASSWORD,
    });

    expect(response.status).toBe(200);
  });

  it('returns a valid token', async () => {
    const user = await createUser();

    const { body } = await resetPassword(user.email, await requestCode(user));

    expect((await createApiClient(server.url, body.token).get('/me')).body.id).toBe(user.id);
  });

  it('revokes the existing tokens', async () => {
    const user = await createUser();

    await resetPassword(user.email, await requestCode(user));

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('accepts a code once, also in parallel requests', async () => {
    const user = await createUser();
    const code = await requestCode(user);

    const responses = await Promise.all([1, 2, 3].map(() => resetPassword(user.email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('refuses an expired code', async () => {
    const user = await createUser();
    const code = await requestCode(user);
    advanceClock({ minutes: RESET_CODE_LIFETIME_MINUTES + 1 });

    const { body } = await resetPassword(user.email, code).expect(400);

    expect(body.error.code).toBe('invalid_reset_code');
  });

  it('refuses the right code after the attempt limit', async () => {
    const user = await createUser();
    const code = await requestCode(user);
    for (let attempt = 0; attempt < MAX_RESET_ATTEMPT_COUNT; attempt += 1) {
      await resetPassword(user.email, 'mismatch').expect(400);
    }

    expect((await resetPassword(user.email, code)).status).toBe(400);
  });

  it('refuses a code that a later request replaced', async () => {
    const user = await createUser();
    const firstCode = await requestCode(user);
    await requestCode(user);

    expect((await resetPassword(user.email, firstCode)).status).toBe(400);
  });

  it("refuses another account's code", async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);
    await requestCode(user);

    expect((await resetPassword(user.email, await requestCode(otherUser))).status).toBe(400);
  });

  it('returns the same error for an unknown address and a wrong code', async () => {
    const user = await createUser();
    await requestCode(user);

    const unknownAddress = await resetPassword('unknown@example.com', 'mismatch').expect(400);
    const wrongCode = await resetPassword(user.email, 'mismatch').expect(400);

    expect(unknownAddress.body).toEqual(wrongCode.body);
  });
});
