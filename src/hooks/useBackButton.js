import { useEffect } from 'react';
import { usePlatform } from './usePlatform';

/** While the component is mounted, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(onPress) {
  const { backButton } = usePlatform();
  useEffect(() => backButton.subscribe(onPress), [backButton, onPress]);
}
