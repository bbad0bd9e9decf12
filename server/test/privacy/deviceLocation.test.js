import { describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/adapters/logger.js';
import { findTablesContaining } from '../accounts/findTablesContaining.js';
import { setUpServer } from '../support/setUpServer.js';

const LATITUDE = '43.123456';
const LONGITUDE = '-120.654321';

const logLines = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const { server, createUser } = setUpServer({ logger });

async function listNearbyOpportunities() {
  const user = await createUser();
  await user.api.get(`/opportunities?lat=${LATITUDE}&lng=${LONGITUDE}`).expect(200);
  return user;
}

describe('device location', () => {
  it('is not stored', async () => {
    await listNearbyOpportunities();

    expect(await findTablesContaining(server.context, [LATITUDE, LONGITUDE])).toEqual([]);
  });

  it('is not logged', async () => {
    const user = await listNearbyOpportunities();

    await vi.waitFor(() => expect(logLines.join('')).toContain(user.id));

    expect(logLines.join('')).not.toContain(LATITUDE);
  });
});
