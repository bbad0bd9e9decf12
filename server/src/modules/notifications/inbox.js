import { fetchPage } from '../../database/fetchPage.js';
import { runTransaction } from '../../database/runTransaction.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { createNotifications } from './createNotifications.js';
import { renderNotification } from './renderNotification.js';

const TEST_ALERT_LIMIT = { name: 'testAlerts', points: 10, durationSeconds: 10 * 60 };

function selectNotifications(database, userId) {
  return database('notifications')
    .join('users', 'users.id', 'notifications.userId')
    .where('notifications.userId', userId)
    .select('notifications.*', 'users.language');
}

export async function listNotifications({ database }, userId, page) {
  const { items, nextCursor } = await fetchPage(selectNotifications(database, userId), page, {
    sortColumn: 'notifications.createdAt',
    idColumn: 'notifications.id',
    sortField: 'createdAt',
    direction: 'desc',
  });
  return { items: items.map(renderNotification), nextCursor };
}

export function countUnreadNotifications({ database }, userId) {
  return database('notifications').where({ userId, read: false }).count('* as unreadCount').first();
}

export async function markNotificationRead({ database }, userId, id) {
  const rowCount = await database('notifications').where({ id, userId }).update({ read: true });
  if (rowCount === 0) throw createNotFoundError('notification', id);
  return countUnreadNotifications({ database }, userId);
}

export async function markAllNotificationsRead({ database }, userId) {
  await database('notifications').where({ userId, read: false }).update({ read: true });
  return countUnreadNotifications({ database }, userId);
}

export async function sendTestAlert(outerContext, userId) {
  await consumeRateLimit(outerContext, TEST_ALERT_LIMIT, userId);
  await runTransaction(outerContext, (context) =>
    createNotifications(context, [{ userId, event: 'testAlert', targetId: userId }]),
  );
}
