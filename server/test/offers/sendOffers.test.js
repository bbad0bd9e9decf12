import { differenceInMinutes, subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { setUpOffers } from './setUpOffers.js';

const {
  server,
  advanceClock,
  createCallout,
  createCompany,
  createMember,
  createUnsentCallout,
  createUser,
  getOpportunityRow,
  listNotificationEvents,
} = setUpOffers();

const POSITIONS = [
  { code: 'CRWB', count: 1 },
  { code: 'FFT2', count: 2 },
];

function sendOffers({ admin, opportunity, members }, body) {
  const userIds = body?.offers ? undefined : members.map(({ id }) => id);
  return admin.api.post(`/opportunities/${opportunity.id}/offers`, { userIds, ...body });
}

const getWindowMinutes = ({ sentAt, expiresAt }) => differenceInMinutes(expiresAt, sentAt);

async function countStatements(sendRequest) {
  let statementCount = 0;
  const countStatement = () => (statementCount += 1);
  server.context.database.on('query', countStatement);
  await sendRequest();
  server.context.database.off('query', countStatement);
  return statementCount;
}

describe('POST /opportunities/:id/offers', () => {
  it('sends an offer to each member', async () => {
    const callout = await createUnsentCallout({ memberCount: 2 });

    const { body } = await sendOffers(callout).expect(201);

    expect(body.items).toMatchObject(
      callout.members.map(({ id }) => ({ userId: id, status: 'sent' })),
    );
  });

  it('notifies the member', async () => {
    const callout = await createUnsentCallout();

    await sendOffers(callout);

    expect(await listNotificationEvents(callout.member)).toEqual(['offerSent']);
  });

  it.each([
    [undefined, 120],
    [30, 30],
    [720, 720],
  ])('turns windowMinutes %s into a window of %i minutes', async (windowMinutes, expected) => {
    const { body } = await sendOffers(await createUnsentCallout(), { windowMinutes });

    expect(getWindowMinutes(body.items[0])).toBe(expected);
  });

  it.each([29, 721])('returns 400 for windowMinutes %i', async (windowMinutes) => {
    const { body } = await sendOffers(await createUnsentCallout(), { windowMinutes }).expect(400);

    expect(body.error.fields).toHaveProperty('windowMinutes');
  });

  it('starts the time range at the report time', async () => {
    const reportAt = new Date(Date.now() + 3_600_000);

    const { body } = await sendOffers(await createUnsentCallout({ reportAt }));

    expect(body.items[0].startsAt).toBe(reportAt.toISOString());
  });

  it('switches backfill on with the offers', async () => {
    const callout = await createUnsentCallout();

    await sendOffers(callout, { backfill: true }).expect(201);

    expect((await getOpportunityRow(callout.opportunity)).backfill).toBe(true);
  });

  it('names each ineligible member', async () => {
    const callout = await createUnsentCallout({ memberCount: 0, requiredCerts: ['FFT2'] });
    const unqualified = await createMember(callout.company, { displayName: 'Jonah Kim' });
    const stranger = await createUser({ displayName: 'Nora Hale' });

    const { body } = await sendOffers({ ...callout, members: [unqualified, stranger] }).expect(409);

    expect(body.error.params.members).toEqual([
      {
        userId: unqualified.id,
        displayName: 'Jonah Kim',
        reasons: [{ code: 'certification_missing', name: 'FFT2' }],
      },
      { userId: stranger.id, displayName: 'Nora Hale', reasons: [{ code: 'not_active_member' }] },
    ]);
  });

  it('sends nothing when one member is ineligible', async () => {
    const callout = await createUnsentCallout();

    await sendOffers({ ...callout, members: [callout.member, await createUser()] }).expect(409);

    expect((await callout.member.api.get('/me/offers')).body.items).toEqual([]);
  });

  it('refuses a second live offer to the same member', async () => {
    const { body } = await sendOffers(await createCallout()).expect(409);

    expect(body.error.params.members[0].reasons).toEqual([{ code: 'already_offered' }]);
  });

  it('sends again after an expiry that no job has stored', async () => {
    const callout = await createCallout();

    advanceClock({ hours: 3 });

    expect((await sendOffers(callout)).status).toBe(201);
  });

  it.each([
    [{ status: 'draft' }, 'not_open_for_offers'],
    [{ status: 'closed' }, 'not_open_for_offers'],
    [{ startsAt: subDays(new Date(), 2), endsAt: subDays(new Date(), 1) }, 'not_open_for_offers'],
    [{ status: 'filled' }, 'position_filled'],
    [{ urgent: false }, 'not_urgent'],
  ])('returns 409 for an opportunity with %o', async (terms, expectedCode) => {
    const { body } = await sendOffers(await createUnsentCallout(terms)).expect(409);

    expect(body.error.code).toBe(expectedCode);
  });

  it('runs as many statements for 200 offers as for one', async () => {
    const smallCallout = await createUnsentCallout();
    const largeCallout = await createUnsentCallout({ memberCount: 200 });

    const smallCount = await countStatements(() => sendOffers(smallCallout).expect(201));
    const largeCount = await countStatements(() => sendOffers(largeCallout).expect(201));

    expect(largeCount).toBe(smallCount);
  });

  it('returns 403 to a member and to the admin of another company', async () => {
    const callout = await createUnsentCallout();

    for (const admin of [callout.member, (await createCompany()).owner]) {
      expect((await sendOffers({ ...callout, admin })).status).toBe(403);
    }
  });
});

describe('offers for positions', () => {
  const terms = { positions: POSITIONS, certifications: ['FFT2'] };

  it('sends several positions in one request', async () => {
    const callout = await createUnsentCallout(terms);
    const crewBoss = await createMember(callout.company, { certifications: ['CRWB'] });
    const offers = [
      { userId: crewBoss.id, positionCode: 'CRWB' },
      { userId: callout.member.id, positionCode: 'FFT2' },
    ];

    const { body } = await sendOffers(callout, { offers }).expect(201);

    expect(body.items).toMatchObject(offers);
  });

  it('requires the certification of the position', async () => {
    const callout = await createUnsentCallout(terms);

    const { body } = await sendOffers(callout, { positionCode: 'CRWB' }).expect(409);

    expect(body.error.params.members[0].reasons).toEqual([
      { code: 'certification_missing', name: 'CRWB' },
    ]);
  });

  it.each([undefined, 'ENGB'])('returns 400 for positionCode %s', async (positionCode) => {
    const { body } = await sendOffers(await createUnsentCallout(terms), { positionCode }).expect(
      400,
    );

    expect(body.error.fields).toHaveProperty('positionCode');
  });

  it('returns 400 when one member is listed for two positions', async () => {
    const callout = await createUnsentCallout({ ...terms, certifications: ['CRWB', 'FFT2'] });
    const offers = POSITIONS.map(({ code }) => ({ userId: callout.member.id, positionCode: code }));

    expect((await sendOffers(callout, { offers })).status).toBe(400);
  });

  it('returns 409 for a position that is filled', async () => {
    const offer = { status: 'accepted', positionCode: 'CRWB' };
    const callout = await createCallout({ ...terms, offer });
    const members = [await createMember(callout.company, { certifications: ['CRWB'] })];

    const { body } = await sendOffers({ ...callout, members }, { positionCode: 'CRWB' });

    expect(body.error.code).toBe('position_filled');
  });
});
