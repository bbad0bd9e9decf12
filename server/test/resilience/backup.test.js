import { execFileSync } from 'node:child_process';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databaseAdmin.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/demoAccounts.js';
import { seedDatabase } from '../../dev/seed/index.js';
import { createDeployment } from './createDeployment.js';

const MAX_DUMP_BYTES = 100 * 1024 * 1024;

it('returns the same reads from a database restored from pg_dump', async () => {
  const { context, databaseUrl, startInstance } = await createDeployment();
  await seedDatabase(context);
  const original = await startInstance();
  const { body: session } = await original
    .getApi()
    .post('/auth/login', { email: DEMO_ACCOUNTS.owner.email, password: DEMO_PASSWORD });
  const companyPath = `/companies/${session.user.companies[0].id}`;
  const paths = [
    '/me',
    '/posts',
    '/notifications',
    '/users?search=reyes',
    '/opportunities?lat=44&lng=-121&sort=nearest&search=crew',
    ...['', '/roster', '/crews', '/gear', '/incidents', '/opportunities'].map(
      (path) => companyPath + path,
    ),
  ];
  const readAll = (instance) =>
    Promise.all(
      paths.map(async (path) => (await instance.getApi(session).get(path).expect(200)).body),
    );

  const restoredUrl = new URL(databaseUrl);
  restoredUrl.pathname += '_restored';
  await createDatabaseIfMissing(restoredUrl.href);
  onTestFinished(() => dropDatabase(restoredUrl.href));
  const dump = execFileSync('pg_dump', ['--format=custom', databaseUrl], {
    maxBuffer: MAX_DUMP_BYTES,
  });
  const expectedReads = await readAll(original);
  execFileSync('pg_restore', ['--exit-on-error', '--dbname', restoredUrl.href], { input: dump });

  expect(await readAll(await startInstance({ DATABASE_URL: restoredUrl.href }))).toEqual(
    expectedReads,
  );
});
