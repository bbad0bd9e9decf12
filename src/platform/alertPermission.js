import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { createNotificationChannels } from './notificationChannels';

const convertResponse = ({ granted, canAskAgain }) => ({ isGranted: granted, canAskAgain });

/** The system's permission to show alerts. Both methods resolve to `{ isGranted, canAskAgain }`. */
export const alertPermission = {
  get: async () => convertResponse(await getPermissionsAsync()),

  async request() {
    // Android 13 and later shows the prompt only to an app that has a channel.
    await createNotificationChannels();
    return convertResponse(await requestPermissionsAsync());
  },
};
