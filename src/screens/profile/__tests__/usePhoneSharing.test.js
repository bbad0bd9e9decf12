import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressElement } from '../../../../test/support/pressElement';
import { buildAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { Button } from '../../../components';
import { PhoneSharingField } from '../components/PhoneSharingField';
import { usePhoneSharing } from '../hooks/usePhoneSharing';

const PHONE = '541-555-0101';

async function renderSharingForm() {
  const write = jest.fn();
  function SharingForm() {
    const { fieldProps, submit } = usePhoneSharing();
    return (
      <>
        <PhoneSharingField companyName="Juniper Ridge Fire" {...fieldProps} />
        <Button label="Accept" onPress={() => submit(write)} />
      </>
    );
  }
  const rendered = await renderScreen(SharingForm, {
    responses: { 'PATCH /me': buildAccount({ phone: PHONE }) },
  });
  return { ...rendered, write };
}

const pressAccept = () => pressButton('Accept');

it('saves a typed number and then writes', async () => {
  const { write, listRequests } = await renderSharingForm();

  fireEvent.changeText(screen.getByLabelText('Phone number'), PHONE);
  await pressAccept();

  expect(listRequests('PATCH /me')[0].body).toEqual({ phone: PHONE });
  expect(write).toHaveBeenCalledWith({ sharePhone: true });
});

it('does not write while sharing is on and there is no number', async () => {
  const { write } = await renderSharingForm();

  await pressAccept();

  expect(write).not.toHaveBeenCalled();
});

it('needs no number when sharing is off', async () => {
  const { write } = await renderSharingForm();

  await pressElement(screen.getByRole('switch'));
  await pressAccept();

  expect(write).toHaveBeenCalledWith({ sharePhone: false });
});
