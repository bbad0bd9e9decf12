import { waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../test/support/records';
import { NO_RESPONSE, stubApi } from '../../../../test/support/stubApi';
import { useOverlayStore } from '../../../store/overlayStore';
import { startSession, useSessionStore } from '../../../store/sessionStore';
import { confirmSignOut } from '../confirmSignOut';

async function answerSignOut(isConfirmed) {
  const requests = stubApi({ 'POST /auth/logout': NO_RESPONSE });
  startSession({ token: 'test-token', user: buildAccount() });
  const signOut = confirmSignOut();
  useOverlayStore.getState().dialog.close(isConfirmed);
  await signOut;
  return requests;
}

it('ends the session although the server does not answer', async () => {
  await answerSignOut(true);

  expect(useSessionStore.getState().session).toBeNull();
});

it('sends the token that it revokes', async () => {
  const requests = await answerSignOut(true);

  await waitFor(() => expect(requests[0].headers.Authorization).toBe('Bearer test-token'));
});

it('keeps the session when the user cancels', async () => {
  await answerSignOut(false);

  expect(useSessionStore.getState().session).not.toBeNull();
});
