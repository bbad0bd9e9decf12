import { create } from 'zustand';

/** `hasNetwork` is the phone's report; `isServerReachable` is the last request's outcome. */
export const useConnectionStore = create(() => ({ hasNetwork: true, isServerReachable: true }));

export function selectIsOffline(state) {
  return !state.hasNetwork || !state.isServerReachable;
}
