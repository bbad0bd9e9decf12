import { nanoid } from 'nanoid/non-secure';
import { deleteAlertCursor, startAlertPolling } from '../services/alertPolling';
import { useSessionStore } from '../store/sessionStore';
import {
  dismissAlerts,
  displayAlerts,
  enableForegroundAlerts,
  subscribeToAlertTaps,
} from './alertDisplay';
import { cancelInboxCheck, defineInboxCheck, scheduleInboxCheck } from './inboxCheckTask';
import { createNotificationChannels } from './notificationChannels';

const INSTALLATION_ID_KEY = 'installationId';

/**
 * @typedef {import('../services/notificationService').Alert} Alert
 * @typedef {object} PushGateway See docs/push.md. `onMessage` and `onOpen` return the unsubscriber.
 * @property {(userId: string) => Promise<string>} register Resolves to the push token.
 * @property {(handler: (alert: Alert) => void) => () => void} onMessage An alert arrived.
 * @property {(handler: (alert: Alert) => void) => () => void} onOpen The user tapped an alert.
 */

async function getInstallationId(secureStore) {
  const storedId = await secureStore.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;

  const installationId = nanoid();
  await secureStore.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

function clearAlertsOnSignOut({ session }, { session: previousSession }) {
  if (session || !previousSession) return;
  Promise.allSettled([
    dismissAlerts(),
    cancelInboxCheck(),
    deleteAlertCursor(previousSession.userId),
  ]);
}

/**
 * The gateway that needs no push service: a long poll while the app is open, and a periodic check
 * while it is not.
 * @returns {PushGateway}
 */
export function createPushGateway({ apiUrl, secureStore }) {
  enableForegroundAlerts();
  defineInboxCheck({ apiUrl, secureStore }, displayAlerts);
  useSessionStore.subscribe(clearAlertsOnSignOut);

  return {
    async register(userId) {
      await createNotificationChannels();
      await scheduleInboxCheck();
      return `${userId}.${await getInstallationId(secureStore)}`;
    },

    onMessage: (handler) =>
      startAlertPolling((alerts) => {
        alerts.forEach((alert) => handler(alert));
        return displayAlerts(alerts);
      }),

    onOpen: subscribeToAlertTaps,
  };
}
