import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { hideToast, useToastStore } from '../store/toastStore';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = 4_000;
const ACTION_DISPLAY_DURATION_MS = 8_000;
// Clears the tab bar, or the button at the bottom of a sheet.
const MIN_BOTTOM_OFFSET = 88;

/** Rendered by OverlayHost; show it with `showToast`. */
export function Toast() {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const offset = useToastStore((state) =>
    Math.max(MIN_BOTTOM_OFFSET, state.footerTop + SPACING.md),
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      hideToast,
      toast.action ? ACTION_DISPLAY_DURATION_MS : DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.position,
        { bottom: bottom + offset, pointerEvents: toast.action ? 'auto' : 'none' },
      ]}
    >
      <Row role="alert" gap="md" style={styles.toast}>
        <Icon name={toast.icon} color="onHeader" />
        <Text variant="bodyStrong" color="onHeader" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action ? (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="bodyStrong" color="onHeaderAccent">
              {toast.action.label}
            </Text>
          </Touchable>
        ) : null}
      </Row>
    </KeyboardStickyView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    position: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
    toast: {
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.control,
      backgroundColor: colors.toast,
    },
    message: { flex: 1, paddingVertical: SPACING.md },
    action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  });
