import { describe, expect, it } from 'vitest';
import { setUpOffers } from './setUpOffers.js';

const { createCallout, createCompany, getOpportunityRow, listNotificationEvents } = setUpOffers();

const cancel = (admin, offer) => admin.api.post(`/offers/${offer.id}/cancel`);
const recordAnswer = (admin, offer, status) =>
  admin.api.post(`/offers/${offer.id}/recorded-answer`, { status });

describe('POST /offers/:id/cancel', () => {
  it('cancels a sent offer', async () => {
    const { admin, offer } = await createCallout();

    const { body } = await cancel(admin, offer).expect(200);

    expect(body).toMatchObject({ status: 'cancelled', cancelReason: 'admin_cancelled' });
  });

  it.each([
    ['sent', 'offerCancelled'],
    ['accepted', 'acceptedOfferCancelled'],
  ])('notifies the holder of an offer with status %s', async (status, expectedEvent) => {
    const { admin, member, offer } = await createCallout({ offer: { status } });

    await cancel(admin, offer);

    expect(await listNotificationEvents(member)).toEqual([expectedEvent]);
  });

  it('reopens a filled opportunity', async () => {
    const filled = { status: 'filled', offer: { status: 'accepted' } };
    const { admin, opportunity, offer } = await createCallout(filled);

    await cancel(admin, offer);

    expect((await getOpportunityRow(opportunity)).status).toBe('open');
  });

  it('returns 409 after check-in', async () => {
    const checkedIn = { status: 'accepted', checkedInAt: new Date() };
    const { admin, offer } = await createCallout({ offer: checkedIn });

    expect((await cancel(admin, offer).expect(409)).body.error.code).toBe('assignment_started');
  });

  it('returns 403 to the worker and to the admin of another company', async () => {
    const { member, offer } = await createCallout();

    for (const user of [member, (await createCompany()).owner]) {
      expect((await cancel(user, offer)).status).toBe(403);
    }
  });
});

describe('POST /offers/:id/recorded-answer', () => {
  it.each(['accepted', 'declined'])('attributes the answer %s to the admin', async (status) => {
    const { admin, offer } = await createCallout();

    const { body } = await recordAnswer(admin, offer, status).expect(200);

    expect(body).toMatchObject({ status, recordedBy: admin.id, recorder: { id: admin.id } });
  });

  it.each([
    ['accepted', 'offerAcceptanceRecorded'],
    ['declined', 'offerDeclineRecorded'],
  ])('notifies the worker of the answer %s', async (status, expectedEvent) => {
    const { admin, member, offer } = await createCallout();

    await recordAnswer(admin, offer, status);

    expect(await listNotificationEvents(member)).toEqual([expectedEvent]);
  });

  it('follows the filling rule', async () => {
    const { admin, offers } = await createCallout({ memberCount: 2 });
    await recordAnswer(admin, offers[0], 'accepted');

    const { body } = await recordAnswer(admin, offers[1], 'accepted').expect(409);

    expect(body.error.code).toBe('position_filled');
  });

  it('returns 403 to the worker and to the admin of another company', async () => {
    const { member, offer } = await createCallout();

    for (const user of [member, (await createCompany()).owner]) {
      expect((await recordAnswer(user, offer, 'accepted')).status).toBe(403);
    }
  });
});
