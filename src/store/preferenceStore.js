import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_PREFERENCES = {
  /** 'system', 'light' or 'dark'. */
  appearance: 'system',
  /** Null follows the phone. While signed in, it mirrors the account's language. */
  language: null,
  /** 'mi' or 'km'; null follows the phone. */
  distanceUnit: null,
  /** Null selects the worker context. */
  activeCompanyId: null,
  /** The user or company ids whose first-steps checklist was hidden. */
  hiddenChecklistIds: [],
};

export const usePreferenceStore = create(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setPreferences(changes) {
  usePreferenceStore.setState(changes);
}
