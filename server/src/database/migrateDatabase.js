import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import knex from 'knex';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the job queue's migrations and the pending ones of ours, whose names it returns. */
export async function migrateDatabase(databaseUrl) {
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  const database = knex({ client: 'pg', connection: databaseUrl });
  try {
    const [, migrationNames] = await database.migrate.latest({ directory: MIGRATIONS_DIRECTORY });
    return migrationNames;
  } finally {
    await database.destroy();
  }
}
