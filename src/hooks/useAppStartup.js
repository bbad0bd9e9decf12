import { useEffect, useState } from 'react';
import { apiClient } from '../services/apiClient';
import { restoreSession, watchSession } from '../services/watchSession';
import { setPendingLink } from '../store/linkStore';
import { usePreferenceStore } from '../store/preferenceStore';

/** Loads the stored session and preferences, and returns true once they are loaded. */
export function useAppStartup(platform) {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    apiClient.defaults.baseURL = platform.apiUrl;
    // An unreadable keychain leads to Sign in rather than to a splash screen that never ends.
    Promise.allSettled([restoreSession(platform), usePreferenceStore.persist.rehydrate()]).then(
      () => setIsStarted(true),
    );
    return platform.links.subscribe(setPendingLink);
  }, [platform]);

  useEffect(() => (isStarted ? watchSession(platform) : undefined), [isStarted, platform]);

  return isStarted;
}
