import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpOffers } from './setUpOffers.js';

const { server, advanceClock, createCallout, createCompany, createCompetingOffer, createUser } =
  setUpOffers();

const listOffers = ({ admin, opportunity }) =>
  admin.api.get(`/opportunities/${opportunity.id}/offers`);

describe('GET /offers/:id', () => {
  it('holds the report details for the worker', async () => {
    const reportLocation = { lat: 44.05, lng: -121.31, label: 'Juniper Ridge shop' };
    const { member, offer } = await createCallout({ reportLocation });

    const { body } = await member.api.get(`/offers/${offer.id}`).expect(200);

    expect(body.opportunity.reportLocation).toEqual(reportLocation);
  });

  it('holds the pay and the openings of the position', async () => {
    const pay = { amount: 34, unit: 'hour' };
    const { members, offers } = await createCallout({
      memberCount: 2,
      certifications: ['FFT1'],
      pay: { amount: 20, unit: 'hour' },
      positions: [{ code: 'FFT1', count: 3, pay }],
      offer: { positionCode: 'FFT1' },
    });
    await members[1].api.post(`/offers/${offers[1].id}/accept`).expect(200);

    const { body } = await members[0].api.get(`/offers/${offers[0].id}`);

    expect(body).toMatchObject({ pay, neededCount: 3, openCount: 2 });
  });

  it('lists the pending offers that accepting would cancel', async () => {
    const { member, offer } = await createCallout();
    const competing = await createCompetingOffer(member);

    const { body } = await member.api.get(`/offers/${offer.id}`);

    expect(body.overlappingOffers).toEqual([
      { id: competing.offer.id, title: 'Elk Fire', companyName: 'Cascade Wildland' },
    ]);
  });

  it('hides the offers of other companies from the admin', async () => {
    const { admin, member, offer } = await createCallout();
    await createCompetingOffer(member);

    const { body } = await admin.api.get(`/offers/${offer.id}`).expect(200);

    expect(body.overlappingOffers).toEqual([]);
  });

  it('returns 403 to a stranger, another member and the admin of another company', async () => {
    const { members, offer } = await createCallout({ memberCount: 2 });

    for (const user of [await createUser(), members[1], (await createCompany()).owner]) {
      expect((await user.api.get(`/offers/${offer.id}`)).status).toBe(403);
    }
  });

  it('returns 404 for an unknown id', async () => {
    const user = await createUser();

    expect((await user.api.get(`/offers/${randomUUID()}`)).status).toBe(404);
  });
});

describe('GET /me/offers', () => {
  it('lists my pending offers, the first to expire first', async () => {
    const { member, offer } = await createCallout({ memberCount: 2 });
    const expiresAt = new Date(Date.now() + 60_000);
    const competing = await createCompetingOffer(member, {}, { expiresAt });

    const { body } = await member.api.get('/me/offers').expect(200);

    expect(body.items.map(({ id }) => id)).toEqual([competing.offer.id, offer.id]);
  });

  it('omits an expired offer', async () => {
    const { member } = await createCallout();

    advanceClock({ hours: 3 });

    expect((await member.api.get('/me/offers')).body.items).toEqual([]);
  });
});

describe('GET /opportunities/:id/offers', () => {
  it('counts the offers of each position', async () => {
    const callout = await createCallout({
      memberCount: 2,
      certifications: ['FFT2'],
      offer: { positionCode: 'FFT2' },
      positions: [
        { code: 'CRWB', count: 1 },
        { code: 'FFT2', count: 3 },
      ],
    });
    await callout.member.api.post(`/offers/${callout.offer.id}/accept`);

    expect((await listOffers(callout)).body.openings).toEqual([
      { positionCode: 'CRWB', neededCount: 1, acceptedCount: 0, sentCount: 0, openCount: 1 },
      { positionCode: 'FFT2', neededCount: 3, acceptedCount: 1, sentCount: 1, openCount: 2 },
    ]);
  });

  it('keeps the time when the worker first saw the offer', async () => {
    const callout = await createCallout();
    const markSeen = () => callout.member.api.post(`/offers/${callout.offer.id}/seen`).expect(204);
    await markSeen();
    const [{ seenAt }] = (await listOffers(callout)).body.items;

    advanceClock({ minutes: 5 });
    await markSeen();

    expect(seenAt).not.toBeNull();
    expect((await listOffers(callout)).body.items[0].seenAt).toBe(seenAt);
  });

  it.each([
    [true, '541-555-0142'],
    [false, null],
  ])('with sharePhone %s returns phone %s', async (sharePhone, expectedPhone) => {
    const callout = await createCallout();
    const { database } = server.context;
    await database('users').where({ id: callout.member.id }).update({ phone: '541-555-0142' });
    await database('memberships').where({ userId: callout.member.id }).update({ sharePhone });

    expect((await listOffers(callout)).body.items[0].phone).toBe(expectedPhone);
  });

  it('returns 304 to an unchanged poll', async () => {
    const callout = await createCallout();
    const { headers } = await listOffers(callout);

    advanceClock({ seconds: 3 });

    expect((await listOffers(callout).set('If-None-Match', headers.etag)).status).toBe(304);
  });

  it('returns 403 to a member and to the admin of another company', async () => {
    const callout = await createCallout();

    for (const admin of [callout.member, (await createCompany()).owner]) {
      expect((await listOffers({ ...callout, admin })).status).toBe(403);
    }
  });
});
