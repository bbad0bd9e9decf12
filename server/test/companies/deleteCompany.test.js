import { beforeEach, describe, expect, it } from 'vitest';
import { listStoredObjects, uploadTestFile } from '../files/fixtures.js';
import { setUpServer } from '../support/setUpServer.js';

const {
  server,
  insertRow,
  createUser,
  createCompany,
  createAdmin,
  createMember,
  createOpportunity,
  createUrgentOpportunity,
  createOffer,
  runQueuedJobs,
  listNotificationEvents,
} = setUpServer();

let company;
beforeEach(async () => {
  company = await createCompany();
});

const deleteCompany = (viewer = company.owner) => viewer.api.delete(`/companies/${company.id}`);

async function createApplicant() {
  const [user, opportunity] = await Promise.all([createUser(), createOpportunity(company)]);
  await insertRow('applications', {
    opportunityId: opportunity.id,
    userId: user.id,
    type: 'applied',
    status: 'pending',
    createdAt: opportunity.createdAt,
  });
  return user;
}

async function attachToPost(fileKey) {
  const { id: companyId, owner, createdAt } = company;
  const post = await insertRow('posts', { authorId: owner.id, companyId, text: 'Hi', createdAt });
  await insertRow('media', { postId: post.id, kind: 'photo', fileKey, createdAt });
}

describe('DELETE /companies/:id', () => {
  it('deletes the company', async () => {
    await deleteCompany().expect(204);

    expect((await company.owner.api.get(`/companies/${company.id}`)).status).toBe(404);
  });

  it.each([
    ['an active member', () => createMember(company)],
    ['an admin', () => createAdmin(company)],
    ['a pending applicant', createApplicant],
  ])('notifies %s', async (_, createRecipient) => {
    const recipient = await createRecipient();

    await deleteCompany();

    expect(await listNotificationEvents(recipient)).toEqual(['companyDeleted']);
  });

  it('tells a worker that the accepted offer is cancelled', async () => {
    const member = await createMember(company);
    await createOffer(await createUrgentOpportunity(company), member, { status: 'accepted' });

    await deleteCompany();

    expect(await listNotificationEvents(member)).toContain('acceptedOfferCancelled');
  });

  it.each([
    ['logo', (logoKey) => company.owner.api.patch(`/companies/${company.id}`, { logoKey })],
    ['gallery', (fileKey) => company.owner.api.post(`/companies/${company.id}/media`, { fileKey })],
    ['posts', attachToPost],
  ])('removes the stored files of its %s', async (_, attachFile) => {
    const fileKey = await uploadTestFile(company.owner, 'photo');
    await attachFile(fileKey);

    await deleteCompany();
    await runQueuedJobs();

    expect(await listStoredObjects(server, fileKey)).toEqual([]);
  });

  it.each([
    ['an admin', () => createAdmin(company)],
    ['a member', () => createMember(company)],
    ["another company's owner", async () => (await createCompany()).owner],
  ])('returns 403 to %s', async (_, createViewer) => {
    expect((await deleteCompany(await createViewer())).status).toBe(403);
  });
});
