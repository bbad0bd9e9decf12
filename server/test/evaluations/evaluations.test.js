import { describe, expect, it } from 'vitest';
import { createPdf, uploadTestFile } from '../files/fixtures.js';
import { setUpServer } from '../support/setUpServer.js';

const { createUser, createCompany, createMember, createMembership } = setUpServer();

async function addEvaluation(user, overrides) {
  return user.api.post('/me/evaluations', {
    title: 'Flat Top Fire evaluation',
    evaluatedOn: '2026-07-18',
    fileKey: await uploadTestFile(user, 'document'),
    ...overrides,
  });
}

describe('POST /me/evaluations', () => {
  it('returns the type and size of the file', async () => {
    const { body } = await addEvaluation(await createUser());

    expect(body).toMatchObject({ mimeType: 'application/pdf', sizeBytes: createPdf().length });
  });

  it('refuses a title of fewer than 3 characters', async () => {
    const { body } = await addEvaluation(await createUser(), { title: ' ab ' });

    expect(body.error.fields).toHaveProperty('title');
  });

  it('refuses a video', async () => {
    const user = await createUser();

    const { body } = await addEvaluation(user, { fileKey: await uploadTestFile(user, 'video') });

    expect(body.error.fields).toHaveProperty('fileKey');
  });

  it("returns 403 for another user's file", async () => {
    const fileKey = await uploadTestFile(await createUser(), 'document');

    expect((await addEvaluation(await createUser(), { fileKey })).status).toBe(403);
  });
});

describe('GET /users/:id/evaluations', () => {
  it.each([
    ['active', 200],
    ['invited', 403],
    ['requested', 403],
    ['declined', 403],
    ['removed', 403],
  ])('answers an admin with a membership that is %s with %i', async (status, expectedStatus) => {
    const [company, worker] = [await createCompany(), await createUser()];
    await createMembership(company, worker, { status });

    const response = await company.owner.api.get(`/users/${worker.id}/evaluations`);

    expect(response.status).toBe(expectedStatus);
  });

  it('pages from the newest date to the oldest', async () => {
    const user = await createUser();
    await addEvaluation(user, { evaluatedOn: '2025-08-01' });
    await addEvaluation(user, { evaluatedOn: '2026-08-01' });
    const path = `/users/${user.id}/evaluations?limit=1`;

    const { body: firstPage } = await user.api.get(path);
    const { body: secondPage } = await user.api.get(`${path}&cursor=${firstPage.nextCursor}`);

    const dates = [...firstPage.items, ...secondPage.items].map((item) => item.evaluatedOn);
    expect(dates).toEqual(['2026-08-01', '2025-08-01']);
  });
});

describe('DELETE /me/evaluations/:id', () => {
  it('deletes the evaluation and its file', async () => {
    const user = await createUser();
    const { body: evaluation } = await addEvaluation(user);

    await user.api.delete(`/me/evaluations/${evaluation.id}`).expect(204);

    expect((await user.api.get(`/users/${user.id}/evaluations`)).body.items).toEqual([]);
    expect((await user.api.get(`/files/${evaluation.fileKey}`)).status).toBe(404);
  });

  it("returns 403 for the member's admin", async () => {
    const company = await createCompany();
    const { body: evaluation } = await addEvaluation(await createMember(company));

    expect((await company.owner.api.delete(`/me/evaluations/${evaluation.id}`)).status).toBe(403);
  });
});

describe('a retried POST /me/evaluations', () => {
  const clientRequestId = 'request-1';

  it('applies an edited title to the first evaluation', async () => {
    const user = await createUser();
    const { id, fileKey } = (await addEvaluation(user, { clientRequestId })).body;

    const { body } = await addEvaluation(user, { clientRequestId, fileKey, title: 'Edited' });

    expect(body).toMatchObject({ id, fileKey, title: 'Edited' });
  });

  it('deletes the file that it replaces', async () => {
    const user = await createUser();
    const { id, fileKey } = (await addEvaluation(user, { clientRequestId })).body;

    const { body } = await addEvaluation(user, { clientRequestId });

    expect(body.id).toBe(id);
    expect((await user.api.get(`/files/${fileKey}`)).status).toBe(404);
  });
});
