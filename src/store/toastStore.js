import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** @param {{ icon?: string, action?: { label: string, onPress: () => void } }} [options] */
export function showToast(message, { icon = 'checkmark-circle', action } = {}) {
  useToastStore.setState({ toast: { message, icon, action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
