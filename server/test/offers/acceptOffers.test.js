import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { acceptOffer, setUpOffers } from './setUpOffers.js';

const {
  server,
  countBackfillJobs,
  createCallout,
  createCertification,
  createCompetingOffer,
  createMember,
  createOffer,
  getOfferRow,
  getOpportunityRow,
  insertRow,
  listNotificationEvents,
  runJob,
} = setUpOffers();

describe('POST /offers/:id/accept', () => {
  it('returns the accepted offer', async () => {
    const { member, offer } = await createCallout();

    const { body } = await acceptOffer(member, offer).expect(200);

    expect(body).toMatchObject({
      id: offer.id,
      status: 'accepted',
      answeredAt: expect.any(String),
    });
  });

  it('returns the same offer when repeated', async () => {
    const { member, offer } = await createCallout();
    const first = await acceptOffer(member, offer);

    const second = await acceptOffer(member, offer).expect(200);

    expect(second.body).toEqual(first.body);
  });

  it('returns 409 after the worker declined', async () => {
    const { member, offer } = await createCallout({ offer: { status: 'declined' } });

    expect((await acceptOffer(member, offer).expect(409)).body.error.code).toBe('offer_declined');
  });

  it('returns 409 when the membership is no longer active', async () => {
    const { member, offer } = await createCallout();
    const { database } = server.context;
    await database('memberships').where({ userId: member.id }).update({ status: 'removed' });

    expect((await acceptOffer(member, offer).expect(409)).body.error.code).toBe(
      'no_longer_eligible',
    );
  });

  it('returns 409 when a required certification no longer covers the dates', async () => {
    const { member, offer } = await createCallout({ requiredCerts: ['FFT2'] });
    await createCertification(member, 'FFT2', { expiresOn: '2021-01-01' });

    expect((await acceptOffer(member, offer).expect(409)).body.error.code).toBe(
      'no_longer_eligible',
    );
  });

  it('succeeds on a date that the worker has since marked unavailable', async () => {
    const { member, offer } = await createCallout();
    const date = addDays(new Date(), 5);
    await insertRow('availability', { userId: member.id, date, state: 'unavailable' });

    expect((await acceptOffer(member, offer)).status).toBe(200);
  });

  it.each(['accept', 'decline', 'withdraw', 'seen'])(
    'refuses %s from another member and from the admin',
    async (action) => {
      const { admin, members, offer } = await createCallout({ memberCount: 2 });

      for (const user of [members[1], admin]) {
        expect((await user.api.post(`/offers/${offer.id}/${action}`)).status).toBe(403);
      }
    },
  );
});

describe('filling', () => {
  async function createFilledCallout() {
    const callout = await createCallout({ memberCount: 2 });
    await acceptOffer(callout.member, callout.offer).expect(200);
    return callout;
  }

  it('keeps the opportunity open below positionsNeeded', async () => {
    const { opportunity, member, offer } = await createCallout({ positionsNeeded: 2 });

    await acceptOffer(member, offer);

    expect((await getOpportunityRow(opportunity)).status).toBe('open');
  });

  it('fills the opportunity at positionsNeeded', async () => {
    const { opportunity } = await createFilledCallout();

    expect((await getOpportunityRow(opportunity)).status).toBe('filled');
  });

  it('cancels the remaining sent offers', async () => {
    const { offers } = await createFilledCallout();

    expect(await getOfferRow(offers[1])).toMatchObject({
      status: 'cancelled',
      cancelReason: 'position_filled',
    });
  });

  it('refuses a later accept', async () => {
    const { members, offers } = await createFilledCallout();

    const { body } = await acceptOffer(members[1], offers[1]).expect(409);

    expect(body.error).toEqual({ code: 'position_filled', message: 'Position already filled.' });
  });

  it('notifies the workers who had not answered', async () => {
    const { members } = await createFilledCallout();

    expect(await listNotificationEvents(members[1])).toEqual(['offerPositionFilled']);
  });

  it('notifies the admin that the crew is full', async () => {
    const { admin } = await createFilledCallout();

    expect(await listNotificationEvents(admin)).toEqual(['crewFilled']);
  });

  it('cancels only the offers of the position that filled', async () => {
    const { company, opportunity, member, offers } = await createCallout({
      memberCount: 2,
      certifications: ['CRWB'],
      offer: { positionCode: 'CRWB' },
      positions: [
        { code: 'CRWB', count: 1 },
        { code: 'FFT2', count: 1 },
      ],
    });
    const firefighter = await createMember(company);
    const firefighterOffer = await createOffer(opportunity, firefighter, { positionCode: 'FFT2' });

    await acceptOffer(member, offers[0]).expect(200);

    expect((await getOfferRow(offers[1])).status).toBe('cancelled');
    expect((await getOfferRow(firefighterOffer)).status).toBe('sent');
    expect((await getOpportunityRow(opportunity)).status).toBe('open');
  });
});

describe('overlap across companies', () => {
  it('cancels the other overlapping sent offer', async () => {
    const { member, offer } = await createCallout();
    const competing = await createCompetingOffer(member);

    await acceptOffer(member, offer);

    expect(await getOfferRow(competing.offer)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'committed_elsewhere',
    });
  });

  it('queues a backfill for the other company', async () => {
    const { member, offer } = await createCallout();
    const competing = await createCompetingOffer(member, { backfill: true });

    await acceptOffer(member, offer);

    expect(await countBackfillJobs(competing.opportunity)).toBe(1);
  });

  it('accepts an offer that starts when the other ends', async () => {
    const { member, offer } = await createCallout();
    const terms = { startsAt: offer.endsAt, endsAt: addDays(offer.endsAt, 1) };
    const competing = await createCompetingOffer(member, terms);

    await acceptOffer(member, offer);

    expect((await acceptOffer(member, competing.offer)).status).toBe(200);
  });

  it('returns 409 when an accepted offer overlaps', async () => {
    const { member, offer } = await createCallout();
    await createCompetingOffer(member, {}, { status: 'accepted' });

    expect((await acceptOffer(member, offer).expect(409)).body.error.code).toBe(
      'committed_elsewhere',
    );
  });

  it('is refused by the database itself', async () => {
    const { member } = await createCallout({ offer: { status: 'accepted' } });

    await expect(createCompetingOffer(member, {}, { status: 'accepted' })).rejects.toMatchObject({
      constraint: 'offers_no_overlap',
    });
  });

  it('is swept when a conflicting offer was left pending', async () => {
    const { member, offer } = await createCallout();
    await createCompetingOffer(member, {}, { status: 'accepted' });

    await runJob('cancelConflictingOffers');

    expect((await getOfferRow(offer)).cancelReason).toBe('committed_elsewhere');
  });
});
