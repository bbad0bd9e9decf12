import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const getSystemPicker = () => screen.UNSAFE_getByType('DateTimePicker');

async function renderPicker(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderScreen(() => <DatePicker title="Start" {...handlers} {...props} />);
  return handlers;
}

async function pickValue(localDate) {
  fireEvent(getSystemPicker(), 'valueChange', {}, localDate);
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

it('returns the picked calendar date', async () => {
  const { onConfirm } = await renderPicker({ mode: 'date', value: '2027-08-09' });

  await pickValue(new Date(2027, 7, 23, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-08-23');
});

it('returns the picked wall-clock time', async () => {
  const { onConfirm } = await renderPicker({ mode: 'time', value: '08:00' });

  await pickValue(new Date(2000, 0, 15, 23, 5));

  expect(onConfirm).toHaveBeenCalledWith('23:05');
});

it('cancels when the picker is dismissed', async () => {
  const { onCancel } = await renderPicker({ mode: 'date', value: '2027-08-09' });

  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  else fireEvent(getSystemPicker(), 'dismiss');

  expect(onCancel).toHaveBeenCalledTimes(1);
});
