import { fireEvent, screen } from '@testing-library/react-native';
import { settleUpdates } from './settleUpdates';

export async function pressElement(element) {
  fireEvent.press(element);
  await settleUpdates();
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name }));
}
