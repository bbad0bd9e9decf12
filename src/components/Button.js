import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'card', border: 'border', content: 'text' },
  destructive: { fill: 'destructive', content: 'onPrimary' },
  link: { content: 'accent' },
  destructiveLink: { content: 'danger' },
};
const DISABLED_COLORS = { fill: 'inset', content: 'muted' };

/** `flex` shares the width of a Row. While `isLoading` it shows progress and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  flex,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isLink = !VARIANTS[variant].fill;
  const { fill, border = fill, content } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  const frameStyle = {
    minHeight: isCompact ? TOUCH_TARGET_SIZE : CONTROL_HEIGHT,
    backgroundColor: colors[fill],
    borderColor: colors[border],
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, !isLink && [styles.frame, frameStyle], flex && { flex }, style]}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={colors[content]} aria-hidden /> : null}
      {icon && !isLoading ? <Icon name={icon} color={content} /> : null}
      <Text variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  frame: {
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
