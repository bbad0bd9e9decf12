import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage } from '../../../../test/support/stubApi';
import { MembershipScreen } from '../MembershipScreen';
import { buildMembership } from './records';

function renderMembership(memberships) {
  return renderScreen(MembershipScreen, {
    params: { membershipId: 'membership-1' },
    responses: { 'GET /me/memberships': createPage(memberships) },
  });
}

it('saves a toggled position beside the earlier ones', async () => {
  const { listRequests } = await renderMembership([
    buildMembership({ positionsOfInterest: ['EMTF'] }),
  ]);

  await userEvent.press(await screen.findByRole('switch', { name: /Crew Boss/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(listRequests('PATCH /memberships/membership-1')).toMatchObject([
    { body: { positionsOfInterest: ['CRWB', 'EMTF'], sharePhone: false } },
  ]);
});

it('explains a membership that has ended', async () => {
  await renderMembership([]);

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
});
