import { expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const { server, createUser } = setUpServer({ mailSender: null });

it('returns mail_unavailable for a reset request when there is no mail sender', async () => {
  const { email } = await createUser();

  const { body } = await server.anonymousApi.post('/auth/forgot-password', { email }).expect(409);

  expect(body.error.code).toBe('mail_unavailable');
});
