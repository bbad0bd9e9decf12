import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { milliseconds } from 'date-fns';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { developmentDatabaseUrl } from '../../dev/developmentDatabaseUrl.js';
import { createStubMailSender } from '../../dev/stubMailSender.js';
import { createStubPushSender } from '../../dev/stubPushSender.js';
import { readConfig } from '../../src/config.js';
import { createContext } from '../../src/createContext.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

/** A clock that runs in real time from an adjustable offset. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    /** @param {import('date-fns').Duration} duration */
    advance: (duration) => {
      offsetMs += milliseconds(duration);
    },
    set: (timestamp) => {
      offsetMs = new Date(timestamp) - Date.now();
    },
    reset: () => {
      offsetMs = 0;
    },
  };
}

/**
 * Creates a migrated database with a random name, beside the development one, and a storage
 * directory. `variables` configure a server for them and `destroy` removes both.
 */
export async function createTestEnvironment() {
  const databaseName = `handline_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(developmentDatabaseUrl, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'handline-test-'));

  return {
    variables: {
      DATABASE_URL: databaseUrl,
      FILE_STORAGE_DIRECTORY: storageDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    destroy: async () => {
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

export function createTestContext(variables, overrides) {
  return createContext(readConfig({ DATABASE_POOL_SIZE: '5', LOG_LEVEL: 'error', ...variables }), {
    clock: createTestClock(),
    pushSender: createStubPushSender(),
    mailSender: createStubMailSender(),
    ...overrides,
  });
}
