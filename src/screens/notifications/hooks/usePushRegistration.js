import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAccount } from '../../../queries/accountQueries';
import { savePushToken } from '../../../services/notificationService';
import { selectIsOffline, useConnectionStore } from '../../../store/connectionStore';
import { useAlertPermission } from './useAlertPermission';

/** Sends the push token and the permission each time the app opens or the permission changes. */
export function usePushRegistration() {
  const { pushGateway } = usePlatform();
  const { id: userId } = useAccount();
  const alertsEnabled = useAlertPermission().permission?.isGranted;
  const isOffline = useConnectionStore(selectIsOffline);
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (alertsEnabled === undefined || isOffline || !isInForeground) return;
    pushGateway
      .register(userId)
      .then((token) => savePushToken({ token, platform: Platform.OS, alertsEnabled }))
      // The inbox works without a token, and the next foregrounding or reconnect tries again.
      .catch(() => {});
  }, [alertsEnabled, isInForeground, isOffline, pushGateway, userId]);
}
