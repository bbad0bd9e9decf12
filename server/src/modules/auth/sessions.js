import { createHash, randomBytes } from 'node:crypto';
import { addDays } from 'date-fns';

// Longer than a fire season, so that a sign-in from preseason lasts through the last callout.
export const SESSION_LIFETIME_DAYS = 365;

function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

/** Returns a new bearer token. Only its hash is stored. */
export async function createSession({ database, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  await database('sessions').insert({
    tokenHash: hashToken(token),
    userId,
    expiresAt: addDays(clock.now(), SESSION_LIFETIME_DAYS),
  });
  return token;
}

export async function findSessionUser({ database, clock }, token) {
  // Every request runs this, so it skips the query builder.
  const { rows } = await database.raw(
    'select user_id as id, id as session_id from sessions where token_hash = ? and expires_at > ?',
    [hashToken(token), clock.now()],
  );
  return rows[0];
}

export async function revokeSession({ database }, sessionId) {
  await database('sessions').where({ id: sessionId }).delete();
}
