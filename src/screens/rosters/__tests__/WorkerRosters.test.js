import { screen, userEvent, within } from '@testing-library/react-native';
import { format } from 'date-fns';
import { buildAccount } from '../../../../test/support/records';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage } from '../../../../test/support/stubApi';
import { getToday } from '../../../utils/dates';
import { RostersScreen } from '../RostersScreen';
import { buildCalendar, buildMembership } from './records';

const ACCEPT_ROUTE = 'POST /memberships/membership-1/accept';
const todayLabel = format(new Date(), 'MMM d, yyyy');

function renderRosters({ memberships = [], calendar, phone = null } = {}) {
  return renderScreen(RostersScreen, {
    account: buildAccount({ phone }),
    responses: {
      'GET /me/memberships': createPage(memberships),
      'GET /me/availability': buildCalendar(calendar),
      'PUT /me/availability': buildCalendar(),
    },
  });
}

it('offers a join code to a worker without rosters', async () => {
  const { getCurrentRoute } = await renderRosters();

  await pressButton('Enter a join code');

  expect(getCurrentRoute().name).toBe('JoinRoster');
});

it('shares the phone number by default when an invite is accepted', async () => {
  const { listRequests } = await renderRosters({
    memberships: [buildMembership({ status: 'invited' })],
    phone: '5415550142',
  });

  await pressButton('Accept');

  expect(listRequests(ACCEPT_ROUTE)).toMatchObject([{ body: { sharePhone: true } }]);
});

it('asks for a missing phone number before accepting', async () => {
  const { listRequests } = await renderRosters({
    memberships: [buildMembership({ status: 'invited' })],
  });

  await pressButton('Accept');

  expect(listRequests(ACCEPT_ROUTE)).toEqual([]);
});

it('marks the tapped date', async () => {
  const { listRequests } = await renderRosters();

  await pressButton(todayLabel);
  await userEvent.press(
    within(screen.getByLabelText('Set availability')).getByRole('button', { name: 'Tentative' }),
  );

  await screen.findByText('Availability saved');
  expect(listRequests('PUT /me/availability')).toMatchObject([
    { body: { days: [{ date: getToday(), state: 'tentative' }] } },
  ]);
});

it("shows an assignment instead of the worker's own mark", async () => {
  const date = getToday();
  const calendar = {
    days: [{ date, state: 'available' }],
    assignments: [{ firstDate: date, lastDate: date, isElsewhere: false }],
  };

  await renderRosters({ calendar });

  expect(await screen.findByLabelText(`${todayLabel}, Assigned`)).toBeOnTheScreen();
});
