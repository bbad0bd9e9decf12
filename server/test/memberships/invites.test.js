import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { consumeRateLimit } from '../../src/http/rateLimits.js';
import { INVITE_LIMIT } from '../../src/modules/memberships/invites.js';
import { createApiClient } from '../support/apiClient.js';
import { TEST_PASSWORD } from '../support/factories.js';
import { setUpServer } from '../support/setUpServer.js';

const {
  server,
  createCompany,
  createUser,
  createMember,
  createMembership,
  listNotificationEvents,
  runJob,
  runQueuedJobs,
} = setUpServer();

const createEmail = () => `${randomUUID()}@example.com`;
const invite = (company, body) => company.owner.api.post(`/companies/${company.id}/invites`, body);
const listRoster = async (company) =>
  (await company.owner.api.get(`/companies/${company.id}/roster`)).body.items;
const listMemberships = async (user) => (await user.api.get('/me/memberships')).body.items;
const listMailTo = (email) =>
  server.context.mailSender.sentMessages.filter(({ to }) => to === email);

async function signUp(email) {
  const { body } = await server.anonymousApi.post('/auth/signup', {
    email,
    password: TEST_PASSWORD,
  });
  return { ...body.user, api: createApiClient(server.url, body.token) };
}

describe('an invite by user', () => {
  it('creates an invited membership', async () => {
    const [company, worker] = [await createCompany(), await createUser()];

    const { body } = await invite(company, { userId: worker.id }).expect(201);

    expect(body).toMatchObject({ status: 'invited', userId: worker.id, email: null });
  });

  it('notifies the worker once when it is repeated', async () => {
    const [company, worker] = [await createCompany(), await createUser()];

    await Promise.all([1, 2].map(() => invite(company, { userId: worker.id }).expect(201)));

    expect(await listNotificationEvents(worker)).toEqual(['rosterInvited']);
  });

  it.each(['declined', 'removed'])('reuses a %s membership', async (status) => {
    const [company, worker] = [await createCompany(), await createUser()];
    const { id } = await createMembership(company, worker, { status });

    const { body } = await invite(company, { userId: worker.id });

    expect(body).toMatchObject({ id, status: 'invited' });
  });

  it('approves a worker who asked to join', async () => {
    const [company, worker] = [await createCompany(), await createUser()];
    await createMembership(company, worker, { status: 'requested' });

    const { body } = await invite(company, { userId: worker.id });

    expect(body.status).toBe('active');
  });

  it('returns 409 for an active member', async () => {
    const company = await createCompany();
    const member = await createMember(company);

    const { body } = await invite(company, { userId: member.id }).expect(409);

    expect(body.error.code).toBe('already_on_roster');
  });

  it('returns 404 for an unknown user', async () => {
    await invite(await createCompany(), { userId: randomUUID() }).expect(404);
  });
});

describe('an invite by email', () => {
  it('looks the same to the company whether or not the address has an account', async () => {
    const [company, worker] = [await createCompany(), await createUser({ phoneVisible: true })];
    const omitIdentity = ({ id, email, name, invitedAt, ...member }) => member;

    const withAccount = await invite(company, { email: worker.email });
    const withoutAccount = await invite(company, { email: createEmail() });

    expect(omitIdentity(withAccount.body)).toEqual(omitIdentity(withoutAccount.body));
  });

  it('does not link the address to a user that the company also invited', async () => {
    const [company, worker] = [await createCompany(), await createUser()];
    await invite(company, { userId: worker.id });

    const { body } = await invite(company, { email: worker.email });

    expect(body).toMatchObject({ user: null, name: worker.email });
  });

  it('shows the worker one invite when the company invited both ways', async () => {
    const [company, worker] = [await createCompany(), await createUser()];

    await invite(company, { userId: worker.id });
    await invite(company, { email: worker.email });

    expect(await listMemberships(worker)).toHaveLength(1);
  });

  it('leaves one roster row after a worker who was invited both ways accepts', async () => {
    const [company, worker] = [await createCompany(), await createUser()];
    await invite(company, { userId: worker.id });
    const { body } = await invite(company, { email: worker.email });

    await worker.api.post(`/memberships/${body.id}/accept`).expect(200);

    expect(await listRoster(company)).toMatchObject([{ userId: worker.id, status: 'active' }]);
  });

  it('does not name the worker who declines', async () => {
    const [company, worker] = [await createCompany(), await createUser()];
    const { body } = await invite(company, { email: worker.email });

    await worker.api.post(`/memberships/${body.id}/decline`).expect(200);

    const inbox = await company.owner.api.get('/notifications');
    expect(JSON.stringify([await listRoster(company), inbox.body])).not.toContain('Marisol');
  });

  it('appears with a notification when the address signs up', async () => {
    const [company, email] = [await createCompany(), createEmail()];
    await invite(company, { email: ` ${email.toUpperCase()} ` });

    const worker = await signUp(email);

    expect(await listMemberships(worker)).toMatchObject([{ status: 'invited', userId: worker.id }]);
    expect(await listNotificationEvents(worker)).toEqual(['rosterInvited']);
  });

  it('tells the admin the name and address of whoever accepts', async () => {
    const [company, worker] = [await createCompany(), await createUser()];
    const { body } = await invite(company, { email: worker.email });

    await worker.api.post(`/memberships/${body.id}/accept`);

    const inbox = await company.owner.api.get('/notifications');
    expect(inbox.body.items).toMatchObject([
      { title: 'Marisol Reyes joined your roster', body: `${worker.email} accepted your invite.` },
    ]);
  });
});

describe('the invite mail', () => {
  it('is sent once', async () => {
    const [company, email] = [await createCompany(), createEmail()];
    await invite(company, { email });

    await runQueuedJobs();
    await runJob('sendInviteMails', { companyId: company.id });

    expect(listMailTo(email)).toHaveLength(1);
  });

  it("uses the language of the address's account", async () => {
    const [company, worker] = [await createCompany(), await createUser({ language: 'es' })];
    await invite(company, { email: worker.email });

    await runJob('sendInviteMails', { companyId: company.id });

    expect(listMailTo(worker.email)[0].subject).toBe('Juniper Ridge Fire te invitó a su plantilla');
  });

  it('is not sent to a user who muted invites', async () => {
    const company = await createCompany();
    const worker = await createUser({ mutedNotificationTypes: ['invite'] });
    await invite(company, { email: worker.email });

    await runJob('sendInviteMails', { companyId: company.id });

    expect(listMailTo(worker.email)).toEqual([]);
  });

  it('repeats only the failed mail on a retry', async () => {
    const [company, emails] = [await createCompany(), [createEmail(), createEmail()]];
    await Promise.all(emails.map((email) => invite(company, { email })));
    vi.spyOn(server.context.mailSender, 'send').mockRejectedValueOnce(new Error('SMTP refused'));
    await expect(runJob('sendInviteMails', { companyId: company.id })).rejects.toThrow('1 of 2');

    await runJob('sendInviteMails', { companyId: company.id });

    expect(emails.map((email) => listMailTo(email).length)).toEqual([1, 1]);
  });
});

describe('POST /companies/:id/invites', () => {
  it.each([{}, { userId: randomUUID(), email: 'both@example.com' }, { email: 'no-address' }])(
    'returns 400 for %j',
    async (body) => {
      await invite(await createCompany(), body).expect(400);
    },
  );

  it('returns 403 for a member', async () => {
    const company = await createCompany();
    const member = await createMember(company);

    await member.api.post(`/companies/${company.id}/invites`, { email: createEmail() }).expect(403);
  });

  it('returns 429 past the daily limit', async () => {
    const company = await createCompany();
    await consumeRateLimit(server.context, INVITE_LIMIT, company.owner.id, INVITE_LIMIT.points);

    await invite(company, { email: createEmail() }).expect(429);
  });
});
