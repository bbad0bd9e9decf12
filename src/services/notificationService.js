import { apiClient, REQUEST_TIMEOUT_MS } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Notification']} Notification */
/** @typedef {import('./apiTypes').components['schemas']['Alert']} Alert */

/** @returns {Promise<{ items: Notification[], nextCursor: string | null }>} */
export function listNotifications(cursor) {
  return apiClient.get('/notifications', { params: { cursor } });
}

/** @returns {Promise<{ unreadCount: number }>} */
export function countUnreadNotifications() {
  return apiClient.get('/notifications/unread-count');
}

/** @returns {Promise<{ unreadCount: number }>} */
export function markNotificationRead(notificationId) {
  return apiClient.post(`/notifications/${notificationId}/read`);
}

/** @returns {Promise<{ unreadCount: number }>} */
export function markAllNotificationsRead() {
  return apiClient.post('/notifications/read');
}

export function sendTestAlert() {
  return apiClient.post('/notifications/test');
}

/** @param {{ token: string, platform: string, alertsEnabled: boolean }} registration */
export function savePushToken(registration) {
  return apiClient.put('/push-token', registration);
}

/** @returns {Promise<{ items: Alert[], nextCursor: string }>} */
export function pollAlerts({ cursor, waitSeconds, signal }) {
  return apiClient.get('/notifications/live', {
    params: { cursor, waitSeconds },
    timeout: waitSeconds * 1000 + REQUEST_TIMEOUT_MS,
    isUnconditional: true,
    signal,
  });
}
