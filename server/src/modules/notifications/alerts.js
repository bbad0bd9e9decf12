import { subHours } from 'date-fns';
import { renderNotification } from './renderNotification.js';

// The longest offer window. An older notification is left to the inbox.
export const MAX_ALERT_AGE_HOURS = 12;

/** Selects the notifications that still deserve an alert: unread, recent and not muted. */
export function selectAlertRows({ database, clock }) {
  return database('notifications')
    .join('users', 'users.id', 'notifications.userId')
    .where('notifications.read', false)
    .where('notifications.createdAt', '>', subHours(clock.now(), MAX_ALERT_AGE_HOURS))
    .whereRaw('notifications.type <> all(users.muted_notification_types)')
    .select('notifications.*', 'users.language');
}

/** Converts rows of selectAlertRows to Alerts. */
export async function buildAlerts(context, rows) {
  return rows.map(renderNotification);
}
