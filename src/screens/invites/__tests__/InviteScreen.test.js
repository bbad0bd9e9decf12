import { screen, userEvent } from '@testing-library/react-native';
import { buildAdminAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { InviteScreen } from '../InviteScreen';

async function typeInvitee(text) {
  const rendered = await renderScreen(InviteScreen, {
    account: buildAdminAccount(),
    params: { companyId: 'company-1' },
  });
  await userEvent.paste(screen.getByLabelText('Name or email address'), text);
  return rendered;
}

it('invites a typed address', async () => {
  const { listRequests } = await typeInvitee(' ana@example.com ');

  await userEvent.press(screen.getByRole('button', { name: 'Send invite' }));

  expect(listRequests('POST /companies/company-1/invites')).toMatchObject([
    { body: { email: 'ana@example.com' } },
  ]);
});

it('does not invite an incomplete address', async () => {
  await typeInvitee('ana@example');

  expect(screen.getByRole('button', { name: 'Send invite' })).toBeDisabled();
});
