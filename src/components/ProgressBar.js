import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';

/** @param {{ segments: { value: number, color: string }[] }} props Filled in order up to `total`. */
export function ProgressBar({ label, segments, total, trackColor = 'inset' }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * segments[0].value) / total)}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      {segments.map(({ value, color }) => (
        <View
          key={color}
          style={{ width: `${(100 * value) / total}%`, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', borderRadius: RADIUS.round, overflow: 'hidden' },
});
