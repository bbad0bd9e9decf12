import { View } from 'react-native';
import { SPACING } from '../constants/tokens';

/** A vertical stack. `gap` is a key of SPACING, or 'none'. `fill` takes the remaining space. */
export function Column({ gap = 'md', align, fill, style, ...props }) {
  return (
    <View
      style={[{ gap: SPACING[gap], alignItems: align }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}

/** A horizontal stack, centered on the cross axis by default. */
export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }) {
  const rowStyle = {
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...props} />;
}
