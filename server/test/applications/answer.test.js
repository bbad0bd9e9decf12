import { countBy, times } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { createApplicationFactory } from '../opportunities/support.js';
import { setUpServer } from '../support/setUpServer.js';

const {
  createCompany,
  createMember,
  createMembership,
  createOffer,
  createOpportunity,
  createUrgentOpportunity,
  createUser,
  insertRow,
  listNotificationEvents,
} = setUpServer();
const createApplication = createApplicationFactory(insertRow);

const PHONE = '541-555-0142';

let company;
let opportunity;
let worker;
beforeEach(async () => {
  company = await createCompany();
  opportunity = await createOpportunity(company, { requiredCerts: ['S-130'] });
  worker = await createUser({ phone: PHONE });
});

const answer = ({ id }, action, user = company.owner) =>
  user.api.post(`/applications/${id}/${action}`);
const listApplicants = (query = '', user = company.owner) =>
  user.api.get(`/opportunities/${opportunity.id}/applications?${query}`);

async function getOpportunityStatus() {
  return (await company.owner.api.get(`/opportunities/${opportunity.id}`)).body.status;
}

describe('GET /opportunities/:id/applications', () => {
  it('names what the applicant is missing', async () => {
    await createApplication(opportunity, worker);

    const { body } = await listApplicants().expect(200);

    expect(body.items[0].qualification.missingCerts).toEqual([{ name: 'S-130', expiresOn: null }]);
  });

  it('holds the membership status in this company only', async () => {
    await createApplication(opportunity, worker);
    await createMembership(await createCompany(), worker);
    await createMembership(company, worker, { status: 'invited' });

    const { body } = await listApplicants();

    expect(body.items[0].membershipStatus).toBe('invited');
  });

  it.each([
    [PHONE, { sharePhone: true }],
    [null, { sharePhone: false }],
    [null, { sharePhone: true, status: 'withdrawn' }],
  ])('returns phone %s for %o', async (expectedPhone, overrides) => {
    await createApplication(opportunity, worker, overrides);

    const { body } = await listApplicants();

    expect(body.items[0].phone).toBe(expectedPhone);
  });

  it('filters by status', async () => {
    await createApplication(opportunity, worker);
    await createApplication(opportunity, await createUser(), { status: 'declined' });

    const { body } = await listApplicants('status=pending');

    expect(body.items.map(({ userId }) => userId)).toEqual([worker.id]);
  });

  it.each([
    ['a member', () => createMember(company)],
    ["another company's admin", async () => (await createCompany()).owner],
  ])('returns 403 for %s', async (_, createCaller) => {
    await listApplicants('', await createCaller()).expect(403);
  });
});

describe('POST /applications/:id/accept', () => {
  it('fills the last opening', async () => {
    await answer(await createApplication(opportunity, worker), 'accept').expect(200);

    expect(await getOpportunityStatus()).toBe('filled');
  });

  it('notifies the worker once when the request is repeated', async () => {
    const application = await createApplication(opportunity, worker);

    await answer(application, 'accept').expect(200);
    await answer(application, 'accept').expect(200);

    expect(await listNotificationEvents(worker)).toEqual(['applicationAccepted']);
  });

  it('accepts exactly positionsNeeded of concurrent requests', async () => {
    const training = await createOpportunity(company, { positionsNeeded: 3 });
    const applications = await Promise.all(
      times(8, async () => createApplication(training, await createUser())),
    );

    const responses = await Promise.all(applications.map((item) => answer(item, 'accept')));

    expect(countBy(responses, 'status')).toEqual({ 200: 3, 409: 5 });
  });

  it('does not block the dates for a fire assignment', async () => {
    await createMembership(company, worker);
    await answer(await createApplication(opportunity, worker), 'accept').expect(200);
    const offer = await createOffer(await createUrgentOpportunity(company), worker);

    await worker.api.post(`/offers/${offer.id}/accept`).expect(200);
  });

  it('is refused on an urgent opportunity', async () => {
    const application = await createApplication(await createUrgentOpportunity(company), worker);

    const { body } = await answer(application, 'accept').expect(409);

    expect(body.error.code).toBe('offer_required');
  });

  it('is refused after a withdrawal', async () => {
    const application = await createApplication(opportunity, worker, { status: 'withdrawn' });

    await answer(application, 'accept').expect(409);
  });

  it('returns 403 for the applicant', async () => {
    await answer(await createApplication(opportunity, worker), 'accept', worker).expect(403);
  });
});

describe('POST /applications/:id/decline', () => {
  it('notifies the worker', async () => {
    await answer(await createApplication(opportunity, worker), 'decline').expect(200);

    expect(await listNotificationEvents(worker)).toEqual(['applicationDeclined']);
  });

  it('frees the opening of an accepted applicant', async () => {
    const application = await createApplication(opportunity, worker);
    await answer(application, 'accept');

    await answer(application, 'decline');

    expect(await getOpportunityStatus()).toBe('open');
  });

  it("returns 403 for another company's admin", async () => {
    const application = await createApplication(opportunity, worker);

    await answer(application, 'decline', (await createCompany()).owner).expect(403);
  });
});
