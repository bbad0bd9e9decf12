import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { cancelDialog, useOverlayStore } from '../store/overlayStore';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

/** Draws sheets, the dialog and the toast over `children`, in that order. */
export function OverlayHost({ children }) {
  const dialog = useOverlayStore((state) => state.dialog);
  const hasOpenSheet = useOverlayStore((state) => state.openSheetCount > 0);
  // The host unmounts at sign-out, and the dialog must not reappear over Sign in.
  useEffect(() => cancelDialog, []);

  // A collapsable View is flattened until it is hidden, which would reparent every native view.
  return (
    <PortalProvider shouldAddRootHost={false}>
      <View collapsable={false} aria-hidden={dialog !== null} style={styles.content}>
        <View collapsable={false} aria-hidden={hasOpenSheet} style={styles.content}>
          {children}
        </View>
        <PortalHost name="root" />
      </View>
      {dialog ? <ConfirmDialog {...dialog} /> : null}
      <Toast />
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
