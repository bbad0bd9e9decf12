import { difference } from 'lodash-es';
import { buildAlerts, selectAlertRows } from './alerts.js';

export const PUSH_TIMEOUT_MS = 10_000;

function sendPush(pushSender, push) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`pushSender.send exceeded ${PUSH_TIMEOUT_MS} ms`)),
      PUSH_TIMEOUT_MS,
    );
    pushSender.send(push).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/** Pushes notifications to their users' phones. A retry repeats only those that failed. */
export async function deliverNotifications(context, { notificationIds }) {
  const { database, clock, pushSender } = context;
  if (!pushSender) return;

  const rows = await selectAlertRows(context)
    .join('pushTokens', 'pushTokens.userId', 'notifications.userId')
    .join('sessions', 'sessions.id', 'pushTokens.sessionId')
    .where('sessions.expiresAt', '>', clock.now())
    .whereIn('notifications.id', notificationIds)
    .whereNull('notifications.pushedAt')
    .select('pushTokens.token', 'pushTokens.platform');
  if (rows.length === 0) return;

  const alerts = await buildAlerts(context, rows);
  const results = await Promise.allSettled(
    rows.map(({ token, platform }, index) =>
      sendPush(pushSender, { token, platform, message: alerts[index] }),
    ),
  );

  const rowIds = rows.map(({ id }) => id);
  const failedIds = rowIds.filter((id, index) => results[index].status === 'rejected');
  await database('notifications')
    .whereIn('id', difference(rowIds, failedIds))
    .update({ pushedAt: clock.now() });

  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}
