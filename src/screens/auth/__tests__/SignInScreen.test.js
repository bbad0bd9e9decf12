import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse, NO_RESPONSE } from '../../../../test/support/stubApi';
import { useSessionStore } from '../../../store/sessionStore';
import { SignInScreen } from '../SignInScreen';

async function submitCredentials(response, email = 'marisol@example.com') {
  const rendered = await renderScreen(SignInScreen, {
    account: null,
    responses: { 'POST /auth/login': response },
  });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await pressButton('Sign in');
  return rendered;
}

it('starts a session with the returned token', async () => {
  await submitCredentials({ token: 'new-token', user: buildAccount() });

  expect(useSessionStore.getState().session.token).toBe('new-token');
});

it('shows wrong credentials inline', async () => {
  await submitCredentials(createErrorResponse(401, 'invalid_credentials'));

  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
});

it('keeps the input when the server does not answer', async () => {
  await submitCredentials(NO_RESPONSE);

  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');
});

it('sends no request for a malformed email', async () => {
  const { listRequests } = await submitCredentials(NO_RESPONSE, 'marisol');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(listRequests('POST /auth/login')).toEqual([]);
});
