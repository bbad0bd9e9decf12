import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';

export const URGENT_CHANNEL_ID = 'offers';
export const DEFAULT_CHANNEL_ID = 'updates';

const URGENT_VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];

/** Creates Android's channels, or renames them to the current language. */
export async function createNotificationChannels() {
  if (Platform.OS !== 'android') return;

  await setNotificationChannelAsync(URGENT_CHANNEL_ID, {
    name: i18n.t('notifications:channels.urgent'),
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: URGENT_VIBRATION_PATTERN_MS,
  });
  await setNotificationChannelAsync(DEFAULT_CHANNEL_ID, {
    name: i18n.t('notifications:channels.default'),
    importance: AndroidImportance.DEFAULT,
  });
}
