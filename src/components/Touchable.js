import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

/** The base of every control: a button that dims while pressed. */
export function Touchable({ onPress, style, ...props }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
