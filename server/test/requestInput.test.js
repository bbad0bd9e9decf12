import { expect, it } from 'vitest';
import { setUpServer } from './support/setUpServer.js';

const { createUser } = setUpServer();

it('returns 400 for malformed JSON', async () => {
  const user = await createUser();

  const { body } = await user.api.patch('/me').type('json').send('{"bio":').expect(400);

  expect(body.error.code).toBe('malformed_json');
});

it('returns 413 for an oversized body', async () => {
  const user = await createUser();

  const { body } = await user.api.patch('/me', { bio: 'x'.repeat(300_000) }).expect(413);

  expect(body.error.code).toBe('body_too_large');
});

it.each([
  ['a NUL character', 'Be\0nd'],
  ['an unpaired surrogate', 'Be\ud83dnd'],
])('names the nested field that contains %s', async (_description, label) => {
  const user = await createUser();

  const { body } = await user.api.patch('/me', { homeBase: { lat: 44, lng: -121, label } });

  expect(Object.keys(body.error.fields)).toEqual(['homeBase.label']);
});

it('returns 304 without a body for an unchanged poll', async () => {
  const user = await createUser();
  const { headers } = await user.api.get('/me/offers');

  const { status, text } = await user.api.get('/me/offers').set('If-None-Match', headers.etag);

  expect([status, text]).toEqual([304, '']);
});
