import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below these widths, divided by the font scale, the element leaves too little room for the text.
const MIN_SIDE_BADGE_WIDTH = 360;
const MIN_SIDE_BUTTON_WIDTH = 280;

/**
 * `badge` moves under the text on a narrow screen; `trailing` stays at the end; `action` is a
 * separate control outside the pressable area; `button` is one with a label, which moves below the
 * row at large text sizes. A pressable row with none of them shows a chevron.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor,
  badge,
  trailing,
  action,
  button,
  children,
  ...props
}) {
  const { width, fontScale } = useWindowDimensions();
  const hasSideBadge = width / fontScale >= MIN_SIDE_BADGE_WIDTH;
  const hasStackedButton = Boolean(button) && width / fontScale < MIN_SIDE_BUTTON_WIDTH;
  const Container = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && !badge && !action && !button && trailing === undefined;

  return (
    <View style={hasStackedButton ? styles.stack : styles.row}>
      <Container style={[styles.content, !hasStackedButton && styles.fill]} {...props}>
        {leading}
        <View style={styles.text}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
          {children}
          {badge && !hasSideBadge ? <View style={styles.stackedBadge}>{badge}</View> : null}
        </View>
        {badge && hasSideBadge ? <View style={styles.sideBadge}>{badge}</View> : null}
        {hasChevron ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
      </Container>
      {action}
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  stack: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  fill: { flex: 1 },
  content: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  sideBadge: { maxWidth: '42%' },
  stackedBadge: { flexDirection: 'row', marginTop: SPACING.xs },
});
