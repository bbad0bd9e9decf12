import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { pressButton } from '../../../test/support/pressElement';
import { renderScreen } from '../../../test/support/renderScreen';
import { Button } from '../../components';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getAndroidOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => DateTimePickerAndroid.open.mockClear());

async function renderPicker(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderScreen(() => <DatePicker title="Start" {...handlers} {...props} />);
  return handlers;
}

async function pickValue(localDate) {
  if (Platform.OS === 'android') return getAndroidOptions().onValueChange({}, localDate);

  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, localDate);
  return pressButton('Done');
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

  if (Platform.OS === 'ios') await pressButton('Close');
  else getAndroidOptions().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  it('does not reopen the dialog when its parent renders again', async () => {
    function PollingScreen() {
      const [renderCount, setRenderCount] = useState(1);
      return (
        <>
          <Button label="Poll" onPress={() => setRenderCount(renderCount + 1)} />
          <DatePicker mode="date" value="2027-08-09" onConfirm={jest.fn()} onCancel={jest.fn()} />
        </>
      );
    }
    await renderScreen(PollingScreen);

    await pressButton('Poll');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
