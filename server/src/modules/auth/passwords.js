import { hash, verify } from '@node-rs/argon2';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { consumeRateLimit, resetRateLimit } from '../../http/rateLimits.js';

const FAILED_CHANGE_LIMIT = { name: 'failedPasswordChanges', points: 10, durationSeconds: 15 * 60 };

/** Stores `passwordHash` and revokes the reset code and every session but `keptSessionId`. */
export function replacePassword(context, { userId, passwordHash, keptSessionId = null }) {
  return runTransaction(context, async ({ database }) => {
    await database('passwordResets').where({ userId }).delete();
    await database('users').where({ id: userId }).update({ passwordHash });
    await database('sessions').where({ userId }).whereNot({ id: keptSessionId }).delete();
  });
}

export async function changePassword(context, user, { currentPassword, newPassword }) {
  await consumeRateLimit(context, FAILED_CHANGE_LIMIT, user.id);

  const stored = await context.database('users').where({ id: user.id }).first('passwordHash');
  if (!(await verify(stored.passwordHash, currentPassword))) {
    throw new ApiError(403, 'wrong_password', 'currentPassword does not match the account', {
      fields: { currentPassword: 'does not match the account' },
    });
  }
  await resetRateLimit(context, FAILED_CHANGE_LIMIT, user.id);
  await replacePassword(context, {
    userId: user.id,
    passwordHash: await hash(newPassword),
    keptSessionId: user.sessionId,
  });
}
