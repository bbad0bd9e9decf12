import { Text as NativeText } from 'react-native';
import { TYPOGRAPHY } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colors. */
export function Text({ variant = 'body', color, align, style, ...props }) {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' ? 'secondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
