import { subHours } from 'date-fns';
import { keyBy } from 'lodash-es';
import { listOfferDetails } from '../offers/offerDetails.js';
import { renderNotification } from './renderNotification.js';

// The longest offer window. An older notification is left to the inbox.
export const MAX_ALERT_AGE_HOURS = 12;

/**
 * Selects the notifications that still need an alert: unread, recent, not muted, and not the
 * announcement of an offer that can no longer be answered.
 */
export function selectAlertRows({ database, clock }) {
  const now = clock.now();
  return database('notifications')
    .join('users', 'users.id', 'notifications.userId')
    .whereRaw('not notifications.read')
    .where('notifications.createdAt', '>', subHours(now, MAX_ALERT_AGE_HOURS))
    .whereRaw('notifications.type <> all(users.muted_notification_types)')
    .whereRaw(
      `(notifications.event <> 'offerSent' or (
         select status = 'sent' and expires_at > ? from offers where id = notifications.target_id))`,
      [now],
    )
    .select('notifications.*', 'users.language');
}

/** Converts rows of selectAlertRows to Alerts. One that opens an offer carries its record. */
export async function buildAlerts(context, rows) {
  const notifications = rows.map(renderNotification);
  const offerIds = notifications
    .filter(({ targetType }) => targetType === 'offer')
    .map(({ targetId }) => targetId);
  const offers = offerIds.length > 0 ? await listOfferDetails(context, offerIds) : [];
  const offerById = keyBy(offers, 'id');

  return notifications.map((notification) => {
    const offer = offerById[notification.targetId];
    return { ...notification, offer: offer?.userId === notification.userId ? offer : null };
  });
}
