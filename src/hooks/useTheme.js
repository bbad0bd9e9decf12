import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../constants/tokens';
import { usePreferenceStore } from '../store/preferenceStore';

export function useTheme() {
  const systemScheme = useColorScheme();
  const appearance = usePreferenceStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
