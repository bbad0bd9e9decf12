import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_GALLERY_ITEM_COUNT } from '../../src/modules/companies/gallery.js';
import {
  downloadFile,
  listStoredObjects,
  readSample,
  uploadFile,
  uploadTestFile,
} from '../files/fixtures.js';
import { setUpServer } from '../support/setUpServer.js';

const { server, createCompany, createAdmin, createMember, runQueuedJobs } = setUpServer();

let company;
beforeEach(async () => {
  company = await createCompany();
});

const addMedia = (user, fileKey, companyId = company.id) =>
  user.api.post(`/companies/${companyId}/media`, { fileKey });

async function addPhoto() {
  const fileKey = await uploadTestFile(company.owner, 'photo');
  const { body } = await addMedia(company.owner, fileKey).expect(201);
  return body.media.find((media) => media.fileKey === fileKey);
}

describe('POST /companies/:id/media', () => {
  it('describes a photo with its size and placeholder color', async () => {
    expect(await addPhoto()).toMatchObject({
      ownerType: 'company',
      ownerId: company.id,
      kind: 'photo',
      width: 60,
      height: 40,
      placeholderColor: expect.stringMatching(/^#c.4.0.$/),
    });
  });

  it('describes a rotated MOV with its upright size and duration', async () => {
    const upload = await uploadFile(company.owner, 'video', readSample('rotatedWithPosition.mov'));

    const { body } = await addMedia(company.owner, upload.body.fileKey);

    expect(body.media).toMatchObject([
      { kind: 'video', width: 64, height: 96, durationSeconds: expect.closeTo(2, 0) },
    ]);
  });

  it('lists the newest item first', async () => {
    const older = await addPhoto();
    const newer = await addPhoto();

    const { body } = await company.owner.api.get(`/companies/${company.id}`);

    expect(body.media).toEqual([newer, older]);
  });

  it('adds one item for a retried request', async () => {
    const { fileKey } = await addPhoto();

    expect((await addMedia(company.owner, fileKey).expect(201)).body.media).toHaveLength(1);
  });

  it('returns 403 for a file that another admin uploaded', async () => {
    const fileKey = await uploadTestFile(await createAdmin(company), 'photo');

    expect((await addMedia(company.owner, fileKey)).status).toBe(403);
  });

  it('returns 400 for a document', async () => {
    const fileKey = await uploadTestFile(company.owner, 'document');

    expect((await addMedia(company.owner, fileKey)).status).toBe(400);
  });

  it('returns 400 for an unknown file', async () => {
    const { body } = await addMedia(company.owner, randomUUID()).expect(400);

    expect(body.error.code).toBe('file_missing');
  });

  it('lets one of two concurrent records attach the same file', async () => {
    const fileKey = await uploadTestFile(company.owner, 'photo');
    const otherCompany = { name: 'Cascade', type: 'company', region: 'NWCC', logoKey: fileKey };

    const responses = await Promise.all([
      addMedia(company.owner, fileKey),
      company.owner.api.post('/companies', otherCompany),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('returns 409 when the gallery is full', async () => {
    for (let count = 0; count < MAX_GALLERY_ITEM_COUNT; count += 1) await addPhoto();

    const { body } = await addMedia(company.owner, await uploadTestFile(company.owner, 'photo'));

    expect(body.error.code).toBe('gallery_full');
  });

  it('returns 403 to a member', async () => {
    const member = await createMember(company);

    expect((await addMedia(member, await uploadTestFile(member, 'photo'))).status).toBe(403);
  });
});

describe('DELETE /companies/:id/media/:mediaId', () => {
  const removeMedia = (user, media, companyId = company.id) =>
    user.api.delete(`/companies/${companyId}/media/${media.id}`);

  it("lets an admin remove another admin's item", async () => {
    const { body } = await removeMedia(await createAdmin(company), await addPhoto()).expect(200);

    expect(body.media).toEqual([]);
  });

  it('removes the stored file', async () => {
    const media = await addPhoto();

    await removeMedia(company.owner, media);
    await runQueuedJobs();

    expect(await listStoredObjects(server, media.fileKey)).toEqual([]);
  });

  it('returns 403 to a member', async () => {
    expect((await removeMedia(await createMember(company), await addPhoto())).status).toBe(403);
  });

  it("returns 404 for another company's item", async () => {
    const otherCompany = await createCompany();

    const response = await removeMedia(otherCompany.owner, await addPhoto(), otherCompany.id);

    expect(response.status).toBe(404);
  });
});

it('keeps a gallery item when its uploader deletes their account', async () => {
  const admin = await createAdmin(company);
  const fileKey = await uploadTestFile(admin, 'photo');
  await addMedia(admin, fileKey).expect(201);

  await admin.api.delete('/me').expect(204);
  await runQueuedJobs();

  expect((await downloadFile(company.owner, fileKey)).status).toBe(200);
});
