import { addDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import {
  createAssignmentFactories,
  getAssignment,
  getIncident,
  releaseMember,
} from './assignmentFactories.js';

const testServer = setUpServer();
const { server, createCertification, createMember, createMembership, createOffer } = testServer;
const { listNotificationEvents } = testServer;
const { createIncident, createRunningIncident, createAssignment, createCrewMember } =
  createAssignmentFactories(testServer);

const ORIGINAL_END = '2026-08-15T01:00:00.000Z';
// August 21 in the incident's time zone.
const EXTENDED_END = '2026-08-22T01:00:00.000Z';

const createEndingIncident = (overrides) =>
  createRunningIncident({ endsAt: ORIGINAL_END, ...overrides });
const previewExtension = ({ id, owner }) =>
  owner.api.get(`/opportunities/${id}/incident/extension`).query({ endsAt: EXTENDED_END });
const extendIncident = ({ id, owner }, endsAt = EXTENDED_END) =>
  owner.api.post(`/opportunities/${id}/incident/extension`, { endsAt });

/** Returns an open opportunity of another company that `member` belongs to. */
async function createOtherIncident(member, startsAt) {
  const incident = await createIncident({ status: 'open', startsAt, endsAt: addDays(startsAt, 3) });
  await createMembership(incident.company, member);
  return incident;
}

beforeEach(() => server.context.clock.set('2026-08-10T18:00:00Z'));

describe('GET /opportunities/:id/incident/extension', () => {
  it.each([
    ['2026-08-20', [{ code: 'certification_expiring', name: 'RED-CARD', expiresOn: '2026-08-20' }]],
    ['2026-08-21', []],
  ])('for a red card that expires on %s lists %j', async (expiresOn, reasons) => {
    const incident = await createEndingIncident({ requiredCerts: ['Red card'] });
    await createCertification(await createCrewMember(incident), 'Red card', { expiresOn });

    const { body } = await previewExtension(incident).expect(200);

    expect(body.members).toMatchObject([{ reasons }]);
  });

  it('requires the certification of the position', async () => {
    const incident = await createEndingIncident();
    const member = await createCrewMember(incident, { positionCode: 'ENGB' });
    await createCertification(member, 'ENGB', { expiresOn: '2026-08-16' });

    expect((await previewExtension(incident)).body.members).toMatchObject([{ canStay: false }]);
  });

  it.each([
    ['2026-08-21T01:00:00Z', [{ code: 'committed_elsewhere' }]],
    [EXTENDED_END, []],
  ])('for an assignment from %s lists %j', async (startsAt, reasons) => {
    const incident = await createEndingIncident();
    const member = await createCrewMember(incident);
    await createAssignment(await createOtherIncident(member, startsAt), member);

    const { body } = await previewExtension(incident);

    expect(body.members).toMatchObject([{ reasons }]);
  });
});

describe('POST /opportunities/:id/incident/extension', () => {
  it('extends the opportunity and only the members who can stay', async () => {
    const incident = await createEndingIncident();
    await createCrewMember(incident, { displayName: 'Ada' });
    const tom = await createCrewMember(incident, { displayName: 'Tom' });
    await createAssignment(await createOtherIncident(tom, ORIGINAL_END), tom);

    const { body } = await extendIncident(incident).expect(200);

    expect(body).toMatchObject({
      endsAt: EXTENDED_END,
      crew: [{ endsAt: EXTENDED_END }, { endsAt: ORIGINAL_END }],
    });
  });

  it('tells each member once whether they stay, also when repeated', async () => {
    const incident = await createEndingIncident({ requiredCerts: ['Red card'] });
    const stayingMember = await createCrewMember(incident, { certifications: ['Red card'] });
    const leavingMember = await createCrewMember(incident);

    await extendIncident(incident).expect(200);
    await extendIncident(incident).expect(200);

    expect(await listNotificationEvents(stayingMember)).toEqual(['assignmentExtended']);
    expect(await listNotificationEvents(leavingMember)).toEqual(['assignmentNotExtended']);
  });

  it('extends a member to the current end after a renewal', async () => {
    const incident = await createEndingIncident({ requiredCerts: ['Red card'] });
    const member = await createCrewMember(incident);
    await extendIncident(incident);
    await createCertification(member, 'Red card');

    await extendIncident(incident);

    expect((await getAssignment(member)).endsAt).toBe(EXTENDED_END);
  });

  it('leaves a released member released', async () => {
    const incident = await createEndingIncident();
    await createCrewMember(incident);
    const member = await createCrewMember(incident);
    await releaseMember(incident, member);
    const { endsAt } = await getAssignment(member);

    await extendIncident(incident).expect(200);

    expect(await getAssignment(member)).toMatchObject({ stage: 'released', endsAt });
  });

  it('extends a pending offer', async () => {
    const incident = await createEndingIncident({ status: 'open', positionsNeeded: 2 });
    await createCrewMember(incident);
    const member = await createMember(incident.company);
    const offer = await createOffer(incident, member);

    await extendIncident(incident);

    expect((await member.api.get(`/offers/${offer.id}`)).body.endsAt).toBe(EXTENDED_END);
  });

  it('cancels a pending offer of another company that now overlaps', async () => {
    const incident = await createEndingIncident();
    const member = await createCrewMember(incident);
    const offer = await createOffer(await createOtherIncident(member, ORIGINAL_END), member);

    await extendIncident(incident);

    const { body } = await member.api.get(`/offers/${offer.id}`);
    expect(body.cancelReason).toBe('committed_elsewhere');
  });

  it('lets either the extension or a concurrent accept elsewhere take the dates', async () => {
    const incident = await createEndingIncident();
    const member = await createCrewMember(incident);
    const offer = await createOffer(await createOtherIncident(member, ORIGINAL_END), member);

    const [extension, acceptance] = await Promise.all([
      extendIncident(incident).expect(200),
      member.api.post(`/offers/${offer.id}/accept`),
    ]);

    const isExtended = extension.body.crew[0].endsAt === EXTENDED_END;
    expect(acceptance.status).toBe(isExtended ? 409 : 200);
  });

  it('returns 400 for an earlier end', async () => {
    const incident = await createEndingIncident();
    await createCrewMember(incident);

    const { body } = await extendIncident(incident, '2026-08-12T00:00:00Z').expect(400);

    expect(body.error.code).toBe('extension_too_early');
  });
});

describe('releaseDepartedMembers', () => {
  /** Returns an extended incident whose second member, without a red card, keeps ORIGINAL_END. */
  async function createExtendedIncident() {
    const incident = await createEndingIncident({
      requiredCerts: ['Red card'],
      positionsNeeded: 2,
    });
    await createCrewMember(incident, { certifications: ['Red card'] });
    const leavingMember = await createCrewMember(incident);
    await extendIncident(incident).expect(200);
    return { incident, leavingMember };
  }

  function runJobAt(timestamp) {
    server.context.clock.set(timestamp);
    return testServer.runJob('releaseDepartedMembers');
  }

  it('lets a replacement take the position of a member who has left', async () => {
    const { incident } = await createExtendedIncident();
    const replacement = await createMember(incident.company, { certifications: ['Red card'] });

    await runJobAt(ORIGINAL_END);

    const { body } = await incident.owner.api
      .post(`/opportunities/${incident.id}/offers`, { userIds: [replacement.id] })
      .expect(201);
    const acceptance = await replacement.api.post(`/offers/${body.items[0].id}/accept`);
    expect(acceptance.body.status).toBe('accepted');
  });

  it("keeps the member's end when the job runs late", async () => {
    const { leavingMember } = await createExtendedIncident();

    await runJobAt('2026-08-16T00:00:00Z');

    expect(await getAssignment(leavingMember)).toMatchObject({
      stage: 'released',
      endsAt: ORIGINAL_END,
    });
  });

  it('notifies the admins once', async () => {
    const { incident } = await createExtendedIncident();

    await runJobAt(ORIGINAL_END);
    await runJobAt(ORIGINAL_END);

    expect(await listNotificationEvents(incident.owner)).toEqual(['membersDeparted']);
  });

  it.each([
    ['before the member leaves', '2026-08-15T00:59:00Z'],
    ['after the opportunity has ended', EXTENDED_END],
  ])('keeps the opportunity filled %s', async (_, timestamp) => {
    const { incident } = await createExtendedIncident();

    await runJobAt(timestamp);

    expect((await getIncident(incident)).status).toBe('filled');
  });
});
