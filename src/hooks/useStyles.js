import { useMemo } from 'react';
import { useTheme } from './useTheme';

/** Returns the style sheet that `createStyles(theme)` builds for the current theme. */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
