import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { confirmDiscard } from '../utils/confirmDiscard';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before the screen closes while `hasChanges`. Returns `closeForm(navigate?)`, which leaves
 * without asking: it goes back, or calls `navigate`. On a later step of a form, pass `onStepBack`:
 * the back button and the back gesture then call it instead of closing the screen.
 */
export function useUnsavedChangesPrompt(hasChanges, { onStepBack } = {}) {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  const handleRemoval = useEffectEvent(async (event) => {
    if (isSavedRef.current) return;
    const { action } = event.data;
    if (onStepBack && BACK_ACTION_TYPES.includes(action.type)) {
      event.preventDefault();
      onStepBack();
    } else if (hasChanges) {
      event.preventDefault();
      if (await confirmDiscard()) navigation.dispatch(action);
    }
  });

  useEffect(
    () => navigation.addListener('beforeRemove', (event) => handleRemoval(event)),
    [navigation],
  );

  return function closeForm(navigate = () => navigation.goBack()) {
    isSavedRef.current = true;
    navigate();
  };
}
