import { readConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';

const migrationNames = await migrateDatabase(readConfig(process.env).databaseUrl);
console.log(`Applied ${migrationNames.length} migrations.`);
