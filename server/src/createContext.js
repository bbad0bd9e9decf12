import { createFileStorage } from './adapters/fileStorage.js';
import { createLiveDelivery } from './adapters/liveDelivery.js';
import { createLogger } from './adapters/logger.js';
import { createMailSender } from './adapters/mailSender.js';
import { createPushSender } from './adapters/pushSender.js';
import { createDatabase } from './database/createDatabase.js';

/**
 * Builds the production dependencies. The development entry and the tests pass `overrides`.
 * @returns {import('./app.js').Context}
 */
export function createContext(config, overrides = {}) {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  const database = createDatabase(config.databaseUrl, { poolSize: config.databasePoolSize });
  return {
    config,
    logger,
    database,
    clock: { now: () => new Date() },
    fileStorage: createFileStorage(config),
    liveDelivery: createLiveDelivery({ config, database, logger }),
    pushSender: createPushSender(),
    mailSender: createMailSender(config),
    ...overrides,
  };
}
