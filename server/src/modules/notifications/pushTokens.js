import { runTransaction } from '../../database/runTransaction.js';

/**
 * Records that the app was opened and stores the session's token. A token names one phone, so it
 * moves to the account that registered it last. A null token removes the session's token.
 */
export function savePushToken(context, user, { token, platform, alertsEnabled }) {
  return runTransaction(context, async ({ database, clock }) => {
    // This update locks the user's row, so concurrent calls of one session run one at a time.
    await database('users')
      .where({ id: user.id })
      .update({ alertsEnabled: alertsEnabled && token !== null, lastOpenedAt: clock.now() });

    await database('pushTokens').where({ sessionId: user.sessionId }).delete();
    if (token === null) return;
    await database('pushTokens')
      .insert({ token, platform, userId: user.id, sessionId: user.sessionId })
      .onConflict('token')
      .merge();
  });
}
