import { addDays } from 'date-fns';
import fc from 'fast-check';
import { times } from 'lodash-es';
import { expect, it } from 'vitest';
import { TEST_PASSWORD } from '../support/factories.js';
import { setUpOffers } from './setUpOffers.js';

const {
  server,
  advanceClock,
  createCompany,
  createMembers,
  createMembership,
  createUrgentOpportunity,
  runJob,
} = setUpOffers();

const SEED = 20270809;
const RUN_COUNT = 20;
const WORKER_COUNT = 4;
const POSITION_CODES = ['FFT1', 'FFT2'];

/** Two companies that share their workers, each with a callout for the same dates. */
async function createScenario() {
  const companies = await Promise.all(times(2, () => createCompany()));
  const workers = await createMembers(companies[0], WORKER_COUNT, {
    certifications: POSITION_CODES,
  });
  const memberships = [
    workers.map(({ membership }) => membership),
    await Promise.all(workers.map((worker) => createMembership(companies[1], worker))),
  ];
  const opportunities = [
    await createUrgentOpportunity(companies[0], { positionsNeeded: 2 }),
    await createUrgentOpportunity(companies[1], {
      positions: POSITION_CODES.map((code) => ({ code, count: 1 })),
    }),
  ];
  return { companies, workers, memberships, opportunities };
}

async function answerLatestOffer({ worker, opportunity }, action) {
  const offer = await server.context
    .database('offers')
    .where({ userId: worker.id, opportunityId: opportunity.id })
    .orderBy('sentAt', 'desc')
    .first();
  return offer && worker.api.post(`/offers/${offer.id}/${action}`);
}

const editOpportunity = ({ admin, opportunity }, changes) =>
  admin.api.patch(`/opportunities/${opportunity.id}`, changes);

/** `variant` is an integer from 0 to 3 that varies the input of an action. */
const ACTIONS = {
  send: ({ admin, opportunity, worker, variant }) =>
    admin.api.post(`/opportunities/${opportunity.id}/offers`, {
      userIds: [worker.id],
      positionCode: opportunity.positions[variant % 2]?.code,
    }),
  accept: (step) => answerLatestOffer(step, 'accept'),
  decline: (step) => answerLatestOffer(step, 'decline'),
  withdraw: (step) => answerLatestOffer(step, 'withdraw'),
  expire: async ({ variant }) => {
    advanceClock({ hours: variant === 0 ? 25 : variant });
    if (variant % 2 === 0) await runJob('expireOffers');
  },
  move: (step) => {
    const startsAt = addDays(step.opportunity.startsAt, step.variant * 10);
    return editOpportunity(step, { startsAt, endsAt: addDays(startsAt, 14) });
  },
  resize: (step) => {
    const count = 1 + (step.variant % 2);
    const positions = step.opportunity.positions.map(({ code }) => ({ code, count }));
    return editOpportunity(step, { positions, positionsNeeded: count * (positions.length || 1) });
  },
  remove: ({ admin, membership }) => admin.api.delete(`/memberships/${membership.id}`),
  deleteAccount: ({ worker }) => worker.api.delete('/me', { password: TEST_PASSWORD }),
};
const ACTION_WEIGHTS = { send: 8, accept: 10, withdraw: 2, move: 3, resize: 2 };

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map((action) => ({
      arbitrary: fc.constant(action),
      weight: ACTION_WEIGHTS[action] ?? 1,
    })),
  ),
  companyIndex: fc.nat(1),
  workerIndex: fc.nat(WORKER_COUNT - 1),
  variant: fc.nat(3),
});

function runStep(scenario, { action, companyIndex, workerIndex, variant }) {
  return ACTIONS[action]({
    admin: scenario.companies[companyIndex].owner,
    opportunity: scenario.opportunities[companyIndex],
    worker: scenario.workers[workerIndex],
    membership: scenario.memberships[companyIndex][workerIndex],
    variant,
  });
}

function expectFillingInvariants({ opportunity, items }) {
  const { positions, positionsNeeded, status } = opportunity;
  const acceptedOffers = items.filter((offer) => offer.status === 'accepted');
  expect(status).toBe(acceptedOffers.length === positionsNeeded ? 'filled' : 'open');

  for (const { code, count } of positions.length ? positions : [{ count: positionsNeeded }]) {
    const statuses = items
      .filter(({ positionCode }) => positionCode === (code ?? null))
      .map((offer) => offer.status);
    const acceptedCount = statuses.filter((value) => value === 'accepted').length;
    expect(acceptedCount).toBeLessThanOrEqual(count);
    if (acceptedCount === count) expect(statuses).not.toContain('sent');
  }
}

function expectNoOverlap(offers) {
  const liveOffers = offers.filter(({ status }) => status === 'sent' || status === 'accepted');
  for (const accepted of liveOffers.filter(({ status }) => status === 'accepted')) {
    const overlappingOffers = liveOffers.filter(
      (other) =>
        other !== accepted &&
        other.userId === accepted.userId &&
        other.startsAt < accepted.endsAt &&
        accepted.startsAt < other.endsAt,
    );
    expect(overlappingOffers).toEqual([]);
  }
}

async function expectInvariants({ companies, opportunities }) {
  const responses = await Promise.all(
    opportunities.map(({ id }, index) =>
      companies[index].owner.api.get(`/opportunities/${id}/offers`).expect(200),
    ),
  );
  responses.forEach(({ body }) => expectFillingInvariants(body));
  expectNoOverlap(responses.flatMap(({ body }) => body.items));
}

it('keeps the filling and overlap invariants through random sequences of actions', async () => {
  const successfulActions = new Set();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 40 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario = await createScenario();
    for (const step of steps) {
      const response = await runStep(scenario, step);
      if (response) expect(response.status).toBeLessThan(500);
      if (response?.ok || step.action === 'expire') successfulActions.add(step.action);
      await expectInvariants(scenario);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

  expect([...successfulActions].sort()).toEqual(Object.keys(ACTIONS).sort());
}, 240_000);
