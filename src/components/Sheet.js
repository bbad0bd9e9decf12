import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/tokens';
import { useBackButton } from '../hooks/useBackButton';
import { useStyles } from '../hooks/useStyles';
import { changeOpenSheetCount } from '../store/overlayStore';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const ENTRANCE_DURATION_MS = 180;
const ENTRANCE_DISTANCE = 48;

// The portal is outside the screen, so a nested sheet reads the screen's focus from its parent.
const IsVisibleContext = createContext(true);

function SheetPanel({ title, onClose, header, footer, isTall, isScrollable = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRANCE_DISTANCE);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const isVisible = useContext(IsVisibleContext);
  useBackButton(onClose, { isEnabled: isVisible });

  useEffect(() => {
    if (!isVisible) return undefined;
    offset.set(withTiming(0, { duration: ENTRANCE_DURATION_MS }));
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, [isVisible, offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, styles.scrim, !isVisible && styles.hidden]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[!isTall && styles.fill, { minHeight: insets.top + SPACING.md }]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isTall && styles.fill,
          { paddingBottom: insets.bottom + SPACING.lg },
          entranceStyle,
        ]}
      >
        <Row style={styles.titleRow}>
          <Text role="heading" variant="cardTitle" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('actions.close')} color="secondary" onPress={onClose} />
        </Row>
        {header ? <View style={styles.content}>{header}</View> : null}
        {isScrollable ? (
          <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet, open while it is mounted. It is drawn in the root portal rather than in a native
 * modal, so a dialog, a toast or a system picker can open over it. `header` and `footer` do not
 * scroll. For a virtualized list, pass `isTall` and `isScrollable={false}`. While another screen
 * covers its own, as after a tapped alert, it is hidden and keeps its state.
 */
export function Sheet(props) {
  const isFocused = useIsFocused();
  const isParentVisible = useContext(IsVisibleContext);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <IsVisibleContext value={isFocused && isParentVisible}>
        <SheetPanel {...props} />
      </IsVisibleContext>
    </Portal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    hidden: { display: 'none' },
    fill: { flex: 1 },
    panel: {
      flexShrink: 1,
      gap: SPACING.md,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.background,
    },
    titleRow: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  });
