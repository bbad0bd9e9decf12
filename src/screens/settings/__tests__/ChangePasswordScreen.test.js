import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse, createResponse } from '../../../../test/support/stubApi';
import { SCREENS } from '../../../constants/screens';
import { ChangePasswordScreen } from '../ChangePasswordScreen';

async function submitPasswords(response) {
  const rendered = await renderScreen(ChangePasswordScreen, {
    responses: { 'PUT /me/password': response },
  });
  fireEvent.changeText(screen.getByLabelText('Current password'), 'the old password');
  fireEvent.changeText(screen.getByLabelText('New password'), 'the new password');
  await pressButton('Save');
  return rendered;
}

it('closes after the change', async () => {
  const { getCurrentRoute } = await submitPasswords(createResponse(204));

  expect(getCurrentRoute().name).toBe(SCREENS.HOME);
});

it('shows a wrong current password inline', async () => {
  await submitPasswords(
    createErrorResponse(403, 'wrong_password', { fields: { currentPassword: 'does not match' } }),
  );

  expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
});
