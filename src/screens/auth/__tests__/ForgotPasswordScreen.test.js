import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse, createResponse } from '../../../../test/support/stubApi';
import { ForgotPasswordScreen } from '../ForgotPasswordScreen';

async function requestCode(responses) {
  await renderScreen(ForgotPasswordScreen, {
    account: null,
    params: { email: 'marisol@example.com' },
    responses,
  });
  await pressButton('Send code');
}

it('says when the server cannot send mail', async () => {
  await requestCode({ 'POST /auth/forgot-password': createErrorResponse(409, 'mail_unavailable') });

  expect(await screen.findByText(/Reset by email isn't available/)).toBeOnTheScreen();
});

it('shows a refused code inline', async () => {
  await requestCode({
    'POST /auth/forgot-password': createResponse(204),
    'POST /auth/reset-password': createErrorResponse(400, 'invalid_reset_code', {
      fields: { code: 'is wrong' },
    }),
  });

  fireEvent.changeText(await screen.findByLabelText('Code'), '12345678');
  fireEvent.changeText(screen.getByLabelText('New password'), 'a long password');
  await pressButton('Save and sign in');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});
