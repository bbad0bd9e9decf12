import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse } from '../../../../test/support/stubApi';
import { SignUpScreen } from '../SignUpScreen';

const EMAIL_TAKEN = createErrorResponse(409, 'email_taken', { fields: { email: 'is taken' } });

async function submitSignUp(password) {
  const rendered = await renderScreen(SignUpScreen, {
    account: null,
    responses: { 'POST /auth/signup': EMAIL_TAKEN },
  });
  fireEvent.changeText(screen.getByLabelText('Email'), 'marisol@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Create account');
  return rendered;
}

it("sends the app's language", async () => {
  const { listRequests } = await submitSignUp('a long password');

  expect(listRequests('POST /auth/signup')[0].body.language).toBe('en');
});

it('shows a taken email inline', async () => {
  await submitSignUp('a long password');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

it('refuses a password of fewer than 8 characters', async () => {
  await submitSignUp('1234567');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});
