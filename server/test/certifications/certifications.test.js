import { describe, expect, it } from 'vitest';
import { MAX_PROFILE_RECORD_COUNT } from '../../src/modules/users/recordLimit.js';
import { uploadTestFile } from '../files/fixtures.js';
import { setUpServer } from '../support/setUpServer.js';

const { server, createUser, createCompany, createMember, createCertification } = setUpServer();

function addCertification(user, overrides) {
  return user.api.post('/me/certifications', {
    name: 'FFT1',
    issuer: 'Northwest Fire Academy',
    issuedOn: '2025-04-01',
    expiresOn: '2030-04-01',
    ...overrides,
  });
}

async function addCertificationWithCard(user) {
  const fileKey = await uploadTestFile(user, 'document');
  return (await addCertification(user, { fileKey }).expect(201)).body;
}

async function listCertifications(user) {
  return (await user.api.get(`/users/${user.id}`)).body.certifications;
}

async function createVerifiedCertification() {
  const company = await createCompany();
  const member = await createMember(company);
  const { id } = await createCertification(member, 'FFT1');
  await company.owner.api.put(`/companies/${company.id}/verifications/${id}`).expect(200);
  return { member, path: `/me/certifications/${id}` };
}

describe('POST /me/certifications', () => {
  it('keeps the typed name and resolves its catalog code', async () => {
    const { body } = await addCertification(await createUser(), { name: 's130' }).expect(201);

    expect(body).toMatchObject({ name: 's130', code: 'S-130', isTrainee: false });
  });

  it('marks a trainee entry', async () => {
    const { body } = await addCertification(await createUser(), { name: 'CRWB(T)' });

    expect(body).toMatchObject({ code: 'CRWB', isTrainee: true });
  });

  it('accepts a name outside the catalog', async () => {
    const { body } = await addCertification(await createUser(), { name: 'Swiftwater rescue' });

    expect(body).toMatchObject({ name: 'Swiftwater rescue', code: null });
  });

  it('attaches a card file', async () => {
    const certification = await addCertificationWithCard(await createUser());

    expect(certification.mimeType).toBe('application/pdf');
  });

  it('adds the lower entries with the same dates', async () => {
    const user = await createUser();

    await addCertification(user, { name: 'CRWB', lowerCodes: ['FFT1', 'FFT2'] }).expect(201);

    expect(await listCertifications(user)).toMatchObject(
      ['CRWB', 'FFT1', 'FFT2'].map((code) => ({ code, expiresOn: '2030-04-01' })),
    );
  });

  it('refuses a lower code that is not below the entry', async () => {
    const { body } = await addCertification(await createUser(), { lowerCodes: ['CRWB'] });

    expect(body.error.fields).toHaveProperty('lowerCodes');
  });

  it('refuses an expiry before the issue date', async () => {
    const { body } = await addCertification(await createUser(), { expiresOn: '2025-03-31' });

    expect(body.error.fields).toHaveProperty('expiresOn');
  });

  it("returns 403 for another user's file", async () => {
    const fileKey = await uploadTestFile(await createUser(), 'document');

    expect((await addCertification(await createUser(), { fileKey })).status).toBe(403);
  });

  it('adds nothing when the entries would exceed the limit', async () => {
    const user = await createUser();
    const existingCount = MAX_PROFILE_RECORD_COUNT - 1;
    await Promise.all(
      Array.from({ length: existingCount }, () => createCertification(user, 'CPR')),
    );

    await addCertification(user, { lowerCodes: ['FFT2'] }).expect(409);

    expect(await listCertifications(user)).toHaveLength(existingCount);
  });
});

describe('PATCH /me/certifications/:id', () => {
  it('changes only the given fields', async () => {
    const user = await createUser();
    const certification = await addCertificationWithCard(user);

    const { body } = await user.api.patch(`/me/certifications/${certification.id}`, {
      expiresOn: null,
    });

    expect(body).toEqual({ ...certification, expiresOn: null });
  });

  it('recomputes the requirement keys when the name changes', async () => {
    const user = await createUser();
    const { id } = await createCertification(user, 'CRWB(T)');

    await user.api.patch(`/me/certifications/${id}`, { name: 'Crew Boss' }).expect(200);

    const row = await server.context.database('certifications').where({ id }).first();
    expect(row.matchKeys).toEqual(['CRWB']);
  });

  it('refuses an expiry before the stored issue date', async () => {
    const user = await createUser();
    const { id } = await createCertification(user, 'FFT1', { issuedOn: '2024-05-01' });

    const response = await user.api.patch(`/me/certifications/${id}`, { expiresOn: '2024-04-30' });

    expect(response.status).toBe(400);
  });

  it('clears the verifications when a value changes', async () => {
    const { member, path } = await createVerifiedCertification();

    const { body } = await member.api.patch(path, { expiresOn: '2099-01-01' });

    expect(body.verifications).toEqual([]);
  });

  it('keeps the verifications when no value changes', async () => {
    const { member, path } = await createVerifiedCertification();

    const { body } = await member.api.patch(path, { name: 'FFT1', expiresOn: null });

    expect(body.verifications).toHaveLength(1);
  });

  it('deletes a replaced card file', async () => {
    const user = await createUser();
    const { id, fileKey: previousKey } = await addCertificationWithCard(user);
    const fileKey = await uploadTestFile(user, 'document');

    await user.api.patch(`/me/certifications/${id}`, { fileKey }).expect(200);

    expect((await user.api.get(`/files/${previousKey}`)).status).toBe(404);
  });
});

describe('DELETE /me/certifications/:id', () => {
  it('deletes the certification and its card file', async () => {
    const user = await createUser();
    const { id, fileKey } = await addCertificationWithCard(user);

    await user.api.delete(`/me/certifications/${id}`).expect(204);

    expect(await listCertifications(user)).toEqual([]);
    expect((await user.api.get(`/files/${fileKey}`)).status).toBe(404);
  });
});

it.each(['patch', 'delete'])("returns 403 when the member's admin sends %s", async (method) => {
  const company = await createCompany();
  const { id } = await createCertification(await createMember(company), 'FFT1');

  expect((await company.owner.api[method](`/me/certifications/${id}`)).status).toBe(403);
});

describe('a retried POST /me/certifications', () => {
  const clientRequestId = 'request-1';

  it('makes one certification of simultaneous requests with a card', async () => {
    const user = await createUser();
    const fileKey = await uploadTestFile(user, 'document');

    await Promise.all(
      [1, 2].map(() => addCertification(user, { clientRequestId, fileKey }).expect(201)),
    );

    expect(await listCertifications(user)).toMatchObject([{ fileKey }]);
  });

  it('applies edited fields to the first certification', async () => {
    const user = await createUser();
    const { body } = await addCertification(user, { clientRequestId });

    await addCertification(user, { clientRequestId, expiresOn: null }).expect(201);

    expect(await listCertifications(user)).toMatchObject([{ id: body.id, expiresOn: null }]);
  });

  it('replaces the lower entries of the first request', async () => {
    const user = await createUser();
    const fields = { clientRequestId, lowerCodes: ['FFT2'] };
    await addCertification(user, fields).expect(201);

    await addCertification(user, { ...fields, issuer: 'BLM' }).expect(201);

    expect(await listCertifications(user)).toMatchObject([
      { name: 'FFT1', issuer: 'BLM' },
      { name: 'FFT2', issuer: 'BLM' },
    ]);
  });
});
