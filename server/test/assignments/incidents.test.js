import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import {
  createAssignmentFactories,
  getAssignment,
  getIncident,
  releaseMember,
} from './assignmentFactories.js';

const testServer = setUpServer();
const { server, advanceClock, createCompany, createMember, createMembership } = testServer;
const { createOffer, listNotificationEvents } = testServer;
const { createIncident, createRunningIncident, createCrewMember } =
  createAssignmentFactories(testServer);

const setCheckIn = ({ id, owner }, member, isCheckedIn) =>
  owner.api.put(`/opportunities/${id}/incident/check-ins`, {
    offerIds: [member.offerId],
    isCheckedIn,
  });
const sendMessage = ({ id, owner }, message) =>
  owner.api.post(`/opportunities/${id}/incident/messages`, message);
const releaseCrew = ({ id, owner }) =>
  owner.api.post(`/opportunities/${id}/incident/release`, { all: true });

describe('GET /companies/:id/incidents', () => {
  it('lists an opportunity with an active crew, with its counts', async () => {
    const incident = await createRunningIncident({ incidentName: 'Flat Top Fire' });
    const { company, owner } = incident;
    await createIncident({ company });
    await createCrewMember(incident);
    await setCheckIn(incident, await createCrewMember(incident), true);
    await releaseMember(incident, await createCrewMember(incident));

    const { body } = await owner.api.get(`/companies/${company.id}/incidents`).expect(200);

    expect(body.items).toMatchObject([
      { id: incident.id, title: 'Flat Top Fire', assignedCount: 2, checkedInCount: 1 },
    ]);
  });

  it('lists a callout that nobody has accepted yet', async () => {
    const incident = await createIncident({ status: 'open' });
    await createOffer(incident, await createMember(incident.company));

    const { body } = await incident.owner.api.get(`/companies/${incident.companyId}/incidents`);

    expect(body.items).toMatchObject([{ id: incident.id, status: 'open', assignedCount: 0 }]);
  });
});

describe('GET /opportunities/:id/incident', () => {
  it('returns 304 while nothing has changed', async () => {
    const incident = await createRunningIncident();
    await createCrewMember(incident);
    const path = `/opportunities/${incident.id}/incident`;
    const { headers } = await incident.owner.api.get(path);
    advanceClock({ minutes: 5 });

    const response = await incident.owner.api.get(path).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });
});

describe('check-in', () => {
  it('shows on the assignment', async () => {
    const incident = await createIncident();
    const member = await createCrewMember(incident);

    await setCheckIn(incident, member, true).expect(200);

    expect((await getAssignment(member)).stage).toBe('checked_in');
  });

  it('can be undone', async () => {
    const incident = await createIncident();
    const member = await createCrewMember(incident);
    await setCheckIn(incident, member, true);

    const { body } = await setCheckIn(incident, member, false);

    expect(body.crew).toMatchObject([{ stage: 'confirmed', checkedInAt: null }]);
  });

  it('returns 409 for an assignment of another incident', async () => {
    const incident = await createIncident();
    const otherMember = await createCrewMember(await createIncident());

    const { body } = await setCheckIn(incident, otherMember, true).expect(409);

    expect(body.error.code).toBe('assignment_not_active');
  });
});

describe('crew message', () => {
  it('appears on the assignment', async () => {
    const incident = await createRunningIncident();
    const member = await createCrewMember(incident);

    await sendMessage(incident, { text: 'Briefing at 0600.' }).expect(201);

    expect((await getAssignment(member)).messages).toMatchObject([{ text: 'Briefing at 0600.' }]);
  });

  it('notifies once when the request is retried', async () => {
    const incident = await createRunningIncident();
    const member = await createCrewMember(incident);
    const message = { text: 'Briefing at 0600.', clientRequestId: 'request-1' };

    await sendMessage(incident, message).expect(201);
    await sendMessage(incident, message).expect(201);

    expect(await listNotificationEvents(member)).toEqual(['crewMessage']);
  });

  it('is sent again when its text was edited before the retry', async () => {
    const incident = await createRunningIncident();
    await createCrewMember(incident);
    const clientRequestId = 'request-1';
    await sendMessage(incident, { text: 'Briefing at 0600.', clientRequestId });

    const { body } = await sendMessage(incident, { text: 'Briefing at 0700.', clientRequestId });

    expect(body.messages).toHaveLength(2);
  });

  it('is hidden from a member who was released before it', async () => {
    const incident = await createRunningIncident();
    await createCrewMember(incident);
    const releasedMember = await createCrewMember(incident);
    await releaseMember(incident, releasedMember);
    advanceClock({ minutes: 1 });

    await sendMessage(incident, { text: 'Moving camp.' }).expect(201);

    expect((await getAssignment(releasedMember)).messages).toEqual([]);
  });

  it('returns 409 without an active crew', async () => {
    const { body } = await sendMessage(await createIncident(), { text: 'Hello' }).expect(409);

    expect(body.error.code).toBe('no_active_crew');
  });
});

describe('release', () => {
  it('ends only the named assignment', async () => {
    const incident = await createRunningIncident();
    const member = await createCrewMember(incident, { displayName: 'Ada' });
    await createCrewMember(incident, { displayName: 'Tom' });

    const { body } = await releaseMember(incident, member).expect(200);

    expect(body.crew.map(({ stage }) => stage)).toEqual(['released', 'confirmed']);
  });

  it('notifies the member', async () => {
    const incident = await createRunningIncident();
    const member = await createCrewMember(incident);

    await releaseMember(incident, member);

    expect(await listNotificationEvents(member)).toEqual(['acceptedOfferEnded']);
  });

  it('frees the remaining dates for another company', async () => {
    const incident = await createRunningIncident();
    const member = await createCrewMember(incident);
    await releaseMember(incident, member);
    const otherIncident = await createIncident({ status: 'open' });
    await createMembership(otherIncident.company, member);
    const offer = await createOffer(otherIncident, member);

    expect((await member.api.post(`/offers/${offer.id}/accept`)).status).toBe(200);
  });

  it('reopens the opportunity when the assignment has not started', async () => {
    const incident = await createIncident();

    const { body } = await releaseMember(incident, await createCrewMember(incident));

    expect(body).toMatchObject({ opportunity: { status: 'open' }, crew: [] });
  });

  it('lets a replacement fill the position of a running incident', async () => {
    const incident = await createRunningIncident();
    await releaseMember(incident, await createCrewMember(incident));
    const replacement = await createMember(incident.company);
    const { body: offers } = await incident.owner.api
      .post(`/opportunities/${incident.id}/offers`, { userIds: [replacement.id] })
      .expect(201);

    const { body } = await replacement.api.post(`/offers/${offers.items[0].id}/accept`).expect(200);

    expect(body).toMatchObject({ openCount: 0, opportunity: { status: 'filled' } });
  });

  it('by removal from the roster reopens the position', async () => {
    const incident = await createRunningIncident();
    const member = await createCrewMember(incident);

    await incident.owner.api.delete(`/memberships/${member.membership.id}`).expect(204);

    const { body } = await incident.owner.api.get(`/opportunities/${incident.id}`);
    expect(body).toMatchObject({ status: 'open', openingCount: 1 });
  });

  it('excludes the member from another offer for that incident', async () => {
    const incident = await createRunningIncident();
    await releaseMember(incident, await createCrewMember(incident));

    const { body } = await incident.owner.api.get(`/opportunities/${incident.id}/candidates`);

    expect(body.items).toMatchObject([
      { eligible: false, reasons: [{ code: 'already_released' }] },
    ]);
  });

  it('of all leaves no opening on the closed opportunity', async () => {
    const incident = await createRunningIncident();
    await releaseMember(incident, await createCrewMember(incident));
    await createCrewMember(incident);

    await releaseCrew(incident).expect(200);

    expect((await incident.owner.api.get(`/opportunities/${incident.id}`)).body.openingCount).toBe(
      0,
    );
  });

  it('of all ends every assignment', async () => {
    const incident = await createRunningIncident();
    await createCrewMember(incident);
    await createCrewMember(incident);

    await releaseCrew(incident).expect(200);

    const { crew } = await getIncident(incident);
    expect(crew.map(({ stage }) => stage)).toEqual(['released', 'released']);
  });

  it('of all closes the opportunity and cancels its pending offers', async () => {
    const incident = await createRunningIncident({ status: 'open', positionsNeeded: 2 });
    await createCrewMember(incident);
    const offer = await createOffer(incident, await createMember(incident.company));

    await releaseCrew(incident);

    const { body } = await incident.owner.api.get(`/offers/${offer.id}`);
    expect(body).toMatchObject({ status: 'cancelled', opportunity: { status: 'closed' } });
  });

  it('returns 400 for an empty body instead of releasing everyone', async () => {
    const incident = await createRunningIncident();
    await createCrewMember(incident);

    const response = await incident.owner.api.post(
      `/opportunities/${incident.id}/incident/release`,
      {},
    );

    expect(response.status).toBe(400);
  });
});

describe.each([
  ['a crew member', async (member) => member],
  ["another company's admin", async () => (await createCompany()).owner],
])('access by %s', (role, getCaller) => {
  it.each([
    ['get', '/companies/:companyId/incidents'],
    ['get', '/opportunities/:id/incident'],
    ['get', '/opportunities/:id/incident/extension?endsAt=2199-01-01T00:00:00Z'],
    ['post', '/opportunities/:id/incident/extension'],
    ['put', '/opportunities/:id/incident/check-ins'],
    ['put', '/opportunities/:id/incident/contact'],
    ['post', '/opportunities/:id/incident/messages'],
    ['post', '/opportunities/:id/incident/release'],
  ])('returns 403 for %s %s', async (method, template) => {
    const incident = await createRunningIncident();
    const member = await createCrewMember(incident);
    const caller = await getCaller(member);
    const path = template.replace(':companyId', incident.companyId).replace(':id', incident.id);

    const response = await caller.api[method](path, {
      endsAt: addDays(server.context.clock.now(), 20),
      offerIds: [member.offerId],
      isCheckedIn: true,
      name: 'Dispatch',
      phone: '541-555-0199',
      text: 'Hello',
    });

    expect(response.status).toBe(403);
  });
});
