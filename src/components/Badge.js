import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** @param {{ tone?: 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info' }} props */
export function Badge({ label, icon, tone = 'neutral', testID }) {
  const { colors } = useTheme();
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: colors[`${tone}Background`] }]}>
      {icon ? <Icon name={icon} size={13} color={tone} /> : null}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
