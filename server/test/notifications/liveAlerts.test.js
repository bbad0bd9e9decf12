import { describe, expect, it, vi } from 'vitest';
import { runTransaction } from '../../src/database/runTransaction.js';
import { MAX_ALERT_AGE_HOURS } from '../../src/modules/notifications/alerts.js';
import { startServer } from '../../src/startServer.js';
import { createApiClient } from '../support/apiClient.js';
import { setUpServer } from '../support/setUpServer.js';
import { createTestContext } from '../support/testEnvironment.js';
import { createNotification } from './factories.js';

const {
  server,
  createUser,
  createCompany,
  createMembership,
  createUrgentOpportunity,
  advanceClock,
} = setUpServer();

// A request that is not woken answers only after 25 s, so it fails a test that has this timeout.
const WAKE_TEST_OPTIONS = { timeout: 20_000 };
const WAIT_OPTIONS = { timeout: 10_000 };

/** Returns a user with the `cursor` of a first poll. */
async function createPollingUser(overrides) {
  const user = await createUser(overrides);
  const { body } = await user.api.get('/notifications/live').expect(200);
  return { ...user, cursor: body.nextCursor };
}

async function pollAlerts(user, { cursor = user.cursor, waitSeconds = 0 } = {}) {
  const query = new URLSearchParams({ cursor, waitSeconds });
  return (await user.api.get(`/notifications/live?${query}`).expect(200)).body;
}

/** Starts a long poll and resolves, with its pending `page`, once it has found no alert. */
async function startLongPoll(user, context = server.context) {
  let hasRead = false;
  const recordRead = (response, { sql }) => {
    hasRead ||= sql.includes('pg_visible_in_snapshot');
  };
  context.database.on('query-response', recordRead);
  const page = pollAlerts(user, { waitSeconds: 25 });
  await vi.waitUntil(() => hasRead, WAIT_OPTIONS);
  context.database.off('query-response', recordRead);
  return { page };
}

/** Starts another instance on the same database and returns `user` as a client of it. */
async function startSecondInstance(user) {
  const context = createTestContext({ DATABASE_URL: server.context.config.databaseUrl, PORT: '0' });
  const { port, stop } = await startServer(context);
  const api = createApiClient(`http://127.0.0.1:${port}`, user.token);
  return { context, stop, user: { ...user, api } };
}

async function sendOffer(user) {
  const company = await createCompany();
  await createMembership(company, user);
  const opportunity = await createUrgentOpportunity(company);
  const { body } = await company.owner.api
    .post(`/opportunities/${opportunity.id}/offers`, { userIds: [user.id], windowMinutes: 30 })
    .expect(201);
  return body.items[0];
}

describe('GET /notifications/live', () => {
  it('carries the same offer record as GET /offers/:id', async () => {
    const user = await createPollingUser();
    const offer = await sendOffer(user);

    const [alert] = (await pollAlerts(user)).items;

    expect(alert.offer).toEqual((await user.api.get(`/offers/${offer.id}`)).body);
  });

  it('omits the announcement of an offer that has expired', async () => {
    const user = await createPollingUser();
    await sendOffer(user);

    advanceClock({ minutes: 31 });

    expect((await pollAlerts(user)).items).toEqual([]);
  });

  it('returns an alert that was created between two polls', async () => {
    const user = await createPollingUser();

    await createNotification(server.context, user);

    expect((await pollAlerts(user)).items).toMatchObject([{ event: 'gearIssued' }]);
  });

  it('does not repeat an alert after its nextCursor', async () => {
    const user = await createPollingUser();
    await createNotification(server.context, user);
    const { nextCursor } = await pollAlerts(user);

    expect((await pollAlerts(user, { cursor: nextCursor })).items).toEqual([]);
  });

  it('returns an alert whose transaction commits after a later one was polled', async () => {
    const user = await createPollingUser();
    const transaction = await server.context.database.transaction();
    await createNotification({ ...server.context, database: transaction }, user, {
      companyName: 'Slow',
    });
    await createNotification(server.context, user, { companyName: 'Fast' });
    const { nextCursor } = await pollAlerts(user);

    await transaction.commit();

    const { items } = await pollAlerts(user, { cursor: nextCursor });
    expect(items).toMatchObject([{ title: 'Slow issued you gear' }]);
  });

  it("omits another user's alerts", async () => {
    const user = await createPollingUser();

    await createNotification(server.context, await createUser());

    expect((await pollAlerts(user)).items).toEqual([]);
  });

  it('omits a muted type', async () => {
    const user = await createPollingUser({ mutedNotificationTypes: ['gear'] });

    await createNotification(server.context, user);

    expect((await pollAlerts(user)).items).toEqual([]);
  });

  it('omits a notification that was read', async () => {
    const user = await createPollingUser();
    await createNotification(server.context, user);

    await user.api.post('/notifications/read').expect(200);

    expect((await pollAlerts(user)).items).toEqual([]);
  });

  it('omits a notification older than MAX_ALERT_AGE_HOURS', async () => {
    const user = await createPollingUser();
    await createNotification(server.context, user);

    advanceClock({ hours: MAX_ALERT_AGE_HOURS + 1 });

    expect((await pollAlerts(user)).items).toEqual([]);
  });

  it.each(['abc', '9:3:', '0:0:'])('names the cursor field when it is %s', async (cursor) => {
    const user = await createUser();

    const { body } = await user.api.get(`/notifications/live?cursor=${cursor}`).expect(400);

    expect(body.error.fields).toHaveProperty('cursor');
  });
});

describe('a waiting request', WAKE_TEST_OPTIONS, () => {
  it('returns no alerts after waitSeconds', async () => {
    const user = await createPollingUser();

    expect((await pollAlerts(user, { waitSeconds: 1 })).items).toEqual([]);
  });

  it('is woken by a notification from another instance', async ({ onTestFinished }) => {
    const instance = await startSecondInstance(await createPollingUser());
    onTestFinished(instance.stop);
    const { page } = await startLongPoll(instance.user, instance.context);

    await createNotification(server.context, instance.user);

    expect((await page).items).toHaveLength(1);
  });

  it('receives only its own alert when one commit wakes several', async () => {
    const users = [await createPollingUser(), await createPollingUser()];
    const polls = [await startLongPoll(users[0]), await startLongPoll(users[1])];

    await runTransaction(server.context, async (context) => {
      for (const user of users) await createNotification(context, user);
    });

    const pages = await Promise.all(polls.map(({ page }) => page));
    expect(pages).toMatchObject(users.map(({ id }) => ({ items: [{ userId: id }] })));
  });

  it('holds no pool connection', async () => {
    const user = await createPollingUser();
    const { page } = await startLongPoll(user);

    const usedConnectionCount = server.context.database.client.pool.numUsed();
    await createNotification(server.context, user);
    await page;

    expect(usedConnectionCount).toBe(0);
  });

  it('receives nothing once its session is revoked', async () => {
    const user = await createPollingUser();
    const { page } = await startLongPoll(user);

    await user.api.post('/auth/logout').expect(204);
    await createNotification(server.context, user);

    expect((await page).items).toEqual([]);
  });

  it('receives an alert that was created while the listener was disconnected', async () => {
    const user = await createPollingUser();
    const { page } = await startLongPoll(user);

    await server.context.database.raw(`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and application_name = 'handline-live-delivery'`);
    await createNotification(server.context, user);

    expect((await page).items).toHaveLength(1);
  });

  it('is answered when the server stops', async () => {
    const instance = await startSecondInstance(await createPollingUser());
    const { page } = await startLongPoll(instance.user, instance.context);

    await instance.stop();

    expect((await page).items).toEqual([]);
  });
});
