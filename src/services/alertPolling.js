import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { useSessionStore } from '../store/sessionStore';
import { pollAlerts } from './notificationService';

const WAIT_SECONDS = 25;
export const RETRY_DELAY_MS = 3_000;

const getCursorKey = (userId) => `alertCursor.${userId}`;

export function deleteAlertCursor(userId) {
  return AsyncStorage.removeItem(getCursorKey(userId));
}

/**
 * Returns the signed-in user's alerts that this phone has not received yet. The long poll and the
 * background check share one stored cursor, so each alert is returned to only one of them.
 */
export async function fetchNewAlerts({ waitSeconds = 0, signal } = {}) {
  const cursorKey = getCursorKey(useSessionStore.getState().session.userId);
  const cursor = await AsyncStorage.getItem(cursorKey);
  const { items, nextCursor } = await pollAlerts({ cursor, waitSeconds, signal });
  if ((await AsyncStorage.getItem(cursorKey)) !== cursor) return [];

  await AsyncStorage.setItem(cursorKey, nextCursor);
  return items;
}

async function pollUntilAborted(onAlerts, signal) {
  while (!signal.aborted) {
    try {
      await onAlerts(await fetchNewAlerts({ waitSeconds: WAIT_SECONDS, signal }));
    } catch {
      // The API client has recorded the failure, and the stored cursor still marks the last alert.
      if (!signal.aborted) await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

/** Calls `onAlerts` with each batch of new alerts while the app is open. Returns `stop`. */
export function startAlertPolling(onAlerts) {
  let abortController = null;

  function pausePolling() {
    abortController?.abort();
    abortController = null;
  }

  function applyAppState(appState) {
    if (appState === 'background') {
      pausePolling();
    } else if (!abortController) {
      abortController = new AbortController();
      pollUntilAborted(onAlerts, abortController.signal);
    }
  }

  applyAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', applyAppState);
  return () => {
    subscription.remove();
    pausePolling();
  };
}
