import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { SESSION_LIFETIME_DAYS } from '../src/modules/auth/sessions.js';
import { createApiClient } from './support/apiClient.js';
import { TEST_PASSWORD } from './support/factories.js';
import { setUpServer } from './support/setUpServer.js';

const { server, createUser, advanceClock } = setUpServer();

const signUp = (email, password = TEST_PASSWORD) =>
  server.anonymousApi.post('/auth/signup', { email, password });
const signIn = (email, password = TEST_PASSWORD) =>
  server.anonymousApi.post('/auth/login', { email, password });

async function failSignIn(email, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await signIn(email, 'wrong password').expect(401);
  }
}

describe('POST /auth/signup', () => {
  it('returns a token that authenticates the new account', async () => {
    const { body } = await signUp('new@example.com').expect(201);

    const account = await createApiClient(server.url, body.token).get('/me').expect(200);

    expect(account.body.email).toBe('new@example.com');
  });

  it('stores the password as an argon2id hash', async () => {
    const { body } = await signUp('hashed@example.com');

    const user = await server.context.database('users').where({ id: body.user.id }).first();

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('returns 409 for an existing email in another case', async () => {
    const user = await createUser();

    const { body } = await signUp(` ${user.email.toUpperCase()} `).expect(409);

    expect(body.error.code).toBe('email_taken');
  });

  it('names the password field when it has fewer than 8 characters', async () => {
    const { body } = await signUp('short@example.com', '1234567').expect(400);

    expect(body.error.fields).toHaveProperty('password');
  });

  it('accepts 100 sign-ups from one address', async () => {
    const emails = Array.from({ length: 100 }, () => `${randomUUID()}@example.com`);

    const responses = await Promise.all(emails.map((email) => signUp(email)));

    expect(responses.filter(({ status }) => status !== 201)).toEqual([]);
  });
});

describe('POST /auth/login', () => {
  it('returns the account for the right password', async () => {
    const user = await createUser();

    const { body } = await signIn(user.email).expect(200);

    expect(body.user.id).toBe(user.id);
  });

  it('returns the same error for an unknown email and a wrong password', async () => {
    const user = await createUser();

    const unknownEmail = await signIn('unknown@example.com').expect(401);
    const wrongPassword = await signIn(user.email, 'wrong password').expect(401);

    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('returns 429 after 10 failures', async () => {
    const user = await createUser();
    await failSignIn(user.email, 10);

    const { body } = await signIn(user.email).expect(429);

    expect(body.error.code).toBe('rate_limited');
  });

  it('does not limit another account on the same address', async () => {
    const [limitedUser, otherUser] = await Promise.all([createUser(), createUser()]);
    await failSignIn(limitedUser.email, 10);

    expect((await signIn(otherUser.email)).status).toBe(200);
  });
});

describe('bearer token', () => {
  it('is revoked by sign-out', async () => {
    const user = await createUser();

    await user.api.post('/auth/logout').expect(204);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('expires', async () => {
    const user = await createUser();

    advanceClock({ days: SESSION_LIFETIME_DAYS + 1 });

    expect((await user.api.get('/me')).status).toBe(401);
  });
});
