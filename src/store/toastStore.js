import { create } from 'zustand';

/** `isRaised` is true while the visible screen has a footer above the tab bar. */
export const useToastStore = create(() => ({ toast: null, isRaised: false }));

export function setToastRaised(isRaised) {
  useToastStore.setState({ isRaised });
}

/** @param {{ icon?: string, action?: { label: string, onPress: () => void } }} [options] */
export function showToast(message, { icon = 'checkmark-circle', action } = {}) {
  useToastStore.setState({ toast: { message, icon, action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
