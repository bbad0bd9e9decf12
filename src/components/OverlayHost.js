import { PortalHost, PortalProvider } from '@gorhom/portal';
import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from '../store/overlayStore';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

/** Draws sheets, the dialog and the toast over `children`, in that order. */
export function OverlayHost({ children }) {
  const dialog = useOverlayStore((state) => state.dialog);
  const hasOpenSheet = useOverlayStore((state) => state.openSheetCount > 0);

  return (
    <PortalProvider shouldAddRootHost={false}>
      <View aria-hidden={hasOpenSheet || dialog !== null} style={styles.content}>
        {children}
      </View>
      <PortalHost name="root" />
      {dialog ? <ConfirmDialog {...dialog} /> : null}
      <Toast />
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
