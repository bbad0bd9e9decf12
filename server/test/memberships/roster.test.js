import { subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const {
  server,
  insertRow,
  createCompany,
  createUser,
  createMember,
  createMembership,
  createCertification,
  createUrgentOpportunity,
  createOffer,
} = setUpServer();

const RANGE = { from: '2099-08-09', to: '2099-08-10' };
const ASSIGNMENT_TIMES = { startsAt: '2099-08-10T15:00:00Z', endsAt: '2099-08-20T15:00:00Z' };
const EMERGENCY_CONTACT = { name: 'Elena Reyes', phone: '5415550101', relationship: 'Mother' };

const getRoster = (company, query = {}) =>
  company.owner.api.get(`/companies/${company.id}/roster`).query(query);
const listNames = async (company, query) =>
  (await getRoster(company, query).expect(200)).body.items.map(({ name }) => name);
const getSummary = async (company) => (await getRoster(company, RANGE)).body.items[0].availability;

async function createRoster(displayNames) {
  const company = await createCompany();
  const members = await Promise.all(
    displayNames.map((displayName) => createMember(company, { displayName })),
  );
  return { company, members };
}

async function assignWorker(company, worker) {
  const opportunity = await createUrgentOpportunity(company, ASSIGNMENT_TIMES);
  return createOffer(opportunity, worker, { status: 'accepted' });
}

describe('GET /companies/:id/roster', () => {
  it('pages by name, ignoring case and accents', async () => {
    const { company } = await createRoster(['Zoe', 'ángel', 'Ben']);

    const { body } = await getRoster(company, { limit: 2 });

    expect(body.items.map(({ name }) => name)).toEqual(['ángel', 'Ben']);
    expect(await listNames(company, { cursor: body.nextCursor })).toEqual(['Zoe']);
  });

  it('searches the words of a name without accents', async () => {
    const { company } = await createRoster(['José Muñoz', 'Tom Becker']);

    expect(await listNames(company, { search: 'munoz jose' })).toEqual(['José Muñoz']);
  });

  it('does not search an address that the company may not see', async () => {
    const [company, worker] = [await createCompany(), await createUser()];
    await createMembership(company, worker, { status: 'invited' });

    expect(await listNames(company, { search: worker.email })).toEqual([]);
  });

  it('omits removed members from the current ones', async () => {
    const { company } = await createRoster(['Active']);
    await createMembership(company, await createUser(), { status: 'removed' });

    expect(await listNames(company, { status: 'current' })).toEqual(['Active']);
  });

  it('filters by a certification that is valid through the last date', async () => {
    const { company, members } = await createRoster(['Valid', 'Expiring', 'Trainee']);
    await createCertification(members[0], 'squad boss', { expiresOn: RANGE.to });
    await createCertification(members[1], 'FFT1', { expiresOn: RANGE.from });
    await createCertification(members[2], 'FFT1(T)');

    expect(await listNames(company, { ...RANGE, certification: 'fft-1' })).toEqual(['Valid']);
  });

  it('lists each position once, with trainee positions last', async () => {
    const company = await createCompany();
    await createMember(company, { certifications: ['CRWB(T)', 'FFT1(T)', 'FFT1', 'S-130'] });

    const { body } = await getRoster(company);

    expect(body.items[0].positions).toEqual([
      { code: 'FFT1', isTrainee: false },
      { code: 'CRWB', isTrainee: true },
    ]);
  });

  it('counts join requests whatever the filter', async () => {
    const company = await createCompany();
    await createMembership(company, await createUser(), { status: 'requested' });

    const { body } = await getRoster(company, { status: 'active' });

    expect(body.joinRequestCount).toBe(1);
  });

  it('returns 304 for an unchanged poll', async () => {
    const { company } = await createRoster(['Ada']);
    const { headers } = await getRoster(company, RANGE);

    await getRoster(company, RANGE).set('If-None-Match', headers.etag).expect(304);
  });

  it('returns 400 when the dates are reversed', async () => {
    await getRoster(await createCompany(), { from: RANGE.to, to: RANGE.from }).expect(400);
  });

  it('returns 403 for a member', async () => {
    const { company, members } = await createRoster(['Ada']);

    await members[0].api.get(`/companies/${company.id}/roster`).expect(403);
  });

  it("returns 403 for another company's admin", async () => {
    const [company, otherCompany] = [await createCompany(), await createCompany()];

    await otherCompany.owner.api.get(`/companies/${company.id}/roster`).expect(403);
  });
});

describe("a member's availability on the roster", () => {
  it.each([
    ['available', ['available', 'available']],
    ['partly_available', ['available', null]],
    ['tentative', ['available', 'tentative']],
    ['unavailable', ['tentative', 'unavailable']],
    ['unmarked', [null, null]],
  ])('is %s for the states %j', async (expectedSummary, states) => {
    const { company, members } = await createRoster(['Ada']);
    const days = [RANGE.from, RANGE.to].map((date, index) => ({ date, state: states[index] }));
    await members[0].api.put('/me/availability', { days });

    expect(await getSummary(company)).toBe(expectedSummary);
  });

  it("is assigned during the company's own assignment", async () => {
    const { company, members } = await createRoster(['Ada']);
    await assignWorker(company, members[0]);

    expect(await getSummary(company)).toBe('assigned');
  });

  it("is committed_elsewhere during another company's assignment", async () => {
    const { company, members } = await createRoster(['Ada']);
    await assignWorker(await createCompany(), members[0]);

    expect(await getSummary(company)).toBe('committed_elsewhere');
  });

  it('ignores an assignment that has ended', async () => {
    const { company, members } = await createRoster(['Ada']);
    await assignWorker(company, members[0]);
    const offers = server.context.database('offers').where({ userId: members[0].id });
    await offers.update({ startsAt: '2001-08-09T15:00:00Z', endsAt: '2001-08-09T16:00:00Z' });

    const { body } = await getRoster(company, { from: '2001-08-09' });

    expect(body.items[0].availability).toBe('unmarked');
  });
});

describe('GET /memberships/:id', () => {
  it("shows an active member's private details", async () => {
    const company = await createCompany();
    const member = await createMember(company, { emergencyContact: EMERGENCY_CONTACT });

    const { body } = await company.owner.api.get(`/memberships/${member.membership.id}`);

    expect(body).toMatchObject({
      email: member.email,
      emergencyContact: EMERGENCY_CONTACT,
      alertsEnabled: false,
      calendar: { days: [] },
    });
  });

  it.each(['invited', 'requested', 'declined', 'removed'])(
    'hides the private details of a %s member',
    async (status) => {
      const company = await createCompany();
      const worker = await createUser({ emergencyContact: EMERGENCY_CONTACT });
      const { id } = await createMembership(company, worker, { status });

      const { body } = await company.owner.api.get(`/memberships/${id}`);

      expect(body).toMatchObject({
        email: null,
        emergencyContact: null,
        availability: null,
        calendar: null,
        alertsEnabled: null,
      });
    },
  );

  it("flags another company's assignment without naming it", async () => {
    const { company, members } = await createRoster(['Ada']);
    const opportunity = await createUrgentOpportunity(await createCompany());
    await createOffer(opportunity, members[0], { status: 'accepted' });

    const { body } = await company.owner.api.get(`/memberships/${members[0].membership.id}`);

    expect(body.calendar.assignments).toEqual([
      { firstDate: expect.any(String), lastDate: expect.any(String), isElsewhere: true },
    ]);
  });

  it("omits another company's finished assignment", async () => {
    const { company, members } = await createRoster(['Ada']);
    const opportunity = await createUrgentOpportunity(await createCompany(), {
      startsAt: subDays(new Date(), 10),
      endsAt: subDays(new Date(), 3),
    });
    await createOffer(opportunity, members[0], { status: 'accepted' });

    const { body } = await company.owner.api.get(`/memberships/${members[0].membership.id}`);

    expect(body.calendar.assignments).toEqual([]);
  });

  it("lists the company's gear that the member holds", async () => {
    const { company, members } = await createRoster(['Ada']);
    const issueGear = ({ id }, name) =>
      insertRow('gearItems', {
        companyId: id,
        name,
        condition: 'good',
        assignedTo: members[0].id,
        createdAt: server.context.clock.now(),
      });
    await issueGear(company, 'Fire shelter');
    await issueGear(await createCompany(), 'Radio');

    const { body } = await company.owner.api.get(`/memberships/${members[0].membership.id}`);

    expect(body.issuedGear).toMatchObject([{ name: 'Fire shelter' }]);
  });

  it("returns 403 for another company's admin", async () => {
    const { members } = await createRoster(['Ada']);
    const otherCompany = await createCompany();

    await otherCompany.owner.api.get(`/memberships/${members[0].membership.id}`).expect(403);
  });
});
