import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from './usePlatform';

/**
 * While the component is mounted, Android's back button calls `onPress` instead of navigating.
 * The latest subscriber receives the press, so a new `onPress` must not subscribe again.
 */
export function useBackButton(onPress, { isEnabled = true } = {}) {
  const { backButton } = usePlatform();
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () => (isEnabled ? backButton.subscribe(() => handlePress()) : undefined),
    [backButton, isEnabled],
  );
}
