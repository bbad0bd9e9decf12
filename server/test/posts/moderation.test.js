import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import { createPost, listFeed } from './factories.js';

const { server, createUser } = setUpServer();

let author;
let reader;
let post;

beforeEach(async () => {
  await server.context.database('posts').delete();
  [author, reader] = await Promise.all([createUser(), createUser()]);
  post = await createPost(author);
});

const reportPost = (user, reason = 'spam') =>
  user.api.post(`/posts/${post.id}/reports`, { reason });

async function reportAsNewUsers(userCount) {
  const users = await Promise.all(Array.from({ length: userCount }, () => createUser()));
  await Promise.all(users.map((user) => reportPost(user).expect(201)));
}

describe('POST /posts/:id/reports', () => {
  it('keeps a post with two reports', async () => {
    await reportAsNewUsers(2);

    expect(await listFeed(reader)).toHaveLength(1);
  });

  it('hides a post at three simultaneous reports', async () => {
    await reportAsNewUsers(3);

    expect(await listFeed(reader)).toEqual([]);
  });

  it('counts repeated reports from one user once', async () => {
    for (const reason of ['spam', 'harassment', 'other']) await reportPost(reader, reason);

    expect(await listFeed(reader)).toMatchObject([{ isReported: true, hidden: false }]);
  });

  it('returns 403 for the author', async () => {
    expect((await reportPost(author)).status).toBe(403);
  });

  it('names the reason field when it is unknown', async () => {
    const { body } = await reportPost(reader, 'boring').expect(400);

    expect(body.error.fields).toHaveProperty('reason');
  });

  it('makes a hidden post refuse likes', async () => {
    await reportAsNewUsers(3);

    expect((await reader.api.put(`/posts/${post.id}/like`)).status).toBe(404);
  });
});

describe('blocks', () => {
  const blockUser = (user, blockedUser) => user.api.put(`/me/blocks/${blockedUser.id}`);

  it("hides the blocked user's posts", async () => {
    await blockUser(reader, author).expect(204);

    expect(await listFeed(reader)).toEqual([]);
  });

  it("hides the blocker's posts from the blocked user", async () => {
    await blockUser(author, reader).expect(204);

    expect(await listFeed(reader)).toEqual([]);
  });

  it("leaves other users' feeds unchanged", async () => {
    await blockUser(reader, author).expect(204);

    expect(await listFeed(await createUser())).toHaveLength(1);
  });

  it('shows the posts again after an unblock', async () => {
    await blockUser(reader, author).expect(204);

    await reader.api.delete(`/me/blocks/${author.id}`).expect(204);

    expect(await listFeed(reader)).toHaveLength(1);
  });

  it('lists only the users whom the caller blocks', async () => {
    await blockUser(reader, author).expect(204);
    await blockUser(await createUser(), reader).expect(204);

    const { body } = await reader.api.get('/me/blocks');

    expect(body.items).toMatchObject([{ id: author.id }]);
  });

  it("returns 400 for the caller's own id", async () => {
    expect((await blockUser(reader, reader)).status).toBe(400);
  });

  it('returns 404 for an unknown user', async () => {
    expect((await blockUser(reader, { id: randomUUID() })).status).toBe(404);
  });
});
