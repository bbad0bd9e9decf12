import { beforeEach, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/database/runTransaction.js';
import { deleteUserPosts } from '../../src/modules/posts/deleteUserPosts.js';
import { uploadTestFile } from '../files/fixtures.js';
import { setUpServer } from '../support/setUpServer.js';
import { createPost, listFeed } from './factories.js';

const { server, createUser, createCompany, createAdmin, createMember, advanceClock } =
  setUpServer();

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

let author;

beforeEach(async () => {
  await server.context.database('posts').delete();
  author = await createUser();
});

async function createPostsInOrder(texts) {
  for (const text of texts) {
    advanceClock({ seconds: 1 });
    await createPost(author, { text });
  }
}

describe('GET /posts', () => {
  it('lists posts newest first', async () => {
    await createPostsInOrder(['first', 'second']);

    expect(await listFeed(author)).toMatchObject([{ text: 'second' }, { text: 'first' }]);
  });

  it('continues a page without repeats while new posts arrive', async () => {
    await createPostsInOrder(['first', 'second', 'third']);
    const firstPage = await author.api.get('/posts?limit=2');
    await createPostsInOrder(['fourth']);

    const { body } = await author.api.get(`/posts?limit=2&cursor=${firstPage.body.nextCursor}`);

    expect(body).toMatchObject({ items: [{ text: 'first' }], nextCursor: null });
  });

  it('returns 401 without a token', async () => {
    expect((await server.anonymousApi.get('/posts')).status).toBe(401);
  });
});

describe('POST /posts', () => {
  it('counts an emoji as one character', async () => {
    const text = FAMILY_EMOJI.repeat(2000);

    expect(await createPost(author, { text })).toMatchObject({ text });
  });

  it.each([
    ['only whitespace', ' \n '],
    ['2,001 letters', 'a'.repeat(2001)],
    ['2,001 emoji', FAMILY_EMOJI.repeat(2001)],
    ['one letter with 40,000 accents', `a${'\u0301'.repeat(40_000)}`],
  ])('names the text field when it has %s', async (description, text) => {
    const { body } = await author.api.post('/posts', { text }).expect(400);

    expect(body.error.fields).toHaveProperty('text');
  });

  it('makes one post of simultaneous retries', async () => {
    const fields = {
      clientRequestId: 'request-1',
      fileKeys: [await uploadTestFile(author, 'photo')],
    };

    await Promise.all([createPost(author, fields), createPost(author, fields)]);

    expect(await listFeed(author)).toHaveLength(1);
  });

  it('applies the text and photos of an edited retry to the first post', async () => {
    const [keptKey, removedKey, addedKey] = await Promise.all(
      [1, 2, 3].map(() => uploadTestFile(author, 'photo')),
    );
    const clientRequestId = 'request-1';
    const { id } = await createPost(author, { clientRequestId, fileKeys: [keptKey, removedKey] });

    await createPost(author, { clientRequestId, text: 'Edited', fileKeys: [addedKey, keptKey] });

    expect(await listFeed(author)).toMatchObject([
      { id, text: 'Edited', media: [{ fileKey: addedKey }, { fileKey: keptKey }] },
    ]);
  });

  it('posts as a company for its admin', async () => {
    const company = await createCompany();

    const post = await createPost(company.owner, { companyId: company.id });

    expect(post.company.name).toBe(company.name);
  });

  it('returns 403 when a member posts as the company', async () => {
    const company = await createCompany();
    const member = await createMember(company);

    const response = await member.api.post('/posts', { text: 'Hello', companyId: company.id });

    expect(response.status).toBe(403);
  });

  it('keeps photos in the order of fileKeys', async () => {
    const fileKeys = [await uploadTestFile(author, 'photo'), await uploadTestFile(author, 'photo')];
    await createPost(author, { fileKeys });

    const [post] = await listFeed(author);

    expect(post.media.map(({ fileKey }) => fileKey)).toEqual(fileKeys);
  });

  it('saves nothing when a video comes with another file', async () => {
    const fileKeys = [await uploadTestFile(author, 'video'), await uploadTestFile(author, 'photo')];

    await author.api.post('/posts', { text: 'Hello', fileKeys }).expect(400);

    expect(await listFeed(author)).toEqual([]);
  });

  it("returns 403 for another user's upload", async () => {
    const fileKeys = [await uploadTestFile(await createUser(), 'photo')];

    expect((await author.api.post('/posts', { text: 'Hello', fileKeys })).status).toBe(403);
  });
});

describe('DELETE /posts/:id', () => {
  it('removes the post from the feed', async () => {
    const post = await createPost(author);

    await author.api.delete(`/posts/${post.id}`).expect(204);

    expect(await listFeed(author)).toEqual([]);
  });

  it("deletes the post's files", async () => {
    const fileKey = await uploadTestFile(author, 'photo');
    const post = await createPost(author, { fileKeys: [fileKey] });

    await author.api.delete(`/posts/${post.id}`).expect(204);

    expect(await server.context.database('files').where({ key: fileKey })).toEqual([]);
  });

  it('lets another admin delete a company post', async () => {
    const company = await createCompany();
    const post = await createPost(company.owner, { companyId: company.id });
    const admin = await createAdmin(company);

    expect((await admin.api.delete(`/posts/${post.id}`)).status).toBe(204);
  });

  it("returns 403 for a company's admin on a member's own post", async () => {
    const company = await createCompany();
    const post = await createPost(await createMember(company));

    expect((await company.owner.api.delete(`/posts/${post.id}`)).status).toBe(403);
  });

  it("returns 403 for another company's admin", async () => {
    const [company, otherCompany] = await Promise.all([createCompany(), createCompany()]);
    const post = await createPost(company.owner, { companyId: company.id });

    expect((await otherCompany.owner.api.delete(`/posts/${post.id}`)).status).toBe(403);
  });
});

describe('likes', () => {
  it('counts a repeated like once', async () => {
    const post = await createPost(author);
    await author.api.put(`/posts/${post.id}/like`).expect(200);

    const { body } = await author.api.put(`/posts/${post.id}/like`);

    expect(body).toMatchObject({ likeCount: 1, isLiked: true });
  });

  it("removes only the caller's like", async () => {
    const post = await createPost(author);
    const reader = await createUser();
    await Promise.all([author, reader].map((user) => user.api.put(`/posts/${post.id}/like`)));

    const { body } = await reader.api.delete(`/posts/${post.id}/like`);

    expect(body).toMatchObject({ likeCount: 1, isLiked: false });
  });
});

describe('deleteUserPosts', () => {
  it("deletes the user's own and company posts and no others", async () => {
    const company = await createCompany();
    await createPost(company.owner);
    await createPost(company.owner, { companyId: company.id });
    const otherPost = await createPost(author);

    await runTransaction(server.context, (context) => deleteUserPosts(context, company.owner.id));

    expect(await listFeed(author)).toEqual([otherPost]);
  });
});
