import { chunk, map } from 'lodash-es';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { notificationEvents } from './events.js';

// Keeps one insert below PostgreSQL's limit of 65,535 bound values.
const BATCH_SIZE = 2_000;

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

async function insertNotifications(context, notifications) {
  const { database, clock, liveDelivery } = context;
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
    .returning(['id', 'userId']);
  if (insertedRows.length === 0) return;

  await liveDelivery.publish(database, map(insertedRows, 'userId'));
  await enqueueJob(context, 'deliverNotifications', { notificationIds: map(insertedRows, 'id') });
}

/**
 * Writes inbox rows in the caller's transaction. They are delivered when it commits.
 * @param {NewNotification[]} notifications
 */
export async function createNotifications(context, notifications) {
  for (const batch of chunk(notifications, BATCH_SIZE)) await insertNotifications(context, batch);
}

/** Notifies every admin of `companyId`. */
export async function notifyCompanyAdmins(context, companyId, notification) {
  const adminIds = await context.database('companyAdmins').where({ companyId }).pluck('user_id');
  await createNotifications(
    context,
    adminIds.map((userId) => ({ ...notification, userId, companyId })),
  );
}
