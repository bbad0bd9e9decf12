import { addDays, subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { setUpOffers } from './setUpOffers.js';

const {
  advanceClock,
  createCallout,
  createCertification,
  createCompany,
  createCompetingOffer,
  createMembership,
  createOffer,
  createUnsentCallout,
  createUrgentOpportunity,
  createUser,
  insertRow,
} = setUpOffers();

// August 9 at 23:00 to August 10 at 07:00 in America/Los_Angeles.
const NIGHT_SHIFT = {
  startsAt: new Date('2040-08-10T06:00:00Z'),
  endsAt: new Date('2040-08-10T14:00:00Z'),
};
const POSITIONS = [
  { code: 'CRWB', count: 1 },
  { code: 'FFT2', count: 2 },
];

async function listCandidates({ admin, opportunity }, query = '') {
  const response = await admin.api.get(`/opportunities/${opportunity.id}/candidates${query}`);
  return response.body;
}

const getCandidate = async (callout) => (await listCandidates(callout)).items[0];
const markDate = (member, date, state) =>
  insertRow('availability', { userId: member.id, date, state });

describe('availability', () => {
  it('keeps a member with unmarked dates eligible', async () => {
    const callout = await createUnsentCallout();

    expect(await getCandidate(callout)).toMatchObject({
      userId: callout.member.id,
      eligible: true,
      reasons: [],
      availability: 'unmarked',
    });
  });

  it('keeps a tentative member eligible', async () => {
    const callout = await createUnsentCallout(NIGHT_SHIFT);
    await markDate(callout.member, '2040-08-09', 'tentative');

    expect(await getCandidate(callout)).toMatchObject({
      eligible: true,
      availability: 'tentative',
    });
  });

  it('reports available when every date is marked available', async () => {
    const callout = await createUnsentCallout(NIGHT_SHIFT);
    await markDate(callout.member, '2040-08-09', 'available');
    await markDate(callout.member, '2040-08-10', 'available');

    expect((await getCandidate(callout)).availability).toBe('available');
  });

  it.each(['2040-08-09', '2040-08-10'])(
    'excludes a member unavailable on %s from a shift across midnight',
    async (date) => {
      const callout = await createUnsentCallout(NIGHT_SHIFT);
      await markDate(callout.member, date, 'unavailable');

      expect(await getCandidate(callout)).toMatchObject({
        eligible: false,
        reasons: [{ code: 'unavailable', dates: [date] }],
      });
    },
  );

  it('ignores an unavailable date outside the range', async () => {
    const callout = await createUnsentCallout(NIGHT_SHIFT);
    await markDate(callout.member, '2040-08-11', 'unavailable');

    expect((await getCandidate(callout)).eligible).toBe(true);
  });

  it('includes the date of an earlier report time', async () => {
    const reportAt = subDays(NIGHT_SHIFT.startsAt, 1);
    const callout = await createUnsentCallout({ ...NIGHT_SHIFT, reportAt });
    await markDate(callout.member, '2040-08-08', 'unavailable');

    expect((await getCandidate(callout)).eligible).toBe(false);
  });
});

describe('certifications', () => {
  const terms = { ...NIGHT_SHIFT, requiredCerts: ['S-130'] };

  it('names a missing certification', async () => {
    const callout = await createUnsentCallout(terms);

    expect((await getCandidate(callout)).reasons).toEqual([
      { code: 'certification_missing', name: 'S-130' },
    ]);
  });

  it('names a certification that expires before the last date', async () => {
    const callout = await createUnsentCallout(terms);
    await createCertification(callout.member, 's130', { expiresOn: '2040-08-09' });

    expect((await getCandidate(callout)).reasons).toEqual([
      { code: 'certification_expiring', name: 'S-130', expiresOn: '2040-08-09' },
    ]);
  });

  it('accepts a certification that expires on the last date', async () => {
    const callout = await createUnsentCallout(terms);
    await createCertification(callout.member, 'S-130', { expiresOn: '2040-08-10' });

    expect((await getCandidate(callout)).eligible).toBe(true);
  });

  it('ignores an expired copy beside a renewed one', async () => {
    const callout = await createUnsentCallout({ ...terms, certifications: ['S-130'] });
    await createCertification(callout.member, 'S-130', { expiresOn: '2021-01-01' });

    expect((await getCandidate(callout)).eligible).toBe(true);
  });

  it('does not qualify a trainee for the position', async () => {
    const certifications = ['CRWB(T)', 'FFT2'];
    const callout = await createUnsentCallout({ positions: POSITIONS, certifications });

    expect(await getCandidate(callout)).toMatchObject({
      eligible: true,
      qualifiedPositionCodes: ['FFT2'],
      positionReasons: [{ code: 'certification_missing', name: 'CRWB' }],
    });
  });

  it('excludes a member who holds none of the positions', async () => {
    const callout = await createUnsentCallout({ positions: POSITIONS, certifications: ['FFT1'] });

    expect((await getCandidate(callout)).eligible).toBe(false);
  });
});

describe('other offers', () => {
  it("names an overlapping assignment on the company's own incident", async () => {
    const callout = await createUnsentCallout();
    const otherIncident = await createUrgentOpportunity(callout.company, { title: 'Elk Fire' });
    await createOffer(otherIncident, callout.member, { status: 'accepted' });

    expect((await getCandidate(callout)).reasons).toEqual([
      { code: 'already_assigned', name: 'Elk Fire' },
    ]);
  });

  it('reports an overlapping assignment without its company or incident', async () => {
    const callout = await createUnsentCallout();
    await createCompetingOffer(callout.member, {}, { status: 'accepted' });

    expect((await getCandidate(callout)).reasons).toEqual([{ code: 'committed_elsewhere' }]);
  });

  it('keeps a member released from an earlier fire eligible for one that has started', async () => {
    const now = new Date();
    const callout = await createUnsentCallout({ startsAt: subDays(now, 3) });
    const earlierFire = { startsAt: subDays(now, 5), endsAt: subDays(now, 1) };
    await createCompetingOffer(callout.member, earlierFire, { status: 'accepted' });

    expect((await getCandidate(callout)).eligible).toBe(true);
  });

  it('excludes a member with a pending offer for the opportunity', async () => {
    expect((await getCandidate(await createCallout())).reasons).toEqual([
      { code: 'already_offered' },
    ]);
  });

  it('makes a member eligible again after the offer expires', async () => {
    const callout = await createCallout();

    advanceClock({ hours: 3 });

    expect(await getCandidate(callout)).toMatchObject({
      eligible: true,
      previousOfferStatus: 'expired',
    });
  });

  it.each([
    { dayCount: 14, daysSinceReturn: 1, isResting: true },
    { dayCount: 13, daysSinceReturn: 1, isResting: false },
    { dayCount: 14, daysSinceReturn: 2, isResting: false },
  ])(
    'sets isResting to $isResting $daysSinceReturn days after $dayCount days out',
    async ({ dayCount, daysSinceReturn, isResting }) => {
      const callout = await createUnsentCallout();
      const endsAt = subDays(new Date(), daysSinceReturn);
      const startsAt = addDays(endsAt, -dayCount);
      await createCompetingOffer(callout.member, { startsAt, endsAt }, { status: 'accepted' });

      expect(await getCandidate(callout)).toMatchObject({ eligible: true, isResting });
    },
  );
});

describe('GET /opportunities/:id/candidates', () => {
  it.each(['invited', 'requested', 'declined', 'removed'])(
    'omits a membership with status %s',
    async (status) => {
      const callout = await createUnsentCallout({ memberCount: 0 });
      await createMembership(callout.company, await createUser(), { status });

      expect((await listCandidates(callout)).items).toEqual([]);
    },
  );

  it('returns each member once across pages', async () => {
    const callout = await createUnsentCallout({ memberCount: 3 });

    const firstPage = await listCandidates(callout, '?limit=2');
    const secondPage = await listCandidates(callout, `?limit=2&cursor=${firstPage.nextCursor}`);

    const userIds = [...firstPage.items, ...secondPage.items].map(({ userId }) => userId);
    expect(userIds.sort()).toEqual(callout.members.map(({ id }) => id).sort());
  });

  it('returns 403 to a member and to the admin of another company', async () => {
    const { opportunity, member } = await createUnsentCallout();

    for (const user of [member, (await createCompany()).owner]) {
      const response = await user.api.get(`/opportunities/${opportunity.id}/candidates`);
      expect(response.status).toBe(403);
    }
  });
});
