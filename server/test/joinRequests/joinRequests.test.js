import { describe, expect, it } from 'vitest';
import { CODE_LOOKUP_LIMIT } from '../../src/modules/joinRequests/joinCodes.js';
import { setUpServer } from '../support/setUpServer.js';

const { createCompany, createUser, createMember, createMembership, listNotificationEvents } =
  setUpServer();

const requestJoin = (worker, code, choices) =>
  worker.api.post('/join-requests', { code, ...choices });

async function arrangeJoinCode() {
  const company = await createCompany();
  const codePath = `/companies/${company.id}/join-code`;
  const { body } = await company.owner.api.post(codePath).expect(201);
  return { company, codePath, code: body.code, worker: await createUser() };
}

async function arrangeJoinRequest() {
  const arranged = await arrangeJoinCode();
  const { body } = await requestJoin(arranged.worker, arranged.code).expect(201);
  return { ...arranged, path: `/memberships/${body.id}` };
}

describe('a join code', () => {
  it('is off for a new company', async () => {
    const company = await createCompany();

    const { body } = await company.owner.api.get(`/companies/${company.id}/join-code`);

    expect(body).toEqual({ code: null, link: null });
  });

  it('has a link that opens the app', async () => {
    const { company, codePath, code } = await arrangeJoinCode();

    const { body } = await company.owner.api.get(codePath);

    expect(body.link).toBe(`handline://join/${code}`);
  });

  it('names its company when typed in lower case with a hyphen', async () => {
    const { company, code, worker } = await arrangeJoinCode();
    const typedCode = `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase();

    const { body } = await worker.api.get(`/join-codes/${typedCode}`).expect(200);

    expect(body.id).toBe(company.id);
  });

  it.each(['post', 'delete'])('stops working after a %s', async (method) => {
    const { company, codePath, code, worker } = await arrangeJoinCode();

    await company.owner.api[method](codePath);

    await requestJoin(worker, code).expect(404);
  });

  it.each(['get', 'post', 'delete'])('refuses a %s by a member', async (method) => {
    const { company, codePath } = await arrangeJoinCode();
    const member = await createMember(company);

    await member.api[method](codePath).expect(403);
  });

  it('cannot be guessed past the rate limit', async () => {
    const { code, worker } = await arrangeJoinCode();
    for (let attempt = 0; attempt < CODE_LOOKUP_LIMIT.points; attempt += 1) {
      await worker.api.get('/join-codes/WRONG').expect(404);
    }

    await requestJoin(worker, code).expect(429);
  });
});

describe('POST /join-requests', () => {
  it('waits for approval', async () => {
    const { code, worker } = await arrangeJoinCode();

    const { body } = await requestJoin(worker, code, { sharePhone: true }).expect(201);

    expect(body).toMatchObject({ status: 'requested', sharePhone: true });
  });

  it('notifies the admin once when it is repeated', async () => {
    const { company, code, worker } = await arrangeJoinRequest();

    await requestJoin(worker, code).expect(201);

    expect(await listNotificationEvents(company.owner)).toEqual(['joinRequested']);
  });

  it('gives the account the worker role', async () => {
    const { code } = await arrangeJoinCode();
    const user = await createUser({ isWorker: false });

    await requestJoin(user, code);

    expect((await user.api.get('/me')).body.isWorker).toBe(true);
  });

  it('accepts an invite that was waiting for the address', async () => {
    const { company, code, worker } = await arrangeJoinCode();
    await company.owner.api.post(`/companies/${company.id}/invites`, { email: worker.email });

    const { body } = await requestJoin(worker, code);

    expect(body.status).toBe('active');
  });

  it('needs approval again for a removed member', async () => {
    const { company, code, worker } = await arrangeJoinCode();
    await createMembership(company, worker, { status: 'removed' });

    const { body } = await requestJoin(worker, code);

    expect(body.status).toBe('requested');
  });

  it('returns 409 for an active member', async () => {
    const { company, code } = await arrangeJoinCode();

    await requestJoin(await createMember(company), code).expect(409);
  });
});

describe('answering a join request', () => {
  it('activates and notifies the worker on approval', async () => {
    const { company, worker, path } = await arrangeJoinRequest();

    const { body } = await company.owner.api.post(`${path}/approve`).expect(200);

    expect(body.status).toBe('active');
    expect(await listNotificationEvents(worker)).toEqual(['joinRequestApproved']);
  });

  it('notifies the worker of a refusal', async () => {
    const { company, worker, path } = await arrangeJoinRequest();

    await company.owner.api.delete(path).expect(204);

    expect(await listNotificationEvents(worker)).toEqual(['joinRequestDeclined']);
  });

  it('returns 403 when the worker approves their own request', async () => {
    const { worker, path } = await arrangeJoinRequest();

    await worker.api.post(`${path}/approve`).expect(403);
  });

  it('returns 409 when the admin approves an unanswered invite', async () => {
    const company = await createCompany();
    const { id } = await createMembership(company, await createUser(), { status: 'invited' });

    await company.owner.api.post(`/memberships/${id}/approve`).expect(409);
  });
});
