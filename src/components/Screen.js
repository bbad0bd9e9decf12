import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { selectIsOffline, useConnectionStore } from '../store/connectionStore';
import { setFooterTop } from '../store/toastStore';
import { OfflineBanner } from './OfflineBanner';
import { StackHeader, TabHeader } from './ScreenHeader';

/**
 * The frame of every screen: header, offline banner, content, and a footer above the keyboard.
 *
 * @param {object} props
 * @param {string} [props.title] Without a title there is no header.
 * @param {boolean} [props.isTab] A large title and no back button.
 * @param {boolean} [props.hasHero] A dark header, which the ScrollBody's `hero` continues.
 * @param {object[]} [props.actions] The props of the header's IconButtons; false entries are skipped.
 * @param {object} [props.query] The query whose age the offline banner shows.
 */
export function Screen({
  title,
  isTab,
  hasHero,
  eyebrow,
  actions = [],
  onBack,
  query,
  footer,
  children,
}) {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useConnectionStore(selectIsOffline);
  const [footerHeight, setFooterHeight] = useState(0);
  const footerTop = footer ? footerHeight + (isTab ? TAB_BAR_HEIGHT : -insets.bottom) : 0;

  useEffect(() => {
    if (isFocused) setFooterTop(footerTop);
  }, [footerTop, isFocused]);

  const Header = isTab ? TabHeader : StackHeader;
  const bottomInset = isTab ? 0 : insets.bottom;
  const offlineBanner = isOffline ? <OfflineBanner updatedAt={query?.dataUpdatedAt} /> : null;

  return (
    // The negative offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {isFocused ? <StatusBar style={hasHero || isDark ? 'light' : 'dark'} /> : null}
      {title === undefined ? null : (
        <Header
          title={title}
          eyebrow={eyebrow}
          actions={actions.filter(Boolean)}
          isDark={hasHero}
          onBack={onBack}
        />
      )}
      {hasHero ? null : offlineBanner}
      <View style={[styles.content, isTab && isOffline && styles.belowBanner]}>{children}</View>
      {hasHero ? offlineBanner : null}
      {footer ? (
        <View
          key="footer"
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
        >
          {footer}
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
    belowBanner: { paddingTop: SPACING.sm },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
