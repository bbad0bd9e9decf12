import { screen } from '@testing-library/react-native';
import { buildAdminAccount } from '../../../../test/support/records';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { MemberScreen } from '../MemberScreen';
import { buildRosterMember } from './records';

function renderMember(overrides) {
  return renderScreen(MemberScreen, {
    account: buildAdminAccount(),
    params: { membershipId: 'membership-1' },
    responses: {
      'GET /memberships/membership-1': buildRosterMember({ issuedGear: [], ...overrides }),
    },
  });
}

it('warns of gear still out before a removal', async () => {
  await renderMember({ issuedGear: [{ id: 'gear-1', name: 'Fire shelter' }] });

  await pressButton('Remove member');

  expect(screen.getByText(/still have 1 item of your gear: • Fire shelter/)).toBeOnTheScreen();
});

it('removes nobody when the dialog is dismissed', async () => {
  const { listRequests } = await renderMember();

  await pressButton('Remove member');
  await pressButton('Go back');

  expect(listRequests('DELETE /memberships/membership-1')).toEqual([]);
});

it('invites an address again after it declined', async () => {
  const { listRequests } = await renderMember({ status: 'declined', userId: null, user: null });

  await pressButton('Invite again');

  expect(listRequests('POST /companies/company-1/invites')).toMatchObject([
    { body: { email: 'marisol@example.com' } },
  ]);
});

it('calls a shared phone number', async () => {
  const { platform } = await renderMember({ phone: '5415550142' });

  await pressButton('Call Marisol Reyes');

  expect(platform.links.requests).toEqual([{ action: 'callPhone', parameters: ['5415550142'] }]);
});
