import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { DEFAULT_CHANNEL_ID, URGENT_CHANNEL_ID } from './notificationChannels';

const URGENT_TYPES = ['offer', 'assignment'];
// After hours without signal a batch can be long; the inbox holds the older ones.
export const MAX_ROUTINE_ALERT_COUNT = 3;

const isUrgent = (alert) => URGENT_TYPES.includes(alert.type);

/** Without this handler the system discards an alert while the app is in the foreground. */
export function enableForegroundAlerts() {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

function displayAlert(alert) {
  return scheduleNotificationAsync({
    identifier: alert.id,
    content: {
      title: alert.title,
      body: alert.body,
      sound: true,
      interruptionLevel: isUrgent(alert) ? 'timeSensitive' : 'active',
      // iOS stores `data` as a property list, which cannot hold the record's null values.
      data: { alertJson: JSON.stringify(alert) },
    },
    trigger: { channelId: isUrgent(alert) ? URGENT_CHANNEL_ID : DEFAULT_CHANNEL_ID },
  });
}

/** Shows the newest routine alerts and then every urgent one, which puts those on top. */
export async function displayAlerts(alerts) {
  const routineAlerts = alerts.filter((alert) => !isUrgent(alert)).slice(-MAX_ROUTINE_ALERT_COUNT);
  for (const alert of [...routineAlerts, ...alerts.filter(isUrgent)]) await displayAlert(alert);
}

export async function dismissAlerts() {
  clearLastNotificationResponse();
  await dismissAllNotificationsAsync();
}

/** Calls `listener(alert)` for the tap that launched the app and for each later one. */
export function subscribeToAlertTaps(listener) {
  let lastAlertId;

  function handleResponse({ notification: { request } }) {
    clearLastNotificationResponse();
    // The launching tap can arrive both as the last response and as an event.
    if (request.identifier === lastAlertId) return;
    lastAlertId = request.identifier;
    listener(JSON.parse(request.content.data.alertJson));
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
