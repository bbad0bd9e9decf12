import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { CONTROL_HEIGHT, SPACING } from '../constants/tokens';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { Column } from './Layout';

// Keeps the focused field and its error above the Screen's footer.
const FOOTER_CLEARANCE = 2 * CONTROL_HEIGHT + SPACING.lg;

/** Padded, scrolling content. `query` enables pull to refresh; `hero` spans the full width. */
export function ScrollBody({ hero, query, gap = 'md', children }) {
  const refreshControl = useRefreshControl(query);
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_CLEARANCE}
      // Screen already ends this view above the keyboard, so it needs no second inset.
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {hero}
      <Column gap={gap} style={[styles.content, hero && styles.belowHero]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  belowHero: { paddingTop: SPACING.lg },
});
