import { map } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { jobs } from '../../src/jobs/jobs.js';
import { JOB_LOCK_TIMEOUT_SECONDS } from '../../src/jobs/unlockAbandonedJobs.js';
import { createDeployment, POLL_OPTIONS, sendOffers, startAlertPoll } from './createDeployment.js';

/** Locks an opportunity row, so that a request or job that needs it stays in flight. */
async function lockOpportunity({ database }, { id }) {
  const transaction = await database.transaction();
  await transaction('opportunities').where({ id }).forUpdate();
  return transaction;
}

async function waitUntilBlocked({ database }) {
  const selectBlockedSessions = () =>
    database('pgStatActivity')
      .whereRaw("datname = current_database() and wait_event_type = 'Lock'")
      .pluck('pid');
  await expect.poll(selectBlockedSessions, POLL_OPTIONS).not.toEqual([]);
}

function listOfferStatuses({ database }, user) {
  return database('offers').where({ userId: user.id }).pluck('status');
}

/** Starts an accept that stays in flight until `lock` is rolled back. */
async function startBlockedAccept() {
  const { context, createOffer, createUrgentJob, startInstance } = await createDeployment();
  const { opportunity, members } = await createUrgentJob({ memberCount: 1 });
  const [member] = members;
  const offer = await createOffer(opportunity, member);
  const instance = await startInstance();
  const lock = await lockOpportunity(context, opportunity);
  // supertest sends a request only once it is awaited or resolved.
  const response = Promise.resolve(instance.getApi(member).post(`/offers/${offer.id}/accept`));
  await waitUntilBlocked(context);
  return { context, instance, member, lock, response };
}

describe('SIGKILL', () => {
  it('keeps every acknowledged accept and does not overfill', async () => {
    const { createUrgentJob, startInstance } = await createDeployment();
    const job = await createUrgentJob({ memberCount: 30, positionsNeeded: 10 });
    const instance = await startInstance();
    const offers = await sendOffers(instance, job, job.members);
    const acceptAll = (target) =>
      offers.map((offer, index) =>
        target
          .getApi(job.members[index])
          .post(`/offers/${offer.id}/accept`)
          .then(({ body }) => body),
      );

    const interruptedAccepts = acceptAll(instance);
    await Promise.any(interruptedAccepts);
    await instance.stop('SIGKILL');
    const acknowledgedOffers = map(await Promise.allSettled(interruptedAccepts), 'value').filter(
      (offer) => offer?.id,
    );
    const finalOffers = (await Promise.all(acceptAll(await startInstance()))).filter(
      ({ status }) => status === 'accepted',
    );

    expect(map(finalOffers, 'id')).toEqual(expect.arrayContaining(map(acknowledgedOffers, 'id')));
    expect(finalOffers).toHaveLength(10);
  });

  it('delivers an alert that was written before the restart', async () => {
    const { createUrgentJob, startInstance } = await createDeployment();
    const job = await createUrgentJob({ memberCount: 1 });
    const instance = await startInstance();
    const { body: startPage } = await instance.getApi(job.members[0]).get('/notifications/live');
    await sendOffers(instance, job, job.members);

    await instance.stop('SIGKILL');
    const restartedApi = (await startInstance()).getApi(job.members[0]);
    const { body } = await restartedApi
      .get('/notifications/live')
      .query({ cursor: startPage.nextCursor });

    expect(map(body.items, 'event')).toEqual(['offerSent']);
  });

  it(
    'backfills an offer that expired while the server was down',
    { timeout: 120_000 },
    async () => {
      const { context, createOffer, createUrgentJob, startInstance } = await createDeployment();
      const { opportunity, members } = await createUrgentJob({ memberCount: 2, backfill: true });
      await createOffer(opportunity, members[0], { expiresAt: context.clock.now() });

      await startInstance();

      // The expiry job runs at the start of each minute.
      await expect
        .poll(() => listOfferStatuses(context, members[1]), { ...POLL_OPTIONS, timeout: 100_000 })
        .toEqual(['sent']);
    },
  );

  it('repeats a job that the killed instance was running', async () => {
    const { context, createOffer, createUrgentJob, startInstance } = await createDeployment();
    const { opportunity, members } = await createUrgentJob({ memberCount: 2, backfill: true });
    await createOffer(opportunity, members[0], { status: 'declined' });
    const instance = await startInstance();
    const lock = await lockOpportunity(context, opportunity);
    await context.database.raw("select graphile_worker.add_job('backfillOpportunity', ?)", [
      { opportunityId: opportunity.id },
    ]);
    await waitUntilBlocked(context);
    await instance.stop('SIGKILL');
    await lock.rollback();

    await startInstance();
    context.clock.advance({ seconds: JOB_LOCK_TIMEOUT_SECONDS + 1 });
    await jobs.unlockAbandonedJobs.run(context);

    await expect.poll(() => listOfferStatuses(context, members[1]), POLL_OPTIONS).toEqual(['sent']);
  });
});

describe('SIGTERM', () => {
  it('finishes a request in flight, then exits with code 0', async () => {
    const { instance, lock, response } = await startBlockedAccept();

    const exitCode = instance.stop('SIGTERM');
    await expect
      .poll(() => fetch(`${instance.url}/health`).catch(() => 'refused'), POLL_OPTIONS)
      .toBe('refused');
    await lock.rollback();

    expect([(await response).body.status, await exitCode]).toEqual(['accepted', 0]);
  });
});

describe('terminated database connections', () => {
  function terminateOtherConnections(database) {
    return database.raw(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid()`,
    );
  }

  async function startRecoveredInstance({ context, startInstance }) {
    const instance = await startInstance();
    await terminateOtherConnections(context.database);
    await expect
      .poll(async () => (await instance.getApi().get('/health')).status, POLL_OPTIONS)
      .toBe(200);
    return instance;
  }

  it('return 503 for the request in flight and write nothing', async () => {
    const { context, member, lock, response } = await startBlockedAccept();

    await terminateOtherConnections(lock);
    await lock.rollback();

    expect((await response).status).toBe(503);
    await expect.poll(() => listOfferStatuses(context, member), POLL_OPTIONS).toEqual(['sent']);
  });

  it('do not stop live delivery', async () => {
    const deployment = await createDeployment();
    const job = await deployment.createUrgentJob({ memberCount: 1 });
    const instance = await startRecoveredInstance(deployment);
    const { alerts } = await startAlertPoll(instance, job.members[0]);

    await sendOffers(instance, job, job.members);

    expect(await alerts).toEqual(['offerSent']);
  });

  it('do not stop the job runner', async () => {
    const deployment = await createDeployment();
    const { opportunity, members } = await deployment.createUrgentJob({
      memberCount: 2,
      backfill: true,
    });
    const offer = await deployment.createOffer(opportunity, members[0]);
    const instance = await startRecoveredInstance(deployment);

    await instance.getApi(members[0]).post(`/offers/${offer.id}/decline`).expect(200);

    await expect
      .poll(() => listOfferStatuses(deployment.context, members[1]), POLL_OPTIONS)
      .toEqual(['sent']);
  });
});
