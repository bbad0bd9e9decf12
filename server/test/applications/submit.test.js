import { beforeEach, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/database/runTransaction.js';
import { withdrawUserApplications } from '../../src/modules/applications/withdrawUserApplications.js';
import { createApplicationFactory, getFutureTimestamp } from '../opportunities/support.js';
import { setUpServer } from '../support/setUpServer.js';

const { server, createCompany, createOpportunity, createUser, insertRow, listNotificationEvents } =
  setUpServer();
const createApplication = createApplicationFactory(insertRow);

let company;
let opportunity;
let worker;
beforeEach(async () => {
  company = await createCompany();
  opportunity = await createOpportunity(company);
  worker = await createUser();
});

const submit = (body, { id } = opportunity) =>
  worker.api.post(`/opportunities/${id}/applications`, body);
const withdraw = ({ id }, user = worker) => user.api.post(`/applications/${id}/withdraw`);

async function getOpportunityStatus({ id }) {
  return (await company.owner.api.get(`/opportunities/${id}`)).body.status;
}

describe('POST /opportunities/:id/applications', () => {
  it('returns the pending application', async () => {
    const input = { type: 'applied', note: 'Two seasons on an engine.', sharePhone: true };

    const { body } = await submit(input).expect(201);

    expect(body).toMatchObject({ ...input, status: 'pending', userId: worker.id });
  });

  it('turns interest into an application on the same record', async () => {
    const { body: interest } = await submit({ type: 'interested' });

    const { body } = await submit({ type: 'applied' });

    expect(body).toMatchObject({ id: interest.id, type: 'applied' });
  });

  it('does not turn an application back into interest', async () => {
    await submit({ type: 'applied' });

    const { body } = await submit({ type: 'interested' });

    expect(body.type).toBe('applied');
  });

  it('notifies the admins once when the request is repeated', async () => {
    await Promise.all([submit({ type: 'applied' }), submit({ type: 'applied' })]);

    expect(await listNotificationEvents(company.owner)).toEqual(['applicationSubmitted']);
  });

  it('notifies the admins once when interest is switched off and on', async () => {
    await withdraw((await submit({ type: 'interested' })).body);

    await submit({ type: 'interested' });

    expect(await listNotificationEvents(company.owner)).toEqual(['interestMarked']);
  });

  it('renews a withdrawn application', async () => {
    await createApplication(opportunity, worker, { status: 'withdrawn' });

    const { body } = await submit({ type: 'applied' });

    expect(body.status).toBe('pending');
  });

  it('returns 409 after a decline', async () => {
    await createApplication(opportunity, worker, { status: 'declined' });

    await submit({ type: 'applied' }).expect(409);
  });

  it.each([
    ['not_found', { status: 'draft' }],
    ['position_filled', { status: 'filled' }],
    ['opportunity_closed', { status: 'closed' }],
    ['opportunity_closed', { startsAt: getFutureTimestamp(-2), endsAt: getFutureTimestamp(-1) }],
  ])('fails with %s for %o', async (expectedCode, overrides) => {
    const { body } = await submit({ type: 'applied' }, await createOpportunity(company, overrides));

    expect(body.error.code).toBe(expectedCode);
  });
});

describe('POST /applications/:id/withdraw', () => {
  it('reopens a filled opportunity', async () => {
    const filled = await createOpportunity(company, { status: 'filled' });

    await withdraw(await createApplication(filled, worker, { status: 'accepted' })).expect(200);

    expect(await getOpportunityStatus(filled)).toBe('open');
  });

  it('notifies the admins', async () => {
    await withdraw(await createApplication(opportunity, worker));

    expect(await listNotificationEvents(company.owner)).toEqual(['applicationWithdrawn']);
  });

  it('returns 409 after a decline', async () => {
    const application = await createApplication(opportunity, worker, { status: 'declined' });

    await withdraw(application).expect(409);
  });

  it('returns 403 for anyone but the applicant', async () => {
    await withdraw(await createApplication(opportunity, worker), company.owner).expect(403);
  });
});

describe('PATCH /applications/:id', () => {
  it('changes phone sharing', async () => {
    const { id } = await createApplication(opportunity, worker, { sharePhone: true });

    const { body } = await worker.api.patch(`/applications/${id}`, { sharePhone: false });

    expect(body.sharePhone).toBe(false);
  });

  it('returns 403 for an admin', async () => {
    const { id } = await createApplication(opportunity, worker);

    await company.owner.api.patch(`/applications/${id}`, { sharePhone: true }).expect(403);
  });
});

describe('GET /me/applications', () => {
  it("returns only the user's applications, with opportunity and company", async () => {
    await createApplication(opportunity, worker);
    await createApplication(opportunity, await createUser());

    const { body } = await worker.api.get('/me/applications').expect(200);

    expect(body.items).toMatchObject([
      { userId: worker.id, opportunity: { id: opportunity.id }, company: { id: company.id } },
    ]);
  });
});

describe('withdrawUserApplications', () => {
  const withdrawAll = () =>
    runTransaction(server.context, (context) => withdrawUserApplications(context, worker.id));

  it('reopens an opportunity that the user filled', async () => {
    const filled = await createOpportunity(company, { status: 'filled' });
    await createApplication(filled, worker, { status: 'accepted' });

    await withdrawAll();

    expect(await getOpportunityStatus(filled)).toBe('open');
  });

  it('notifies the admins', async () => {
    await createApplication(opportunity, worker);

    await withdrawAll();

    expect(await listNotificationEvents(company.owner)).toEqual(['applicantAccountDeleted']);
  });
});
