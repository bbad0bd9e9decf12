import { enqueueJob } from '../../jobs/enqueueJob.js';
import { notificationEvents } from './events.js';

/**
 * @typedef {object} NewNotification
 * @property {string} userId
 * @property {string} event A key of notificationEvents.
 * @property {string} targetId
 * @property {object} [params] Values for the event's templates.
 * @property {string} [companyId] For an admin: the company in whose context the target opens.
 * @property {string} [actorId] The other user whom `params` name.
 * @property {string} [deduplicationKey] A user receives at most one notification per key.
 */

/**
 * Writes inbox rows in the caller's transaction and queues their delivery.
 * @param {NewNotification[]} notifications
 */
export async function createNotifications(context, notifications) {
  if (notifications.length === 0) return;

  const { database, clock } = context;
  const createdAt = clock.now();
  const rows = notifications.map((notification) => ({
    ...notification,
    type: notificationEvents[notification.event].type,
    createdAt,
  }));
  const insertedRows = await database('notifications')
    .insert(rows)
    .onConflict()
    .ignore()
    .returning('id');

  if (insertedRows.length === 0) return;
  const notificationIds = insertedRows.map((row) => row.id);
  await enqueueJob(context, 'deliverNotifications', { notificationIds });
}

/** Notifies every admin of `companyId`. */
export async function notifyCompanyAdmins(context, companyId, notification) {
  const adminIds = await context.database('companyAdmins').where({ companyId }).pluck('userId');
  await createNotifications(
    context,
    adminIds.map((userId) => ({ ...notification, userId, companyId })),
  );
}
