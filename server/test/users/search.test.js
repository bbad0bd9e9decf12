import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const { server, createUser } = setUpServer();

async function searchUsers(query) {
  const searcher = await createUser();
  const { body } = await searcher.api.get('/users').query(query).expect(200);
  return body;
}

async function searchUserIds(search) {
  const { items } = await searchUsers({ search });
  return items.map(({ id }) => id);
}

describe('GET /users', () => {
  it('matches a name without its case and accents', async () => {
    const user = await createUser({ displayName: 'José Muñoz' });

    expect(await searchUserIds('jose MUNOZ')).toEqual([user.id]);
  });

  it('matches the words of a name in any order', async () => {
    const user = await createUser({ displayName: 'Ada Lee Whitehorse' });

    expect(await searchUserIds('whiteh ada')).toEqual([user.id]);
  });

  it('matches a first name of two letters', async () => {
    const user = await createUser({ displayName: 'Xu Tran' });

    expect(await searchUserIds('xu')).toEqual([user.id]);
  });

  it('matches a whole email address in any case', async () => {
    const user = await createUser({ email: 'tom.becker@example.com' });

    expect(await searchUserIds(' Tom.Becker@Example.com ')).toEqual([user.id]);
  });

  it.each(['nora.hale', 'nora.hale@', '@example.com'])(
    'does not match the partial address %s',
    async (search) => {
      await createUser({ email: `nora.hale@${search.length}.example.com` });

      expect(await searchUserIds(search)).toEqual([]);
    },
  );

  it('returns no email address', async () => {
    const user = await createUser();

    const page = await searchUsers({ search: user.email });

    expect(JSON.stringify(page)).not.toContain(user.email);
  });

  it('treats LIKE wildcards as text', async () => {
    expect(await searchUserIds('%_')).toEqual([]);
  });

  it('continues after the cursor in name order', async () => {
    await createUser({ displayName: 'Bea Okafor' });
    await createUser({ displayName: 'Abe Okafor' });
    const firstPage = await searchUsers({ search: 'okafor', limit: 1 });

    const { items } = await searchUsers({ search: 'okafor', cursor: firstPage.nextCursor });

    expect(items.map(({ displayName }) => displayName)).toEqual(['Bea Okafor']);
  });

  it('returns 401 without a token', async () => {
    expect((await server.anonymousApi.get('/users?search=ada')).status).toBe(401);
  });
});
