import { times } from 'lodash-es';
import { onTestFinished } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createFactories } from '../support/factories.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestContext, createTestEnvironment } from '../support/testEnvironment.js';

export const POLL_OPTIONS = { timeout: 40_000, interval: 100 };

/**
 * Creates a database for one test. `startInstance` runs the production entry on it in a child
 * process; the instance's `getApi(user)` is a client that is signed in as `user`.
 */
export async function createDeployment() {
  const environment = await createTestEnvironment();
  const context = createTestContext({ ...environment.variables, DATABASE_POOL_SIZE: '2' });
  const factories = createFactories({ context });
  const instances = [];

  onTestFinished(async () => {
    await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
    await context.database.destroy();
    await environment.destroy();
  });

  async function startInstance(variables) {
    const instance = await startServerProcess({
      ...environment.variables,
      DATABASE_POOL_SIZE: '5',
      ...variables,
    });
    instances.push(instance);
    return { ...instance, getApi: (user) => createApiClient(instance.url, user?.token) };
  }

  /** Creates an urgent opportunity and the `members` who are eligible for it. */
  async function createUrgentJob({ memberCount, ...overrides }) {
    const company = await factories.createCompany();
    const members = await Promise.all(times(memberCount, () => factories.createMember(company)));
    const opportunity = await factories.createUrgentOpportunity(company, overrides);
    return { owner: company.owner, members, opportunity };
  }

  return {
    ...factories,
    context,
    databaseUrl: environment.variables.DATABASE_URL,
    startInstance,
    createUrgentJob,
  };
}

/** Sends an offer to each of `members` and returns the offers in that order. */
export async function sendOffers(instance, { owner, opportunity }, members) {
  const { body } = await instance
    .getApi(owner)
    .post(`/opportunities/${opportunity.id}/offers`, { userIds: members.map(({ id }) => id) })
    .expect(201);
  return body.items;
}

/** Starts a live poll. `alerts` resolves to the events that it delivers first. */
export async function startAlertPoll(instance, user) {
  const api = instance.getApi(user);
  let page = (await api.get('/notifications/live').expect(200)).body;

  async function waitForAlerts() {
    while (page.items.length === 0) {
      page = (
        await api
          .get('/notifications/live')
          .query({ cursor: page.nextCursor, waitSeconds: 25 })
          .expect(200)
      ).body;
    }
    return page.items.map(({ event }) => event);
  }
  return { alerts: waitForAlerts() };
}
