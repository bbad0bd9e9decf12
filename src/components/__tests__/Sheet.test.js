import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { pressButton } from '../../../test/support/pressElement';
import { renderScreen } from '../../../test/support/renderScreen';
import { SCREENS } from '../../constants/screens';
import { Button, FormField, FormSheet, Sheet } from '..';

describe('Sheet', () => {
  function NestedSheets() {
    const navigation = useNavigation();
    return (
      <Sheet title="Outer" onClose={jest.fn()}>
        <Sheet title="Inner" onClose={jest.fn()}>
          <Button label="Open offer" onPress={() => navigation.navigate(SCREENS.OFFER_DETAIL)} />
        </Sheet>
      </Sheet>
    );
  }

  it('is hidden, with its nested sheet, while another screen covers its own', async () => {
    await renderScreen(NestedSheets);

    await pressButton('Open offer');

    expect(screen.queryAllByRole('heading')).toEqual([]);
  });
});

describe('FormSheet', () => {
  async function renderFormSheet() {
    const onClose = jest.fn();
    const backListeners = [];
    const subscribe = (listener) => {
      backListeners.push(listener);
      return () => backListeners.splice(backListeners.indexOf(listener), 1);
    };

    function MessageSheet() {
      const form = useForm({ defaultValues: { text: '' } });
      return (
        <FormSheet title="Message" form={form} onClose={onClose}>
          <FormField control={form.control} name="text" label="Text" />
        </FormSheet>
      );
    }

    await renderScreen(MessageSheet, { platform: { backButton: { subscribe } } });
    return {
      onClose,
      pressBack: () =>
        act(async () => {
          backListeners.at(-1)();
        }),
    };
  }

  const typeText = () => act(async () => fireEvent.changeText(screen.getByLabelText('Text'), 'Hi'));

  it('closes an unedited form without asking', async () => {
    const { onClose } = await renderFormSheet();

    await pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes an edited form after Discard', async () => {
    const { onClose } = await renderFormSheet();
    await typeText();

    await pressButton('Close');
    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("keeps an edited form open when Android's back button cancels the question", async () => {
    const { onClose, pressBack } = await renderFormSheet();
    await typeText();

    await pressBack();
    await pressBack();

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Hi');
    expect(onClose).not.toHaveBeenCalled();
  });
});
