import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import { BEND, FAIRBANKS, buildOpportunityInput, getFutureTimestamp } from './support.js';

const {
  createCompany,
  createMember,
  createMembership,
  createUser,
  insertRow,
  listNotificationEvents,
} = setUpServer();

let company;
beforeEach(async () => {
  company = await createCompany({ region: 'GBCC' });
});

const postOpportunity = (overrides, user = company.owner) =>
  user.api.post('/opportunities', buildOpportunityInput(company, overrides));

describe('POST /opportunities', () => {
  it('returns the open opportunity with the submitted fields', async () => {
    const fields = {
      description: 'Bring a 14-day bag.',
      location: BEND,
      requiredCerts: ['Red card'],
      pay: { amount: 31.5, unit: 'hour' },
      urgent: true,
    };

    const { body } = await postOpportunity(fields).expect(201);

    expect(body).toMatchObject({ ...fields, status: 'open', openingCount: 3 });
  });

  it('takes the time zone from the location', async () => {
    const { body } = await postOpportunity({ location: FAIRBANKS });

    expect(body.timeZone).toBe('America/Anchorage');
  });

  it('takes the report time zone from the report location', async () => {
    const { body } = await postOpportunity({ location: FAIRBANKS, reportLocation: BEND });

    expect(body.reportTimeZone).toBe('America/Los_Angeles');
  });

  it("defaults to the company's region", async () => {
    const { body } = await postOpportunity();

    expect(body.region).toBe('GBCC');
  });

  it('keeps a chosen region', async () => {
    const { body } = await postOpportunity({ region: 'AICC' });

    expect(body.region).toBe('AICC');
  });

  it('accepts an end equal to the start', async () => {
    const startsAt = getFutureTimestamp(3);

    await postOpportunity({ startsAt, endsAt: startsAt }).expect(201);
  });

  it.each([
    ['title', { title: 'ab' }],
    ['title', { title: 'a'.repeat(121) }],
    ['endsAt', { startsAt: getFutureTimestamp(5), endsAt: getFutureTimestamp(4) }],
    ['reportAt', { reportAt: getFutureTimestamp(16) }],
    ['positionsNeeded', { positionsNeeded: 0 }],
    ['positionsNeeded', { positionsNeeded: 201 }],
    ['positions', { positionsNeeded: 3, positions: [{ code: 'FFT2', count: 2 }] }],
    ['location.lat', { location: { ...BEND, lat: 91 } }],
    ['status', { status: 'filled' }],
  ])('returns 400 for an invalid %s (case %#)', async (expectedField, overrides) => {
    const { body } = await postOpportunity(overrides).expect(400);

    expect(Object.keys(body.error.fields)).toEqual([expectedField]);
  });

  it("returns 400 for another company's crew", async () => {
    const crew = await insertRow('crews', {
      companyId: (await createCompany()).id,
      name: 'Crew 2',
      positions: '[]',
      createdAt: new Date(),
    });

    const { body } = await postOpportunity({ crewId: crew.id }).expect(400);

    expect(body.error.fields).toHaveProperty('crewId');
  });

  it('creates one record for concurrent requests with one clientRequestId', async () => {
    const clientRequestId = randomUUID();

    const responses = await Promise.all(
      [1, 2, 3].map(() => postOpportunity({ clientRequestId }).expect(201)),
    );

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it('applies the fields and status of an edited retry to the first record', async () => {
    const clientRequestId = randomUUID();
    const { body: draft } = await postOpportunity({ clientRequestId, status: 'draft' });
    const edits = { title: 'Engine crew', status: 'open' };

    const { body } = await postOpportunity({ clientRequestId, ...edits }).expect(201);

    expect(body).toMatchObject({ id: draft.id, ...edits });
  });

  it('returns 403 for a member', async () => {
    await postOpportunity({}, await createMember(company)).expect(403);
  });

  it("returns 403 for another company's admin", async () => {
    await postOpportunity({}, (await createCompany()).owner).expect(403);
  });
});

describe('roster notification', () => {
  it('reaches an active member once when the request is retried', async () => {
    const member = await createMember(company);
    const clientRequestId = randomUUID();

    await postOpportunity({ clientRequestId });
    await postOpportunity({ clientRequestId });

    expect(await listNotificationEvents(member)).toEqual(['opportunityPublished']);
  });

  it('skips a worker who is only invited', async () => {
    const invitee = await createUser();
    await createMembership(company, invitee, { status: 'invited' });

    await postOpportunity().expect(201);

    expect(await listNotificationEvents(invitee)).toEqual([]);
  });

  it('is not sent for a draft', async () => {
    const member = await createMember(company);

    await postOpportunity({ status: 'draft' }).expect(201);

    expect(await listNotificationEvents(member)).toEqual([]);
  });

  it('is sent once when a draft is published and then saved again', async () => {
    const member = await createMember(company);
    const { body: draft } = await postOpportunity({ status: 'draft' });

    await company.owner.api.patch(`/opportunities/${draft.id}`, { status: 'open' });
    await company.owner.api.patch(`/opportunities/${draft.id}`, { status: 'open', title: 'Crew' });

    expect(await listNotificationEvents(member)).toEqual(['opportunityPublished']);
  });
});

describe('GET /time-zone', () => {
  it('returns the zone at the coordinate', async () => {
    const { body } = await company.owner.api.get('/time-zone?lat=33.45&lng=-112.07').expect(200);

    expect(body.timeZone).toBe('America/Phoenix');
  });

  it('returns 400 for an empty coordinate', async () => {
    await company.owner.api.get('/time-zone?lat=&lng=').expect(400);
  });
});
