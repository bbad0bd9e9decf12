import { render } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { CONTROL_HEIGHT } from '../../constants/tokens';
import { SheetScrollView } from '../SheetScrollView';

function showKeyboard(focusedInput) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  const [, listener] = KeyboardEvents.addListener.mock.lastCall;
  listener();
}

beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

it('scrolls to the label of the focused field when the keyboard is shown', () => {
  render(<SheetScrollView />);

  showKeyboard({ measureLayout: (content, onSuccess) => onSuccess(0, 400) });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 400 - CONTROL_HEIGHT });
});

it('does not scroll without a focused field', () => {
  render(<SheetScrollView />);

  showKeyboard(null);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
