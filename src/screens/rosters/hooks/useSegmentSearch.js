import { useState } from 'react';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

/** The state of a SegmentScreen's search field. `term` is the debounced text, or undefined. */
export function useSegmentSearch() {
  const [text, setText] = useState(null);
  const term = useDebouncedValue(text?.trim() || undefined);
  return {
    text,
    term,
    isOpen: text !== null,
    setText,
    open: () => setText(''),
    close: () => setText(null),
  };
}
