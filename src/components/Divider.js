import { View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';

export function Divider({ isInset }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: 1,
        backgroundColor: colors.border,
        marginHorizontal: isInset ? SPACING.lg : 0,
      }}
    />
  );
}
