import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const environmentFile = new URL('../../.env', import.meta.url);
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

export const developmentDatabaseUrl =
  process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/handline_dev`;
