import { randomUUID } from 'node:crypto';
import { addDays, addHours, differenceInMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const {
  server,
  advanceClock,
  createCompany,
  createMember,
  createMembership,
  createOffer,
  createUrgentOpportunity,
  insertRow,
  listNotificationEvents,
} = setUpServer();

const INCIDENT_LOCATION = { lat: 43.7, lng: -121.2, label: 'Cedar Butte' };
const SHOP_LOCATION = { lat: 44.06, lng: -121.31, label: 'Bend shop' };

function buildTerms(overrides) {
  const now = server.context.clock.now();
  return {
    location: INCIDENT_LOCATION,
    startsAt: addHours(now, 2),
    endsAt: addDays(now, 14),
    positions: [
      { code: 'CRWB', count: 1 },
      { code: 'FFT2', count: 1 },
    ],
    ...overrides,
  };
}

async function createRoster() {
  const company = await createCompany();
  const crewBoss = await createMember(company, { certifications: ['CRWB', 'FFT2'] });
  const firefighter = await createMember(company, { certifications: ['FFT2'] });
  const callout = {
    ...buildTerms(),
    companyId: company.id,
    title: 'Cedar Butte Fire',
    positionsNeeded: 2,
    offers: [
      { userId: crewBoss.id, positionCode: 'CRWB' },
      { userId: firefighter.id, positionCode: 'FFT2' },
    ],
  };
  return { company, crewBoss, firefighter, callout };
}

const requestProposal = (company, overrides, user = company.owner) =>
  user.api.post(`/companies/${company.id}/callout-proposals`, buildTerms(overrides));
const listOpportunities = (company) =>
  server.context.database('opportunities').where({ companyId: company.id });

describe('GET /companies/:id/callout-defaults', () => {
  const getDefaults = (company, user = company.owner) =>
    user.api.get(`/companies/${company.id}/callout-defaults`);

  it('returns the standard terms for a first callout', async () => {
    const { body } = await getDefaults(await createCompany()).expect(200);

    expect(body).toMatchObject({
      durationDays: 14,
      requiredCerts: ['RED-CARD'],
      windowMinutes: 30,
      reportLocation: null,
    });
  });

  it('returns the report location that was used last', async () => {
    const company = await createCompany();
    await createUrgentOpportunity(company, { reportLocation: INCIDENT_LOCATION });
    advanceClock({ days: 1 });
    await createUrgentOpportunity(company, { reportLocation: SHOP_LOCATION });
    advanceClock({ days: 1 });
    await createUrgentOpportunity(company);

    const { body } = await getDefaults(company).expect(200);

    expect(body.reportLocation).toEqual(SHOP_LOCATION);
  });

  it('returns 403 to a member', async () => {
    const { company, crewBoss } = await createRoster();

    await getDefaults(company, crewBoss).expect(403);
  });
});

describe('POST /companies/:id/callout-proposals', () => {
  it('proposes a member and lists the alternatives for each position', async () => {
    const { company, crewBoss, firefighter } = await createRoster();

    const { body } = await requestProposal(company).expect(200);

    expect(body.positions).toMatchObject([
      { code: 'CRWB', proposedUserIds: [crewBoss.id], qualifiedUserIds: [crewBoss.id] },
      {
        code: 'FFT2',
        proposedUserIds: [firefighter.id],
        qualifiedUserIds: [firefighter.id, crewBoss.id],
      },
    ]);
  });

  it('prefers the members of the named crew', async () => {
    const { company } = await createRoster();
    const crewMember = await createMember(company, { certifications: ['FFT2', 'CRWB'] });
    const { body: crew } = await company.owner.api.post(`/companies/${company.id}/crews`, {
      name: 'Crew 2',
      positions: [{ code: 'FFT2', count: 1 }],
      memberIds: [crewMember.id],
    });

    const { body } = await requestProposal(company, {
      crewId: crew.id,
      positions: [{ code: 'FFT2', count: 1 }],
    }).expect(200);

    expect(body.positions[0].proposedUserIds).toEqual([crewMember.id]);
  });

  it('leaves a position short when its only member is committed elsewhere', async () => {
    const { company, crewBoss } = await createRoster();
    const otherOpportunity = await createUrgentOpportunity(await createCompany());
    await createOffer(otherOpportunity, crewBoss, { status: 'accepted' });

    const { body } = await requestProposal(company).expect(200);

    expect(body.positions[0]).toMatchObject({ code: 'CRWB', proposedUserIds: [] });
  });

  it("returns 400 for another company's crew", async () => {
    const otherCrew = await insertRow('crews', {
      companyId: (await createCompany()).id,
      name: 'Crew 2',
      positions: '[]',
      createdAt: server.context.clock.now(),
    });

    const { body } = await requestProposal(await createCompany(), { crewId: otherCrew.id }).expect(
      400,
    );

    expect(body.error.fields).toHaveProperty('crewId');
  });

  it('returns 400 for more than 200 openings', async () => {
    const positions = [
      { code: 'FFT1', count: 1 },
      { code: 'FFT2', count: 200 },
    ];

    const { body } = await requestProposal(await createCompany(), { positions }).expect(400);

    expect(body.error.fields).toHaveProperty('positions');
  });

  it('returns 403 to a member', async () => {
    const { company, crewBoss } = await createRoster();

    await requestProposal(company, {}, crewBoss).expect(403);
  });
});

describe('POST /callouts', () => {
  it('creates an open urgent job with its offers', async () => {
    const { company, callout } = await createRoster();

    const { body } = await company.owner.api.post('/callouts', callout).expect(201);

    expect(body).toMatchObject({
      kind: 'job',
      urgent: true,
      status: 'open',
      offers: callout.offers,
    });
  });

  it('gives 30 minutes to answer by default', async () => {
    const { company, callout } = await createRoster();

    const { body } = await company.owner.api.post('/callouts', callout).expect(201);

    expect(differenceInMinutes(body.offers[0].expiresAt, body.offers[0].sentAt)).toBe(30);
  });

  it('notifies a member of the offer and of nothing else', async () => {
    const { company, crewBoss, callout } = await createRoster();

    await company.owner.api.post('/callouts', callout).expect(201);

    expect(await listNotificationEvents(crewBoss)).toEqual(['offerSent']);
  });

  it('stores nothing when one member is not eligible', async () => {
    const { company, callout } = await createRoster();
    const offers = callout.offers.map((offer) => ({ ...offer, positionCode: 'CRWB' }));

    await company.owner.api.post('/callouts', { ...callout, offers }).expect(409);

    expect(await listOpportunities(company)).toEqual([]);
  });

  it('returns one callout to simultaneous requests with one clientRequestId', async () => {
    const { company, callout } = await createRoster();
    const request = { ...callout, clientRequestId: randomUUID() };

    const [first, second] = await Promise.all([
      company.owner.api.post('/callouts', request).expect(201),
      company.owner.api.post('/callouts', request).expect(201),
    ]);

    expect(second.body).toEqual({
      ...first.body,
      offers: expect.arrayContaining(first.body.offers),
    });
  });

  it('lets two companies call out the same 40 members at once', async () => {
    const companies = [await createCompany(), await createCompany()];
    const offers = [];
    for (let index = 0; index < 40; index += 1) {
      const member = await createMember(companies[0], { certifications: ['FFT2'] });
      await createMembership(companies[1], member);
      offers.push({ userId: member.id, positionCode: 'FFT2' });
    }
    const terms = buildTerms({
      title: 'Cedar Butte Fire',
      positions: [{ code: 'FFT2', count: 20 }],
      positionsNeeded: 20,
    });
    const postCallout = ({ id, owner }, orderedOffers) =>
      owner.api.post('/callouts', { ...terms, companyId: id, offers: orderedOffers });

    const responses = await Promise.all([
      postCallout(companies[0], offers),
      postCallout(companies[1], offers.toReversed()),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  });

  it("returns 403 to another company's admin", async () => {
    const { callout } = await createRoster();
    const otherCompany = await createCompany();

    await otherCompany.owner.api.post('/callouts', callout).expect(403);
  });
});
