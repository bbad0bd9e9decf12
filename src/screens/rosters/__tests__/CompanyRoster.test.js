import { act, screen, userEvent } from '@testing-library/react-native';
import { buildAdminAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage } from '../../../../test/support/stubApi';
import { getToday } from '../../../utils/dates';
import { MemberAvatar } from '../components/MemberAvatar';
import { RostersScreen } from '../RostersScreen';
import { buildRosterMember } from './records';

jest.mock('../components/MemberAvatar', () => ({ MemberAvatar: jest.fn(() => null) }));

const ROSTER_ROUTE = 'GET /companies/company-1/roster';

function renderRoster(members, joinRequestCount = 0) {
  return renderScreen(RostersScreen, {
    account: buildAdminAccount(),
    responses: { [ROSTER_ROUTE]: { ...createPage(members), joinRequestCount } },
  });
}

it("requests the current members for the phone's date", async () => {
  const { listRequests } = await renderRoster([]);

  await screen.findByText('Nobody on the roster yet');

  expect(listRequests(ROSTER_ROUTE)[0].params).toMatchObject({
    status: 'current',
    from: getToday(),
  });
});

it.each([
  ['Committed elsewhere', { availability: 'committed_elsewhere' }],
  ['Active', { availability: 'unmarked' }],
  ['Invited', { status: 'invited', availability: null }],
  ['Alerts off', { alertsEnabled: false }],
  ['FFT1', { positions: ['FFT1', 'FFT2'].map((code) => ({ code, isTrainee: false })) }],
  ['CRWB trainee', { positions: [{ code: 'CRWB', isTrainee: true }] }],
])('shows "%s" on a row', async (expectedText, overrides) => {
  await renderRoster([buildRosterMember(overrides)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('filters to the join requests', async () => {
  const { listRequests } = await renderRoster([], 2);

  await userEvent.press(await screen.findByText('2 join requests'));

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
  expect(listRequests(ROSTER_ROUTE).at(-1).params.status).toBe('requested');
});

it('offers to add people instead of a callout while the roster is empty', async () => {
  await renderRoster([]);

  expect(await screen.findByRole('button', { name: 'Add people' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New callout' })).not.toBeOnTheScreen();
});

it("re-renders only the changed member's row after a poll", async () => {
  let availability = 'available';
  const listMembers = () =>
    createPage([
      buildRosterMember({ id: 'first' }),
      buildRosterMember({ id: 'changed', availability }),
      buildRosterMember({ id: 'last' }),
    ]);
  const { queryClient } = await renderScreen(RostersScreen, {
    account: buildAdminAccount(),
    responses: { [ROSTER_ROUTE]: listMembers },
  });
  await screen.findAllByText('Marisol Reyes');
  MemberAvatar.mockClear();

  availability = 'tentative';
  await act(() => queryClient.refetchQueries({ queryKey: ['roster'] }));

  await screen.findByText('Tentative');
  expect(MemberAvatar.mock.calls.map(([{ member }]) => member.id)).toEqual(['changed']);
});
