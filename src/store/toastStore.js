import { create } from 'zustand';

/** `footerTop` is the distance from the bottom inset to the top of the visible screen's footer. */
export const useToastStore = create(() => ({ toast: null, footerTop: 0 }));

export function setFooterTop(footerTop) {
  useToastStore.setState({ footerTop });
}

/** @param {{ icon?: string, action?: { label: string, onPress: () => void } }} [options] */
export function showToast(message, { icon = 'checkmark-circle', action } = {}) {
  useToastStore.setState({ toast: { message, icon, action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
