import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';

const {
  server,
  advanceClock,
  createCompany,
  createMember,
  createMembership,
  createOffer,
  createUrgentOpportunity,
  listNotificationEvents,
  runJob,
  runQueuedJobs,
} = setUpServer();

/** Creates a backfill opportunity with one sent offer for each entry of `positionCodes`. */
async function createCallout(positionCodes, overrides) {
  const company = await createCompany();
  const opportunity = await createUrgentOpportunity(company, {
    backfill: true,
    positions: positionCodes.filter(Boolean).map((code) => ({ code, count: 1 })),
    ...overrides,
  });
  const addMember = (...certifications) => createMember(company, { certifications });

  const offers = [];
  for (const positionCode of positionCodes) {
    const member = await addMember(positionCode ?? 'FFT2');
    const offer = await createOffer(opportunity, member, { positionCode });
    const answer = (action) => member.api.post(`/offers/${offer.id}/${action}`).expect(200);
    offers.push({ ...offer, member, answer });
  }
  return { company, opportunity, offers, addMember };
}

async function listOfferedPositions(member) {
  const offers = await server.context.database('offers').where({ userId: member.id });
  return offers.map(({ positionCode }) => positionCode);
}

describe('backfill triggers', () => {
  it('offers the position to the next member after a decline', async () => {
    const { offers, addMember } = await createCallout(['FFT2']);
    const nextMember = await addMember('FFT2');

    await offers[0].answer('decline');
    await runQueuedJobs();

    expect(await listOfferedPositions(nextMember)).toEqual(['FFT2']);
  });

  it('offers the position to the next member after an expiry', async () => {
    const { addMember } = await createCallout(['FFT2']);
    const nextMember = await addMember('FFT2');

    advanceClock({ hours: 2, minutes: 1 });
    await runJob('expireOffers');
    await runQueuedJobs();

    expect(await listOfferedPositions(nextMember)).toEqual(['FFT2']);
  });

  it('offers the position to the next member after a withdrawal', async () => {
    const { offers, addMember } = await createCallout(['FFT2']);
    const nextMember = await addMember('FFT2');
    await offers[0].answer('accept');

    await offers[0].answer('withdraw');
    await runQueuedJobs();

    expect(await listOfferedPositions(nextMember)).toEqual(['FFT2']);
  });

  it('offers the position to the next member after an acceptance elsewhere', async () => {
    const { offers, addMember } = await createCallout(['FFT2']);
    const nextMember = await addMember('FFT2');
    const otherCompany = await createCompany();
    const { member } = offers[0];
    await createMembership(otherCompany, member);
    const otherOffer = await createOffer(await createUrgentOpportunity(otherCompany), member);

    await member.api.post(`/offers/${otherOffer.id}/accept`).expect(200);
    await runQueuedJobs();

    expect(await listOfferedPositions(nextMember)).toEqual(['FFT2']);
  });

  it('backfills an opportunity without positions', async () => {
    const { offers, addMember } = await createCallout([null]);
    const nextMember = await addMember();

    await offers[0].answer('decline');
    await runQueuedJobs();

    expect(await listOfferedPositions(nextMember)).toEqual([null]);
  });
});

describe('backfillOpportunity', () => {
  const runBackfill = (opportunity) =>
    runJob('backfillOpportunity', { opportunityId: opportunity.id });
  const updateOffer = ({ id }, changes) =>
    server.context.database('offers').where({ id }).update(changes);

  it('sends one offer per opening when jobs run at the same time', async () => {
    const { opportunity, offers, addMember } = await createCallout(['FFT2']);
    const members = [await addMember('FFT2'), await addMember('FFT2')];
    await offers[0].answer('decline');

    await Promise.all([runBackfill(opportunity), runBackfill(opportunity)]);

    expect((await Promise.all(members.map(listOfferedPositions))).flat()).toEqual(['FFT2']);
  });

  it.each([
    ['declined', { status: 'declined' }],
    ['let the offer expire', { status: 'expired' }],
    ['withdrew', { status: 'cancelled', cancelReason: 'withdrawn' }],
  ])('does not ask a member again who %s', async (_, changes) => {
    const { opportunity, offers } = await createCallout(['FFT2']);
    await updateOffer(offers[0], changes);

    await runBackfill(opportunity);

    expect(await listOfferedPositions(offers[0].member)).toHaveLength(1);
  });

  it('asks a member again whose offer was cancelled because the position filled', async () => {
    const { opportunity, offers, addMember } = await createCallout(['FFT2']);
    const slowerMember = await addMember('FFT2');
    await createOffer(opportunity, slowerMember, { positionCode: 'FFT2' });
    await offers[0].answer('accept');
    await offers[0].answer('withdraw');

    await runBackfill(opportunity);

    expect(await listOfferedPositions(slowerMember)).toEqual(['FFT2', 'FFT2']);
  });

  it('does not replace an offer that the admin cancelled', async () => {
    const { opportunity, offers, addMember } = await createCallout(['FFT2']);
    const nextMember = await addMember('FFT2');
    await updateOffer(offers[0], { status: 'cancelled', cancelReason: 'admin_cancelled' });

    await runBackfill(opportunity);

    expect(await listOfferedPositions(nextMember)).toEqual([]);
  });

  it('sends nothing when backfill is off', async () => {
    const { opportunity, offers, addMember } = await createCallout(['FFT2'], { backfill: false });
    const nextMember = await addMember('FFT2');
    await offers[0].answer('decline');

    await runBackfill(opportunity);

    expect(await listOfferedPositions(nextMember)).toEqual([]);
  });

  it('stops at the report time', async () => {
    const reportAt = addHours(server.context.clock.now(), 1);
    const { opportunity, offers, addMember } = await createCallout(['FFT2'], { reportAt });
    const nextMember = await addMember('FFT2');
    await offers[0].answer('decline');
    advanceClock({ hours: 1 });

    await runBackfill(opportunity);

    expect(await listOfferedPositions(nextMember)).toEqual([]);
  });

  it('gives the last crew boss the crew boss opening when a lower one is open too', async () => {
    const { opportunity, offers, addMember } = await createCallout(['FFT2', 'CRWB']);
    const lastCrewBoss = await addMember('CRWB', 'FFT2');
    for (const offer of offers) await offer.answer('decline');

    await runBackfill(opportunity);

    expect(await listOfferedPositions(lastCrewBoss)).toEqual(['CRWB']);
  });

  it('keeps the last crew boss in reserve while the crew boss offer is unanswered', async () => {
    const { opportunity, offers, addMember } = await createCallout(['FFT2', 'CRWB']);
    const lastCrewBoss = await addMember('CRWB', 'FFT2');
    await offers[0].answer('decline');

    await runBackfill(opportunity);

    expect(await listOfferedPositions(lastCrewBoss)).toEqual([]);
  });

  it('releases the reserve when the crew boss accepts', async () => {
    const { offers, addMember } = await createCallout(['FFT2', 'CRWB']);
    const lastCrewBoss = await addMember('CRWB', 'FFT2');
    await offers[0].answer('decline');
    await runQueuedJobs();

    await offers[1].answer('accept');
    await runQueuedJobs();

    expect(await listOfferedPositions(lastCrewBoss)).toEqual(['FFT2']);
  });

  it('tells the admin once that a position has no candidates', async () => {
    const { company, opportunity, offers } = await createCallout(['CRWB']);
    await offers[0].answer('decline');

    await runBackfill(opportunity);
    await runBackfill(opportunity);

    expect(await listNotificationEvents(company.owner)).toEqual(['positionCandidatesExhausted']);
  });

  it('does not report a position as exhausted while a candidate is in reserve', async () => {
    const { company, opportunity, offers, addMember } = await createCallout(['FFT2', 'CRWB']);
    await addMember('CRWB', 'FFT2');
    await offers[0].answer('decline');

    await runBackfill(opportunity);

    expect(await listNotificationEvents(company.owner)).toEqual([]);
  });

  it('succeeds when the opportunity was deleted', async () => {
    const { opportunity } = await createCallout(['FFT2']);
    await server.context.database('opportunities').where({ id: opportunity.id }).delete();

    await expect(runBackfill(opportunity)).resolves.toBeUndefined();
  });
});
