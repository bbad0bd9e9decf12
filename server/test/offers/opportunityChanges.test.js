import { addDays, subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { setUpOffers } from './setUpOffers.js';

const {
  advanceClock,
  countBackfillJobs,
  createCallout,
  createCompetingOffer,
  getOfferRow,
  getOpportunityRow,
  listNotificationEvents,
} = setUpOffers();

const FILLED = { status: 'filled', offer: { status: 'accepted' } };

const edit = ({ admin, opportunity }, changes) =>
  admin.api.patch(`/opportunities/${opportunity.id}`, changes);
const close = (callout) => edit(callout, { status: 'closed' }).expect(200);
const removeMember = ({ admin, member }) =>
  admin.api.delete(`/memberships/${member.membership.id}`);

describe.each([
  ['closing the opportunity', close, 'opportunity_closed'],
  ['removing the member', removeMember, 'member_removed'],
])('%s', (_, endOffers, cancelReason) => {
  it.each([
    ['sent', 'offerCancelled'],
    ['accepted', 'acceptedOfferCancelled'],
  ])(
    'cancels an offer with status %s before its start and notifies',
    async (status, expectedEvent) => {
      const callout = await createCallout({ offer: { status } });

      await endOffers(callout);

      expect(await getOfferRow(callout.offer)).toMatchObject({ status: 'cancelled', cancelReason });
      expect(await listNotificationEvents(callout.member)).toContain(expectedEvent);
    },
  );

  it('ends an assignment in progress', async () => {
    const callout = await createCallout(FILLED);
    advanceClock({ days: 3 });

    await endOffers(callout);

    const { status, endsAt, releasedAt } = await getOfferRow(callout.offer);
    expect({ status, endsAt }).toEqual({ status: 'accepted', endsAt: releasedAt });
  });

  it('leaves a finished assignment unchanged', async () => {
    const callout = await createCallout(FILLED);
    advanceClock({ days: 16 });

    await endOffers(callout);

    expect(await getOfferRow(callout.offer)).toEqual(callout.offer);
  });

  it('leaves the offer of another company unchanged', async () => {
    const callout = await createCallout();
    const competing = await createCompetingOffer(callout.member);

    await endOffers(callout);

    expect(await getOfferRow(competing.offer)).toEqual(competing.offer);
  });
});

describe('a confirmed member who leaves the roster', () => {
  const leaveRoster = ({ member }) => removeMember({ admin: member, member });

  it('reopens the opportunity', async () => {
    const callout = await createCallout(FILLED);

    await leaveRoster(callout);

    expect((await getOpportunityRow(callout.opportunity)).status).toBe('open');
  });

  it('is reported to the admin', async () => {
    const callout = await createCallout(FILLED);

    await leaveRoster(callout);

    expect(await listNotificationEvents(callout.admin)).toContain('offerHolderLeft');
  });

  it('queues a backfill', async () => {
    const callout = await createCallout({ ...FILLED, backfill: true });

    await leaveRoster(callout);

    expect(await countBackfillJobs(callout.opportunity)).toBe(1);
  });
});

describe('editing the opportunity', () => {
  const extendByDays = (callout, dayCount) =>
    edit(callout, { endsAt: addDays(callout.opportunity.endsAt, dayCount) });

  function createFollowingOffer({ member, opportunity }, status) {
    const terms = { startsAt: opportunity.endsAt, endsAt: addDays(opportunity.endsAt, 5) };
    return createCompetingOffer(member, terms, { status });
  }

  it('moves the time range of an accepted offer', async () => {
    const callout = await createCallout(FILLED);
    const startsAt = addDays(callout.opportunity.startsAt, 20);
    const endsAt = addDays(startsAt, 2);

    await edit(callout, { startsAt, endsAt }).expect(200);

    expect(await getOfferRow(callout.offer)).toMatchObject({ startsAt, endsAt });
  });

  it('keeps the end of a worker who leaves before the crew', async () => {
    const endsAt = addDays(new Date(), 10);
    const callout = await createCallout({ offer: { status: 'accepted', endsAt } });

    await extendByDays(callout, 2).expect(200);

    expect((await getOfferRow(callout.offer)).endsAt).toEqual(endsAt);
  });

  it.each([
    ['sent', 'offerChanged'],
    ['accepted', 'acceptedOfferChanged'],
  ])(
    'notifies the holder of an offer with status %s of a new location',
    async (status, expectedEvent) => {
      const callout = await createCallout({ offer: { status } });

      await edit(callout, { location: { lat: 44.29, lng: -121.55, label: 'Sisters, OR' } });

      expect(await listNotificationEvents(callout.member)).toEqual([expectedEvent]);
    },
  );

  it('notifies nobody of a new description', async () => {
    const callout = await createCallout();

    await edit(callout, { description: 'Bring a headlamp.' }).expect(200);

    expect(await listNotificationEvents(callout.member)).toEqual([]);
  });

  it('names the worker whom it would double-book', async () => {
    const callout = await createCallout(FILLED);
    await createFollowingOffer(callout, 'accepted');

    const { body } = await extendByDays(callout, 1).expect(409);

    expect(body.error).toMatchObject({
      code: 'double_booking',
      params: { names: 'Marisol Reyes' },
    });
  });

  it('cancels a pending offer that now overlaps the assignment', async () => {
    const callout = await createCallout(FILLED);
    const following = await createFollowingOffer(callout, 'sent');

    await extendByDays(callout, 1).expect(200);

    expect((await getOfferRow(following.offer)).cancelReason).toBe('committed_elsewhere');
  });

  it('expires a pending offer when the opportunity moves into the past', async () => {
    const callout = await createCallout();
    const endsAt = subDays(new Date(), 1);

    await edit(callout, { startsAt: subDays(endsAt, 1), endsAt }).expect(200);

    const { body } = await callout.member.api.get(`/offers/${callout.offer.id}`);
    expect(body.status).toBe('expired');
  });
});
