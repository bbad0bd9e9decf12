import { useEffect, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { CONTROL_HEIGHT } from '../constants/tokens';

// Keeps the label above the focused field in view.
const LABEL_CLEARANCE = CONTROL_HEIGHT;

/**
 * Scrolls its focused field to the top once the keyboard is shown. KeyboardAwareScrollView would
 * scroll too far here: it measures the field before the sheet has moved above the keyboard.
 */
export function SheetScrollView(props) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      // measureLayout does not call back for a field outside this view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (x, y) =>
        scrollViewRef.current.scrollTo({ y: Math.max(y - LABEL_CLEARANCE, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
