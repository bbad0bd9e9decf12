import { act } from '@testing-library/react-native';

/** Lets validation, stubbed requests and their renders finish. They wait only for promises. */
export function settleUpdates() {
  return act(() => new Promise((resolve) => setTimeout(resolve)));
}
