import { hash, verify } from '@node-rs/argon2';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { consumeRateLimit, resetRateLimit } from '../../http/rateLimits.js';
import { getAccount } from '../accounts/service.js';
import { notifyWaitingInvites } from '../memberships/notify.js';
import { createSession } from './sessions.js';

const FAILED_SIGN_IN_LIMIT = { name: 'failedSignIns', points: 10, durationSeconds: 15 * 60 };
const SIGN_UP_LIMIT = { name: 'signUps', points: 500, durationSeconds: 10 * 60 };

export async function startSession(context, userId) {
  return { token: await createSession(context, userId), user: await getAccount(context, userId) };
}

export async function signUp(outerContext, { email, password, language }, ipAddress) {
  await consumeRateLimit(outerContext, SIGN_UP_LIMIT, ipAddress);
  const passwordHash = await hash(password);

  return runTransaction(outerContext, async (context) => {
    const [user] = await context
      .database('users')
      .insert({ email, passwordHash, language, createdAt: context.clock.now() })
      .onConflict('email')
      .ignore()
      .returning(['id', 'email']);
    if (!user) {
      throw new ApiError(409, 'email_taken', 'email already has an account', {
        fields: { email: 'already has an account' },
      });
    }
    await notifyWaitingInvites(context, user);
    return startSession(context, user.id);
  });
}

export async function signIn(context, { email, password }, ipAddress) {
  // Counted before the check and reset on success, so parallel attempts cannot exceed the limit.
  const rateLimitKey = `${email} ${ipAddress}`;
  await consumeRateLimit(context, FAILED_SIGN_IN_LIMIT, rateLimitKey);

  const user = await context.database('users').where({ email }).first('id', 'passwordHash');
  if (!user || !(await verify(user.passwordHash, password))) {
    throw new ApiError(401, 'invalid_credentials', 'email and password do not match an account');
  }
  await resetRateLimit(context, FAILED_SIGN_IN_LIMIT, rateLimitKey);
  return startSession(context, user.id);
}
