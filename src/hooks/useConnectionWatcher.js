import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getHealth } from '../services/healthService';
import { selectIsOffline, useConnectionStore } from '../store/connectionStore';
import { usePlatform } from './usePlatform';

const PROBE_INTERVAL_MS = 5_000;

/** Tracks the connection, and refreshes the visible screen on reconnect and on foregrounding. */
export function useConnectionWatcher() {
  const { network } = usePlatform();
  const queryClient = useQueryClient();
  const isServerReachable = useConnectionStore((state) => state.isServerReachable);

  useEffect(
    () =>
      network.subscribe((hasNetwork) => {
        if (hasNetwork === useConnectionStore.getState().hasNetwork) return;
        useConnectionStore.setState({ hasNetwork, isServerReachable: true });
      }),
    [network],
  );

  useEffect(
    () =>
      useConnectionStore.subscribe((state, previousState) => {
        if (selectIsOffline(previousState) && !selectIsOffline(state)) {
          queryClient.invalidateQueries(undefined, { cancelRefetch: false });
        }
      }),
    [queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isServerReachable) return undefined;
    // The API client records the outcome of the probe in the connection store.
    const interval = setInterval(() => getHealth().catch(() => {}), PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isServerReachable]);
}
