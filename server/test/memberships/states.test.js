import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const {
  server,
  insertRow,
  createCompany,
  createUser,
  createMember,
  createMembership,
  createUrgentOpportunity,
  createOffer,
  listNotificationEvents,
} = setUpServer();

async function arrangeMembership(status, userOverrides) {
  const company = await createCompany();
  const worker = await createUser(userOverrides);
  const membership = await createMembership(company, worker, { status });
  return { company, worker, path: `/memberships/${membership.id}` };
}

describe('POST /memberships/:id/accept', () => {
  it('makes the membership active', async () => {
    const { worker, path } = await arrangeMembership('invited');

    const { body } = await worker.api.post(`${path}/accept`).expect(200);

    expect(body.status).toBe('active');
  });

  it('gives the account the worker role', async () => {
    const { worker, path } = await arrangeMembership('invited', { isWorker: false });

    await worker.api.post(`${path}/accept`);

    expect((await worker.api.get('/me')).body.isWorker).toBe(true);
  });

  it('shares the phone number with the company when asked', async () => {
    const { company, worker, path } = await arrangeMembership('invited', { phone: '541-555-0142' });

    await worker.api.post(`${path}/accept`, { sharePhone: true });

    expect((await company.owner.api.get(path)).body.phone).toBe('541-555-0142');
  });

  it('does not share the phone number unless asked', async () => {
    const { company, worker, path } = await arrangeMembership('invited', { phone: '5415550142' });

    await worker.api.post(`${path}/accept`);

    expect((await company.owner.api.get(path)).body.phone).toBeNull();
  });

  it('notifies the admin once when it is repeated', async () => {
    const { company, worker, path } = await arrangeMembership('invited');

    await Promise.all([1, 2].map(() => worker.api.post(`${path}/accept`).expect(200)));

    expect(await listNotificationEvents(company.owner)).toEqual(['rosterInviteAccepted']);
  });

  it.each(['declined', 'removed', 'requested'])('returns 409 when %s', async (status) => {
    const { worker, path } = await arrangeMembership(status);

    await worker.api.post(`${path}/accept`).expect(409);
  });

  it("returns 403 for the company's admin", async () => {
    const { company, path } = await arrangeMembership('invited');

    await company.owner.api.post(`${path}/accept`).expect(403);
  });
});

describe('POST /memberships/:id/decline', () => {
  it('makes the membership declined', async () => {
    const { worker, path } = await arrangeMembership('invited');

    const { body } = await worker.api.post(`${path}/decline`).expect(200);

    expect(body.status).toBe('declined');
  });

  it('returns 409 for an active membership', async () => {
    const { worker, path } = await arrangeMembership('active');

    await worker.api.post(`${path}/decline`).expect(409);
  });
});

describe('PATCH /memberships/:id', () => {
  it('shows the company the positions of interest', async () => {
    const { company, worker, path } = await arrangeMembership('active');

    await worker.api.patch(path, { positionsOfInterest: ['FFT1', 'FAL2', 'FFT1'] }).expect(200);

    expect((await company.owner.api.get(path)).body.positionsOfInterest).toEqual(['FFT1', 'FAL2']);
  });

  it('hides the phone number when sharing is switched off', async () => {
    const { company, worker, path } = await arrangeMembership('active', { phone: '5415550142' });
    await worker.api.patch(path, { sharePhone: true });

    await worker.api.patch(path, { sharePhone: false });

    expect((await company.owner.api.get(path)).body.phone).toBeNull();
  });

  it("returns 403 for the company's admin", async () => {
    const { company, path } = await arrangeMembership('active');

    await company.owner.api.patch(path, { sharePhone: true }).expect(403);
  });
});

describe('DELETE /memberships/:id', () => {
  it('marks the member removed', async () => {
    const { company, path } = await arrangeMembership('active');

    await company.owner.api.delete(path).expect(204);

    expect((await company.owner.api.get(path)).body.status).toBe('removed');
  });

  it('notifies a removed member once', async () => {
    const { company, worker, path } = await arrangeMembership('active');

    await company.owner.api.delete(path);
    await company.owner.api.delete(path).expect(204);

    expect(await listNotificationEvents(worker)).toEqual(['rosterMemberRemoved']);
  });

  it('notifies the admin when the worker leaves', async () => {
    const { company, worker, path } = await arrangeMembership('active');

    await worker.api.delete(path).expect(204);

    expect(await listNotificationEvents(company.owner)).toEqual(['rosterMemberLeft']);
  });

  it.each([
    ['member_removed', ({ company }) => company.owner],
    ['member_left', ({ worker }) => worker],
  ])('cancels a sent offer with the reason %s', async (cancelReason, selectActor) => {
    const arranged = await arrangeMembership('active');
    const offer = await createOffer(
      await createUrgentOpportunity(arranged.company),
      arranged.worker,
    );

    await selectActor(arranged).api.delete(arranged.path);

    const { body } = await arranged.worker.api.get(`/offers/${offer.id}`);
    expect(body).toMatchObject({ status: 'cancelled', cancelReason });
  });

  it("takes the member off the company's crews", async () => {
    const { company, worker, path } = await arrangeMembership('active');
    const crew = await insertRow('crews', {
      companyId: company.id,
      name: 'Crew 2',
      positions: '[]',
      createdAt: server.context.clock.now(),
    });
    await insertRow('crewMembers', { crewId: crew.id, userId: worker.id });

    await company.owner.api.delete(path);

    expect(await server.context.database('crewMembers').where({ crewId: crew.id })).toEqual([]);
  });

  it('returns 403 for another member', async () => {
    const { company, path } = await arrangeMembership('active');
    const otherMember = await createMember(company);

    await otherMember.api.delete(path).expect(403);
  });

  it("returns 403 for another company's admin", async () => {
    const { path } = await arrangeMembership('active');
    const otherCompany = await createCompany();

    await otherCompany.owner.api.delete(path).expect(403);
  });
});

describe('GET /me/memberships', () => {
  it('lists the open memberships by company name', async () => {
    const { worker } = await arrangeMembership('active');
    await createMembership(await createCompany({ name: 'Cascade Wildland' }), worker);
    await createMembership(await createCompany({ name: 'Former' }), worker, { status: 'removed' });

    const { body } = await worker.api.get('/me/memberships');

    expect(body.items.map(({ company }) => company.name)).toEqual([
      'Cascade Wildland',
      'Juniper Ridge Fire',
    ]);
  });
});
