import { subDays } from 'date-fns';

// Longer than any period in which a deduplicationKey can recur.
export const NOTIFICATION_RETENTION_DAYS = 180;

export async function deleteOldNotifications({ database, clock }) {
  const cutoff = subDays(clock.now(), NOTIFICATION_RETENTION_DAYS);
  await database('notifications').where('createdAt', '<', cutoff).delete();
}
