import { describe, expect, it } from 'vitest';
import { acceptOffer, declineOffer, setUpOffers, withdrawOffer } from './setUpOffers.js';

const {
  advanceClock,
  countBackfillJobs,
  createCallout,
  getOfferRow,
  getOpportunityRow,
  listNotificationEvents,
  runJob,
} = setUpOffers();

describe('expiry', () => {
  it('reads as expired before any job has run', async () => {
    const { member, offer } = await createCallout();

    advanceClock({ minutes: 121 });

    expect((await member.api.get(`/offers/${offer.id}`)).body.status).toBe('expired');
  });

  it('refuses an accept before any job has run', async () => {
    const { member, offer } = await createCallout();

    advanceClock({ minutes: 121 });

    expect((await acceptOffer(member, offer).expect(409)).body.error.code).toBe('offer_expired');
  });

  it.each([
    [119, 'sent'],
    [121, 'expired'],
  ])('is stored by the sweep after %i minutes as %s', async (minutes, expectedStatus) => {
    const { offer } = await createCallout();
    advanceClock({ minutes });

    await runJob('expireOffers');

    expect((await getOfferRow(offer)).status).toBe(expectedStatus);
  });

  it('queues one backfill per opportunity', async () => {
    const { opportunity } = await createCallout({ memberCount: 2, backfill: true });
    advanceClock({ minutes: 121 });

    await runJob('expireOffers');
    await runJob('expireOffers');

    expect(await countBackfillJobs(opportunity)).toBe(1);
  });
});

describe('POST /offers/:id/decline', () => {
  it('returns the declined offer, also when repeated', async () => {
    const { member, offer } = await createCallout();
    await declineOffer(member, offer).expect(200);

    expect((await declineOffer(member, offer).expect(200)).body.status).toBe('declined');
  });

  it('returns 409 for an accepted offer', async () => {
    const { member, offer } = await createCallout({ offer: { status: 'accepted' } });

    expect((await declineOffer(member, offer).expect(409)).body.error.code).toBe('offer_accepted');
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with backfill %s queues %i jobs', async (backfill, expectedCount) => {
    const { opportunity, member, offer } = await createCallout({ backfill });

    await declineOffer(member, offer);

    expect(await countBackfillJobs(opportunity)).toBe(expectedCount);
  });
});

describe('POST /offers/:id/withdraw', () => {
  const filled = { status: 'filled', offer: { status: 'accepted' } };

  it('cancels the offer with the reason', async () => {
    const { member, offer } = await createCallout(filled);

    const { body } = await withdrawOffer(member, offer, { reason: 'Truck broke down' }).expect(200);

    expect(body).toMatchObject({
      status: 'cancelled',
      cancelReason: 'withdrawn',
      withdrawalNote: 'Truck broke down',
    });
  });

  it('reopens a filled opportunity', async () => {
    const { opportunity, member, offer } = await createCallout(filled);

    await withdrawOffer(member, offer);

    expect((await getOpportunityRow(opportunity)).status).toBe('open');
  });

  it('notifies the admin once when repeated', async () => {
    const { admin, member, offer } = await createCallout(filled);

    await withdrawOffer(member, offer).expect(200);
    await withdrawOffer(member, offer).expect(200);

    expect(await listNotificationEvents(admin)).toEqual(['offerWithdrawn']);
  });

  it('queues a backfill', async () => {
    const { opportunity, member, offer } = await createCallout({ ...filled, backfill: true });

    await withdrawOffer(member, offer);

    expect(await countBackfillJobs(opportunity)).toBe(1);
  });

  it('returns 409 for an offer that was not accepted', async () => {
    const { member, offer } = await createCallout();

    expect((await withdrawOffer(member, offer).expect(409)).body.error.code).toBe('offer_sent');
  });

  it('returns 409 after check-in', async () => {
    const checkedIn = { status: 'accepted', checkedInAt: new Date() };
    const { member, offer } = await createCallout({ offer: checkedIn });

    expect((await withdrawOffer(member, offer).expect(409)).body.error.code).toBe(
      'assignment_started',
    );
  });

  it('returns 409 after the assignment ended', async () => {
    const { member, offer } = await createCallout(filled);

    advanceClock({ days: 16 });

    expect((await withdrawOffer(member, offer)).status).toBe(409);
  });
});
