import { ApiError } from '../http/ApiError.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { findSessionUser } from '../modules/auth/sessions.js';

const WRITE_LIMIT = { name: 'writes', points: 600, durationSeconds: 60 };

/** Sets `request.user` to `{ id, sessionId }` and applies the per-user write limit. */
export function authenticateRequest(context) {
  return async (request, response, next) => {
    const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.user = token && (await findSessionUser(context, token));
    if (!request.user) {
      throw new ApiError(401, 'unauthenticated', 'bearer token is missing, expired or revoked');
    }
    if (request.method !== 'GET') await consumeRateLimit(context, WRITE_LIMIT, request.user.id);
    next();
  };
}
