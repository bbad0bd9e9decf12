import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { uploadTestFile } from '../files/fixtures.js';
import { setUpServer } from '../support/setUpServer.js';
import { findTablesContaining } from './findTablesContaining.js';

const {
  server,
  insertRow,
  createUser,
  createAdmin,
  createCompany,
  createMember,
  createOpportunity,
  createUrgentOpportunity,
  createOffer,
  runQueuedJobs,
  listNotificationEvents,
} = setUpServer();

/** Attaches a file to each kind of personal record, leaves one unattached and returns the keys. */
async function addPersonalFiles(user) {
  const purposes = ['photo', 'photo', 'document', 'document', 'document'];
  const fileKeys = await Promise.all(purposes.map((purpose) => uploadTestFile(user, purpose)));
  const [photoKey, postFileKey, cardKey, evaluationKey] = fileKeys;

  await user.api.patch('/me', { photoKey }).expect(200);
  await user.api.post('/posts', { text: 'Back home', fileKeys: [postFileKey] }).expect(201);
  await user.api
    .post('/me/certifications', { name: 'FFT2', issuedOn: '2025-04-01', fileKey: cardKey })
    .expect(201);
  await user.api
    .post('/me/evaluations', { title: 'Review', evaluatedOn: '2025-09-01', fileKey: evaluationKey })
    .expect(201);
  return fileKeys;
}

async function addCompanyActivity(company, user) {
  const { body: membership } = await company.owner.api
    .post(`/companies/${company.id}/invites`, { email: user.email })
    .expect(201);
  await user.api.post(`/memberships/${membership.id}/accept`).expect(200);

  const days = [{ date: '2030-08-01', state: 'available' }];
  await user.api.put('/me/availability', { days }).expect(200);

  const offer = await createOffer(await createUrgentOpportunity(company), user);
  await user.api.post(`/offers/${offer.id}/accept`).expect(200);

  const job = await createOpportunity(company);
  await user.api.post(`/opportunities/${job.id}/applications`, { type: 'applied' }).expect(201);
}

async function listStoredObjects(fileKeys) {
  const paths = await readdir(server.context.config.fileStorageDirectory, { recursive: true });
  return paths.filter((path) => fileKeys.some((fileKey) => path.includes(fileKey)));
}

describe('DELETE /me', () => {
  it('revokes the token', async () => {
    const user = await createUser();

    await user.api.delete('/me').expect(204);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it("leaves no row with the user's id, address, name or files", async () => {
    const user = await createUser({ displayName: 'Ignatius Featherstone' });
    await addCompanyActivity(await createCompany(), user);
    const values = [user.id, user.email, user.displayName, ...(await addPersonalFiles(user))];
    expect(await findTablesContaining(server.context, values)).toContain('notifications');

    await user.api.delete('/me').expect(204);

    expect(await findTablesContaining(server.context, values)).toEqual([]);
  });

  it("deletes an unanswered invite to the user's address", async () => {
    const [user, company] = await Promise.all([createUser(), createCompany()]);
    await company.owner.api
      .post(`/companies/${company.id}/invites`, { email: user.email })
      .expect(201);

    await user.api.delete('/me').expect(204);

    expect(await findTablesContaining(server.context, [user.email])).toEqual([]);
  });

  it('leaves no stored file', async () => {
    const user = await createUser();
    const fileKeys = await addPersonalFiles(user);
    expect(await listStoredObjects(fileKeys)).not.toEqual([]);

    await user.api.delete('/me').expect(204);
    await runQueuedJobs();

    expect(await listStoredObjects(fileKeys)).toEqual([]);
  });

  it('reopens an opportunity that the user had filled and notifies its admins', async () => {
    const company = await createCompany();
    const member = await createMember(company);
    const opportunity = await createUrgentOpportunity(company, { status: 'filled' });
    await createOffer(opportunity, member, { status: 'accepted' });

    await member.api.delete('/me').expect(204);

    const { body } = await company.owner.api.get(`/opportunities/${opportunity.id}`);
    expect(body.status).toBe('open');
    expect(await listNotificationEvents(company.owner)).toContain('offerHolderLeft');
  });

  it('corrects the like count of a post', async () => {
    const [author, user] = await Promise.all([createUser(), createUser()]);
    const { body: post } = await author.api.post('/posts', { text: 'Passed my pack test' });
    await user.api.put(`/posts/${post.id}/like`).expect(200);

    await user.api.delete('/me').expect(204);

    const { body } = await author.api.get('/posts');
    expect(body.items.find(({ id }) => id === post.id).likeCount).toBe(0);
  });

  it('marks issued gear as unreturned', async () => {
    const company = await createCompany();
    const member = await createMember(company);
    const item = await insertRow('gearItems', {
      companyId: company.id,
      name: 'Fire shelter',
      condition: 'good',
      assignedTo: member.id,
      createdAt: server.context.clock.now(),
    });

    await member.api.delete('/me').expect(204);

    expect((await company.owner.api.get(`/gear/${item.id}`)).body.status).toBe('unreturned');
  });

  it("returns 409 with the companies for a company's sole owner", async () => {
    const company = await createCompany();
    await createAdmin(company);

    const { body } = await company.owner.api.delete('/me').expect(409);

    expect(body.error).toMatchObject({
      code: 'sole_owner',
      params: { companies: [{ id: company.id, name: company.name }] },
    });
  });

  it('deletes a former owner after the ownership is transferred', async () => {
    const company = await createCompany();
    const admin = await createAdmin(company);
    await company.owner.api.put(`/companies/${company.id}/owner`, { userId: admin.id });

    expect((await company.owner.api.delete('/me')).status).toBe(204);
  });

  it('deletes only one of two owners who ask at once', async () => {
    const company = await createCompany();
    const owners = [company.owner, await createAdmin(company, { role: 'owner' })];

    const responses = await Promise.all(owners.map(({ api }) => api.delete('/me')));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});
