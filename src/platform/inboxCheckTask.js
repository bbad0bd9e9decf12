import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { fetchNewAlerts } from '../services/alertPolling';
import { apiClient } from '../services/apiClient';
import { restoreSession } from '../services/watchSession';
import { useSessionStore } from '../store/sessionStore';

const TASK_NAME = 'inboxCheck';
// The shortest interval that Android allows. Both systems may wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

const isSignedIn = () => useSessionStore.getState().session !== null;

/**
 * Call this while the entry module loads: the system can start the task without rendering the app,
 * so the task also configures the API client and loads the session itself.
 */
export function defineInboxCheck({ apiUrl, secureStore }, onAlerts) {
  defineTask(TASK_NAME, async () => {
    try {
      apiClient.defaults.baseURL = apiUrl;
      if (!isSignedIn()) await restoreSession({ secureStore });
      if (isSignedIn()) await onAlerts(await fetchNewAlerts());
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

export function scheduleInboxCheck() {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

export function cancelInboxCheck() {
  return unregisterTaskAsync(TASK_NAME);
}
