import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { addMinutes } from 'date-fns';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { buildPasswordResetMail } from './passwordResetMail.js';
import { replacePassword } from './passwords.js';
import { RESET_CODE_LENGTH } from './schemas.js';
import { startSession } from './service.js';

export const RESET_CODE_LIFETIME_MINUTES = 15;
export const MAX_RESET_ATTEMPT_COUNT = 5;

const EMAIL_REQUEST_LIMIT = { name: 'resetsPerEmail', points: 5, durationSeconds: 60 * 60 };
const IP_REQUEST_LIMIT = { name: 'resetsPerIpAddress', points: 200, durationSeconds: 60 * 60 };

function createInvalidCodeError() {
  return new ApiError(400, 'invalid_reset_code', 'code is wrong, expired or already used', {
    fields: { code: 'is wrong, expired or already used' },
  });
}

/** Queues a mail with a reset code. The response does not depend on whether `email` exists. */
export async function requestPasswordReset(context, { email }, ipAddress) {
  if (!context.mailSender) {
    throw new ApiError(409, 'mail_unavailable', 'password reset requires SMTP_URL to be set');
  }
  await consumeRateLimit(context, IP_REQUEST_LIMIT, ipAddress);
  await consumeRateLimit(context, EMAIL_REQUEST_LIMIT, email);

  const user = await context.database('users').where({ email }).first('id');
  if (user) await enqueueJob(context, 'mailResetCode', { userId: user.id }, { maxAttempts: 5 });
}

/** Generates the code in the job, so that the queue never stores it. It replaces the last code. */
export async function mailResetCode({ database, clock, mailSender }, { userId }) {
  const user = await database('users').where({ id: userId }).first('email', 'language');
  if (!user) return;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  await database('passwordResets')
    .insert({
      userId,
      codeHash: await hash(code),
      attemptCount: 0,
      expiresAt: addMinutes(clock.now(), RESET_CODE_LIFETIME_MINUTES),
    })
    .onConflict('userId')
    .merge();
  await mailSender.send(buildPasswordResetMail(user, code, RESET_CODE_LIFETIME_MINUTES));
}

/** Counts an attempt before the code is checked, so parallel attempts cannot exceed the limit. */
async function consumeResetAttempt({ database, clock }, email) {
  const [reset] = await database('passwordResets')
    .whereIn('userId', database('users').where({ email }).select('id'))
    .where('expiresAt', '>', clock.now())
    .where('attemptCount', '<', MAX_RESET_ATTEMPT_COUNT)
    .increment('attemptCount')
    .returning(['userId', 'codeHash']);
  return reset;
}

/** Sets the password, revokes every session and returns a new one. */
export async function resetPassword(outerContext, { email, code, password }) {
  const reset = await consumeResetAttempt(outerContext, email);
  if (!reset || !(await verify(reset.codeHash, code))) throw createInvalidCodeError();
  const passwordHash = await hash(password);

  return runTransaction(outerContext, async (context) => {
    // Of two parallel requests with the right code, only one deletes the row.
    const deletedCount = await context.database('passwordResets').where(reset).delete();
    if (deletedCount === 0) throw createInvalidCodeError();

    await replacePassword(context, { userId: reset.userId, passwordHash });
    return startSession(context, reset.userId);
  });
}
