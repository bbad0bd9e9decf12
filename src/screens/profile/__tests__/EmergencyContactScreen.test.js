import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { EmergencyContactScreen } from '../EmergencyContactScreen';

const CONTACT = { name: 'Elena Reyes', phone: '541-555-0102', relationship: '' };

function renderEditor(emergencyContact) {
  return renderScreen(EmergencyContactScreen, {
    account: buildAccount({ emergencyContact }),
    responses: { 'PATCH /me': buildAccount() },
  });
}

it('saves a contact without a relationship', async () => {
  const { listRequests } = await renderEditor(null);

  fireEvent.changeText(screen.getByLabelText('Name'), CONTACT.name);
  fireEvent.changeText(screen.getByLabelText('Phone number'), CONTACT.phone);
  await pressButton('Save');

  expect(listRequests('PATCH /me')[0].body).toEqual({ emergencyContact: CONTACT });
});

it('removes the contact after a confirmation', async () => {
  const { listRequests } = await renderEditor(CONTACT);

  await pressButton('Remove contact');
  await pressButton('Remove');

  expect(listRequests('PATCH /me')[0].body).toEqual({ emergencyContact: null });
});
