import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './ApiError.js';

/** @typedef {{ name: string, points: number, durationSeconds: number }} RateLimit */

function createLimiter(database, rateLimit) {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    // The deleteExpiredCredentials job removes expired rows.
    clearExpiredByTimeout: false,
    keyPrefix: rateLimit.name,
    points: rateLimit.points,
    duration: rateLimit.durationSeconds,
  });
}

// Keys hold email and IP addresses, so only their hashes are stored.
function hashKey(key) {
  return createHash('sha256').update(key).digest('base64url');
}

/**
 * Counts `points` against `key`, or throws a 429. Call it outside a transaction.
 * @param {RateLimit} rateLimit
 */
export async function consumeRateLimit({ database }, rateLimit, key, points = 1) {
  try {
    await createLimiter(database, rateLimit).consume(hashKey(key), points);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      429,
      'rate_limited',
      `${rateLimit.name} is limited to ${rateLimit.points} per ${rateLimit.durationSeconds} s`,
      { params: { count: Math.ceil(rejection.msBeforeNext / 60_000) } },
    );
  }
}

export async function resetRateLimit({ database }, rateLimit, key) {
  await createLimiter(database, rateLimit).delete(hashKey(key));
}
