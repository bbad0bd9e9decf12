import { fileURLToPath } from 'node:url';
import { readConfig } from '../src/config.js';
import { createContext } from '../src/createContext.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { startServer } from '../src/startServer.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { developmentDatabaseUrl } from './developmentDatabaseUrl.js';
import { seedDatabase } from './seed/index.js';
import { createStubMailSender } from './stubMailSender.js';
import { createStubPushSender } from './stubPushSender.js';

const config = readConfig({
  HOST: '0.0.0.0',
  CORS_ORIGIN: '*',
  LOG_LEVEL: 'warn',
  FILE_STORAGE_DIRECTORY: fileURLToPath(new URL('../storage', import.meta.url)),
  ...process.env,
  DATABASE_URL: developmentDatabaseUrl,
});

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
}

try {
  await createDatabaseIfMissing(config.databaseUrl);
} catch (error) {
  console.error(
    `Cannot use PostgreSQL at ${new URL(config.databaseUrl).host} (${error.message || error.code}). ` +
      'Start it, or set DATABASE_URL in .env as shown in .env.example.',
  );
  process.exit(1);
}
await migrateDatabase(config.databaseUrl);

const context = createContext(config, {
  pushSender: createStubPushSender(),
  mailSender: createStubMailSender(printMail),
});
if (!(await context.database('users').first('id'))) await seedDatabase(context);

const server = await startServer(context);
process.once('SIGTERM', server.stop);
process.once('SIGINT', server.stop);
process.send?.({ port: server.port });
process.disconnect?.();
