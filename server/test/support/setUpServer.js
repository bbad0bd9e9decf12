import { once } from 'node:events';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createApp } from '../../src/app.js';
import { runQueuedJobs } from '../../src/jobs/jobRunner.js';
import { jobs } from '../../src/jobs/jobs.js';
import { createApiClient } from './apiClient.js';
import { createFactories } from './factories.js';
import { createTestContext, createTestEnvironment } from './testEnvironment.js';

/**
 * Serves the API from a new database for the calling test file. Jobs run only when a test calls
 * `runQueuedJobs` or `runJob`. `overrides` replace dependencies of the context.
 */
export function setUpServer(overrides) {
  const server = {};
  let environment;
  let httpServer;

  beforeAll(async () => {
    environment = await createTestEnvironment();
    server.context = createTestContext(environment.variables, overrides);
    await server.context.liveDelivery.start();
    httpServer = createApp(server.context).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    server.url = `http://127.0.0.1:${httpServer.address().port}`;
    server.anonymousApi = createApiClient(server.url);
  });

  beforeEach(() => server.context.clock.reset());

  afterAll(async () => {
    await server.context.liveDelivery.stop();
    httpServer.close();
    await server.context.database.destroy();
    await environment.destroy();
  });

  return {
    server,
    ...createFactories(server),
    advanceClock: (duration) => server.context.clock.advance(duration),
    runQueuedJobs: () => runQueuedJobs(server.context),
    runJob: (jobName, payload) => jobs[jobName].run(server.context, payload),
    listNotificationEvents: (user) =>
      server.context
        .database('notifications')
        .where({ userId: user.id })
        .orderBy('createdAt')
        .pluck('event'),
  };
}
