import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
// A larger label breaks inside a word.
const MAX_FONT_SCALE = 1.4;

/** @param {{ options: { value: string, label: string }[] }} props */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={TRACK_PADDING}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text
            variant="label"
            color={option.value === value ? 'text' : 'secondary'}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors, isDark }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: isDark ? colors.card : colors.inset,
    },
    segment: {
      flex: 1,
      minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_PADDING,
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.control - TRACK_PADDING,
    },
    selected: { backgroundColor: isDark ? colors.border : colors.card },
  });
