import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../server/dev/demoAccounts.js';
import { seedDatabase } from '../../server/dev/seed/index.js';
import { jobs } from '../../server/src/jobs/jobs.js';
import { startServer } from '../../server/src/startServer.js';
import { createApiClient } from '../../server/test/support/apiClient.js';
import { createFactories } from '../../server/test/support/factories.js';
import {
  createTestContext,
  createTestEnvironment,
} from '../../server/test/support/testEnvironment.js';

/** Starts the real server and job runner on a new database, with an adjustable clock. */
export async function startTestServer() {
  const environment = await createTestEnvironment();
  const context = createTestContext({ ...environment.variables, CORS_ORIGIN: '*' });
  const { port, stop } = await startServer(context);
  const url = `http://127.0.0.1:${port}`;

  async function signInDemoAccount({ email }) {
    const { body } = await createApiClient(url)
      .post('/auth/login', { email, password: DEMO_PASSWORD })
      .expect(200);
    return { ...body.user, token: body.token, api: createApiClient(url, body.token) };
  }

  /** Loads the demo season and returns its signed-in accounts by their DEMO_ACCOUNTS key. */
  async function seed() {
    await seedDatabase(context);
    const users = {};
    for (const [key, account] of Object.entries(DEMO_ACCOUNTS))
      users[key] = await signInDemoAccount(account);
    return users;
  }

  return {
    url,
    context,
    seed,
    ...createFactories({ context, url }),
    advanceClock: (duration) => context.clock.advance(duration),
    runJob: (jobName, payload) => jobs[jobName].run(context, payload),
    stop: async () => {
      await stop();
      await environment.destroy();
    },
  };
}
