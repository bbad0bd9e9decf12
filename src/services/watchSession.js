import { Image } from 'expo-image';
import { deleteQueryCache } from '../queries/queryPersistence';
import { setPreferences } from '../store/preferenceStore';
import { useSessionStore } from '../store/sessionStore';
import { clearConditionalRequests } from './conditionalRequests';

const SESSION_KEY = 'session';

/** Loads the stored session into the session store. */
export async function restoreSession({ secureStore }) {
  useSessionStore.setState({ session: JSON.parse(await secureStore.getItem(SESSION_KEY)) });
}

function deleteSessionData({ secureStore, fileTransfer }, userId) {
  setPreferences({ activeCompanyId: null });
  clearConditionalRequests();
  return Promise.all([
    secureStore.deleteItem(SESSION_KEY),
    deleteQueryCache(userId),
    fileTransfer.clearCache(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

/** Stores a new session and deletes the data of an ended one. Returns the unsubscribe function. */
export function watchSession(platform) {
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session === previousSession) return;
    if (session) platform.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
    else deleteSessionData(platform, previousSession.userId);
  });
}
