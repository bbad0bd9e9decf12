import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { Contours } from './Contours';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const SUMMIT_Y = 90;
const MAX_TITLE_FONT_SCALE = 1.3;

export function TabHeader({ title, eyebrow, actions }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.tabHeader, { paddingTop: top + SPACING.sm }]}>
      <Column gap="none" fill>
        {eyebrow}
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
      </Column>
      {actions.map((action) => (
        <IconButton key={action.label} isOutlined {...action} />
      ))}
    </Row>
  );
}

export function StackHeader({ title, actions, isDark, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const color = isDark ? 'onHeader' : 'text';
  const sideStyle = { width: Math.max(1, actions.length) * TOUCH_TARGET_SIZE };

  return (
    <View style={[{ paddingTop: top }, isDark && styles.dark]}>
      {isDark ? <Contours y={SUMMIT_Y} /> : null}
      <Row gap="xs" style={styles.stackBar}>
        <View style={sideStyle}>
          {onBack || navigation.canGoBack() ? (
            <IconButton
              icon="chevron-back"
              label={t('actions.back')}
              color={color}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          ) : null}
        </View>
        <Text
          role="heading"
          variant="bodyStrong"
          color={color}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.stackTitle}
        >
          {title}
        </Text>
        <Row gap="none" style={sideStyle}>
          {actions.map((action) => (
            <IconButton key={action.label} color={color} {...action} />
          ))}
        </Row>
      </Row>
    </View>
  );
}

/** Continues a dark StackHeader into the scrolling content. Its text uses the `onHeader` colors. */
export function Hero({ children }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  return (
    <Column gap="sm" style={[styles.dark, styles.hero]}>
      <Contours y={SUMMIT_Y - top - HEADER_HEIGHT} />
      {children}
    </Column>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tabHeader: {
      minHeight: HEADER_HEIGHT + SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.sm,
    },
    stackBar: { height: HEADER_HEIGHT, paddingHorizontal: SPACING.xs },
    stackTitle: { flex: 1, fontSize: 17 },
    dark: { backgroundColor: colors.header },
    hero: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  });
