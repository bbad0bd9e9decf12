import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import { createPdf, downloadFile, readSample, uploadFile, uploadTestFile } from './fixtures.js';

const { server, createUser, createCompany, createMembership, createCertification, insertRow } =
  setUpServer();

const video = readSample('twoSeconds.mp4');
const getStatus = async (viewer, fileKey) => (await downloadFile(viewer, fileKey)).status;

let user;
beforeEach(async () => {
  user = await createUser();
});

describe('a range request', () => {
  async function requestRange(range) {
    return downloadFile(user, await uploadTestFile(user, 'video')).set('Range', range);
  }

  it.each([
    ['bytes=0-1', 0, 1],
    ['bytes=100-', 100, video.length - 1],
    ['bytes=-10', video.length - 10, video.length - 1],
    ['bytes=100-999999', 100, video.length - 1],
  ])('returns 206 with the bytes of %s', async (range, start, end) => {
    const response = await requestRange(range);

    expect(response).toMatchObject({
      status: 206,
      headers: { 'content-range': `bytes ${start}-${end}/${video.length}` },
      body: video.subarray(start, end + 1),
    });
  });

  it('returns 416 with the size when the range starts past the end', async () => {
    expect(await requestRange('bytes=999999-')).toMatchObject({
      status: 416,
      headers: { 'content-range': `bytes */${video.length}` },
    });
  });

  it.each(['pages=0-1', 'nonsense', 'bytes=0-1,10-11'])(
    'returns the whole file for %s',
    async (range) => {
      expect(await requestRange(range)).toMatchObject({ status: 200, body: video });
    },
  );
});

describe('GET /files/:key', () => {
  it('names the download in UTF-8', async () => {
    const { body } = await uploadFile(user, 'document', createPdf(), { filename: 'Nguyễn.pdf' });

    const response = await downloadFile(user, body.fileKey);

    expect(response.get('Content-Disposition')).toContain("filename*=UTF-8''Nguy%E1%BB%85n.pdf");
  });

  it('returns 304 for a matching ETag', async () => {
    const fileKey = await uploadTestFile(user, 'photo');
    const etag = (await downloadFile(user, fileKey)).get('ETag');

    expect((await downloadFile(user, fileKey).set('If-None-Match', etag)).status).toBe(304);
  });

  it('returns 404 for an unknown key', async () => {
    expect(await getStatus(user, randomUUID())).toBe(404);
  });

  it('returns 404 for the thumbnail of a document', async () => {
    const fileKey = await uploadTestFile(user, 'document');

    expect((await downloadFile(user, fileKey, { size: 'thumbnail' })).status).toBe(404);
  });

  it("returns 403 for another user's unattached file", async () => {
    expect(await getStatus(await createUser(), await uploadTestFile(user, 'photo'))).toBe(403);
  });
});

describe.each([
  ['a certification', (fileKey) => createCertification(user, 'FFT2', { fileKey })],
  [
    'an evaluation',
    (fileKey) =>
      insertRow('evaluations', {
        userId: user.id,
        title: 'Flat Top Fire',
        evaluatedOn: '2026-07-18',
        fileKey,
      }),
  ],
])('the file of %s', (_, createRecord) => {
  let fileKey;
  beforeEach(async () => {
    fileKey = await uploadTestFile(user, 'document');
    await createRecord(fileKey);
  });

  it('returns 200 to its owner', async () => {
    expect(await getStatus(user, fileKey)).toBe(200);
  });

  it.each([
    [200, 'active'],
    [403, 'invited'],
    [403, 'requested'],
    [403, 'removed'],
  ])('returns %i to an admin where the membership is %s', async (expectedStatus, status) => {
    const company = await createCompany();
    await createMembership(company, user, { status });

    expect(await getStatus(company.owner, fileKey)).toBe(expectedStatus);
  });

  it('returns 403 to another worker', async () => {
    expect(await getStatus(await createUser(), fileKey)).toBe(403);
  });

  it('returns 401 without a token', async () => {
    expect(await getStatus({ api: server.anonymousApi }, fileKey)).toBe(401);
  });
});

describe('a public photo', () => {
  it('returns 200 to a stranger as a profile photo', async () => {
    const photoKey = await uploadTestFile(user, 'photo');
    await server.context.database('users').where({ id: user.id }).update({ photoKey });

    expect(await getStatus(await createUser(), photoKey)).toBe(200);
  });

  it('returns 200 to a stranger as a logo', async () => {
    const { logoKey } = await createCompany({ logoKey: await uploadTestFile(user, 'photo') });

    expect(await getStatus(await createUser(), logoKey)).toBe(200);
  });

  it('returns 200 to a stranger as a gallery item', async () => {
    const company = await createCompany();
    const fileKey = await uploadTestFile(company.owner, 'photo');
    await company.owner.api.post(`/companies/${company.id}/media`, { fileKey }).expect(201);

    expect(await getStatus(user, fileKey)).toBe(200);
  });
});

describe("a post's photo", () => {
  async function createPostPhoto(postOverrides) {
    const createdAt = server.context.clock.now();
    const fileKey = await uploadTestFile(user, 'photo');
    const post = await insertRow('posts', {
      authorId: user.id,
      text: 'Home after 14 days.',
      createdAt,
      ...postOverrides,
    });
    await insertRow('media', { postId: post.id, kind: 'photo', fileKey, createdAt });
    return fileKey;
  }

  it('returns 200 to a stranger', async () => {
    expect(await getStatus(await createUser(), await createPostPhoto())).toBe(200);
  });

  it('returns 403 when the post is hidden', async () => {
    expect(await getStatus(await createUser(), await createPostPhoto({ hidden: true }))).toBe(403);
  });

  it('returns 403 to a user whom the author blocked', async () => {
    const blockedUser = await createUser();
    await insertRow('blocks', {
      userId: user.id,
      blockedUserId: blockedUser.id,
      createdAt: server.context.clock.now(),
    });

    expect(await getStatus(blockedUser, await createPostPhoto())).toBe(403);
  });
});
