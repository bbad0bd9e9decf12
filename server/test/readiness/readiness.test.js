import { beforeEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const {
  server,
  advanceClock,
  createCertification,
  createCompany,
  createMember,
  createMembership,
  createOffer,
  createUrgentOpportunity,
  createUser,
  insertRow,
  listNotificationEvents,
} = setUpServer();

const TODAY = '2030-07-01';
const ANNUAL_NAMES = ['Red card', 'RT-130', 'Pack test'];

beforeEach(() => server.context.clock.set(`${TODAY}T18:00:00Z`));

async function createMarkedMember(company, options) {
  const member = await createMember(company, { certifications: ANNUAL_NAMES, ...options });
  await insertRow('availability', { userId: member.id, date: TODAY, state: 'available' });
  return member;
}

async function createMemberWithRedCard(company, expiresOn) {
  const member = await createMarkedMember(company, { certifications: ['RT-130', 'Pack test'] });
  await createCertification(member, 'Red card', { expiresOn });
  return member;
}

async function assignMember(company, member) {
  const opportunity = await createUrgentOpportunity(company, {
    startsAt: server.context.clock.now(),
  });
  await createOffer(opportunity, member, { status: 'accepted' });
}

async function getReadiness(company, query = {}) {
  const path = `/companies/${company.id}/readiness`;
  return (await company.owner.api.get(path).query(query).expect(200)).body;
}

const remindMembers = (company, user = company.owner) =>
  user.api.post(`/companies/${company.id}/readiness/reminders`);

describe('GET /companies/:id/readiness', () => {
  it.each([
    ['2030-06-30', 'expired'],
    ['2030-07-01', 'expiring'],
    ['2030-07-31', 'expiring'],
  ])('reports a red card dated %s as %s', async (expiresOn, type) => {
    const company = await createCompany();
    await createMemberWithRedCard(company, expiresOn);

    const { items } = await getReadiness(company);

    expect(items[0].issues).toEqual([{ type, certificationCode: 'RED-CARD', expiresOn }]);
  });

  it('counts a member as ready when the red card lasts 31 more days', async () => {
    const company = await createCompany();
    await createMemberWithRedCard(company, '2030-08-01');

    expect(await getReadiness(company)).toMatchObject({ items: [], counts: { ready: 1 } });
  });

  it('ignores an expired copy beside a renewed one', async () => {
    const company = await createCompany();
    const member = await createMemberWithRedCard(company, '2030-05-01');
    await createCertification(member, 'IQC', { expiresOn: '2031-05-01' });

    expect((await getReadiness(company)).items).toEqual([]);
  });

  it("judges expiry by the caller's date", async () => {
    const company = await createCompany();
    await createMemberWithRedCard(company, '2030-06-30');

    const { items } = await getReadiness(company, { today: '2030-06-30' });

    expect(items[0].issues[0].type).toBe('expiring');
  });

  it('reports each missing annual certification', async () => {
    const company = await createCompany();
    await createMarkedMember(company, { certifications: [] });

    const { items } = await getReadiness(company);

    expect(items[0].issues).toMatchObject([
      { type: 'missing', certificationCode: 'RED-CARD' },
      { type: 'missing', certificationCode: 'RT-130' },
      { type: 'missing', certificationCode: 'WCT-ARDUOUS' },
    ]);
  });

  it('does not require the refresher within a year of basic training', async () => {
    const company = await createCompany();
    const member = await createMarkedMember(company, { certifications: ['Red card', 'Pack test'] });
    await createCertification(member, 'S130/190', { issuedOn: '2030-04-01' });

    expect((await getReadiness(company)).items).toEqual([]);
  });

  it('reports a member who has marked none of the next 14 days', async () => {
    const company = await createCompany();
    const member = await createMember(company, { certifications: ANNUAL_NAMES });
    await insertRow('availability', { userId: member.id, date: '2030-07-15', state: 'available' });

    expect((await getReadiness(company)).items[0].issues).toMatchObject([{ type: 'unmarked' }]);
  });

  it('leaves out members who are not active', async () => {
    const company = await createCompany();
    await createMembership(company, await createUser(), { status: 'invited' });

    expect(await getReadiness(company)).toMatchObject({ items: [], counts: { active: 0 } });
  });

  it('counts an assigned member as assigned and not as available', async () => {
    const company = await createCompany();
    await createMarkedMember(company);
    await assignMember(company, await createMarkedMember(company));

    expect((await getReadiness(company)).counts).toMatchObject({ available: 1, assigned: 1 });
  });

  it('counts a member who reports tomorrow as available, as the roster shows them', async () => {
    const company = await createCompany();
    const opportunity = await createUrgentOpportunity(company, {
      startsAt: '2030-07-02T13:00:00Z',
    });
    await createOffer(opportunity, await createMarkedMember(company), { status: 'accepted' });

    expect((await getReadiness(company)).counts).toMatchObject({ available: 1, assigned: 0 });
  });

  it('counts a member who is committed elsewhere as neither', async () => {
    const company = await createCompany();
    await assignMember(await createCompany(), await createMarkedMember(company));

    expect((await getReadiness(company)).counts).toMatchObject({ available: 0, assigned: 0 });
  });

  it('filters the items by issueType and keeps the counts', async () => {
    const company = await createCompany();
    const expiredMember = await createMemberWithRedCard(company, '2030-06-01');
    await createMemberWithRedCard(company, '2030-07-10');

    expect(await getReadiness(company, { issueType: 'expired' })).toMatchObject({
      items: [{ userId: expiredMember.id }],
      counts: { expired: 1, expiring: 1 },
    });
  });

  it('paginates by name', async () => {
    const company = await createCompany();
    for (const displayName of ['Zoe', 'Álvaro', 'Ben'])
      await createMember(company, { displayName });

    const firstPage = await getReadiness(company, { limit: 2 });
    const secondPage = await getReadiness(company, { limit: 2, cursor: firstPage.nextCursor });

    const names = [...firstPage.items, ...secondPage.items].map(({ user }) => user.displayName);
    expect(names).toEqual(['Álvaro', 'Ben', 'Zoe']);
  });

  it('returns 403 to a member', async () => {
    const company = await createCompany();
    const member = await createMember(company);

    await member.api.get(`/companies/${company.id}/readiness`).expect(403);
  });
});

describe('POST /companies/:id/readiness/reminders', () => {
  it('sends each member the reminder for their issues', async () => {
    const company = await createCompany();
    const members = [
      await createMarkedMember(company),
      await createMemberWithRedCard(company, '2030-06-01'),
      await createMember(company, { certifications: ANNUAL_NAMES }),
      await createMember(company),
    ];

    await remindMembers(company).expect(200, { remindedCount: 3 });

    expect(await Promise.all(members.map(listNotificationEvents))).toEqual([
      [],
      ['certificationRequested'],
      ['availabilityRequested'],
      ['readinessRequested'],
    ]);
  });

  it('reminds nobody twice on one day', async () => {
    const company = await createCompany();
    const member = await createMember(company);
    await remindMembers(company).expect(200);

    await remindMembers(company).expect(200, { remindedCount: 0 });

    expect(await listNotificationEvents(member)).toHaveLength(1);
  });

  it('reminds again on the next day', async () => {
    const company = await createCompany();
    await createMember(company);
    await remindMembers(company).expect(200);
    advanceClock({ days: 1 });

    await remindMembers(company).expect(200, { remindedCount: 1 });
  });

  it("returns 403 to another company's admin", async () => {
    const otherCompany = await createCompany();

    await remindMembers(await createCompany(), otherCompany.owner).expect(403);
  });
});
