import { expect, it } from 'vitest';
import { TEST_PASSWORD } from '../support/factories.js';
import { createDeployment } from './createDeployment.js';

it('logs no token, password, email address or position, even for a failed statement', async () => {
  const { context, createUser, startInstance } = await createDeployment();
  const user = await createUser();
  const instance = await startInstance({ LOG_LEVEL: 'debug' });
  const listNearby = () => instance.getApi(user).get('/opportunities?lat=44.98765&lng=-121.98765');
  await instance
    .getApi()
    .post('/auth/login', { email: user.email, password: TEST_PASSWORD })
    .expect(200);
  await instance
    .getApi()
    .post('/auth/login')
    .type('json')
    .send(`{"password":"${TEST_PASSWORD}"`)
    .expect(400);
  await listNearby().expect(200);
  await context.database.schema.renameTable('applications', 'renamedApplications');
  await listNearby().expect(500);

  await instance.stop();

  const log = instance.logLines.join('\n');
  expect(log).toContain('request failed');
  expect(
    [user.token, user.email, TEST_PASSWORD, '.98765'].filter((secret) => log.includes(secret)),
  ).toEqual([]);
});
