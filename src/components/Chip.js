import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A chip with a boolean `isSelected` is a checkbox to a screen reader, unless `role` is given. */
export function Chip({
  label,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  ...props
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One scrolling row of chips that extends past the screen padding. */
export function ChipRow({ children }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    chip: {
      minHeight: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: RADIUS.chip,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
    rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  });
