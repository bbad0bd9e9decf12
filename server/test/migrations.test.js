import knex from 'knex';
import { expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createTestEnvironment } from './support/testEnvironment.js';

it('applies every migration again after rolling all of them back', async () => {
  const environment = await createTestEnvironment();
  onTestFinished(environment.destroy);
  const databaseUrl = environment.variables.DATABASE_URL;
  const database = knex({ client: 'pg', connection: databaseUrl });
  const [, rolledBackNames] = await database.migrate.rollback(undefined, true);
  await database.destroy();

  expect(await migrateDatabase(databaseUrl)).toEqual(rolledBackNames.reverse());
});
