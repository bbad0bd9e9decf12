import { act, fireEvent, screen } from '@testing-library/react-native';

// The stack navigator and FlatList finish an update in timers of up to this length.
const SETTLE_DURATION_MS = 60;

/** Presses `element` and lets validation, stubbed requests and navigation settle inside act(). */
export async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  await act(() => new Promise((resolve) => setTimeout(resolve, SETTLE_DURATION_MS)));
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name }));
}
