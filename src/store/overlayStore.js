import { create } from 'zustand';

export const useOverlayStore = create(() => ({ dialog: null, openSheetCount: 0 }));

export function cancelDialog() {
  useOverlayStore.getState().dialog?.close(false);
}

/**
 * Shows the confirmation dialog and resolves to true when the user confirms.
 * @param {{ title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }} options
 */
export function confirmAction(options) {
  cancelDialog();
  return new Promise((resolve) => {
    function close(isConfirmed) {
      useOverlayStore.setState({ dialog: null });
      resolve(isConfirmed);
    }
    useOverlayStore.setState({ dialog: { ...options, close } });
  });
}

export function changeOpenSheetCount(delta) {
  useOverlayStore.setState((state) => ({ openSheetCount: state.openSheetCount + delta }));
}
