import { act, screen, userEvent } from '@testing-library/react-native';
import { addMinutes, differenceInMinutes } from 'date-fns';
import { buildAssignment } from '../../../../test/support/assignmentRecords';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { useConnectionStore } from '../../../store/connectionStore';
import { AssignmentScreen } from '../AssignmentScreen';

const ON_MY_WAY_ROUTE = 'POST /assignments/offer-1/on-my-way';
const ARRIVE_ROUTE = 'POST /assignments/offer-1/arrive';
// The location card's distance is not under test, and would arrive after a test has ended.
const PENDING_LOCATION = { getPermission: () => new Promise(() => {}) };

function renderAssignment(overrides, platform) {
  const assignment = buildAssignment(overrides);
  return renderScreen(AssignmentScreen, {
    params: { offerId: 'offer-1' },
    responses: { 'GET /assignments/offer-1': assignment, [ON_MY_WAY_ROUTE]: assignment },
    platform: { location: PENDING_LOCATION, ...platform },
  });
}

describe('AssignmentScreen', () => {
  it('counts down to the report time', async () => {
    await renderAssignment();

    expect(await screen.findByText('Report in 2 hours')).toBeOnTheScreen();
  });

  it('sends the chosen travel time as an arrival time', async () => {
    const { listRequests } = await renderAssignment();
    await pressButton('On my way');
    await userEvent.press(await screen.findByRole('checkbox', { name: '45 min' }));

    await pressButton('Send arrival time');

    await screen.findByText('Arrival time sent');
    const [{ body }] = listRequests(ON_MY_WAY_ROUTE);
    expect(
      differenceInMinutes(body.expectedArrivalAt, new Date(), { roundingMethod: 'ceil' }),
    ).toBe(45);
  });

  it('warns when the arrival is after the report time', async () => {
    await renderAssignment({ startsAt: addMinutes(new Date(), 10).toISOString() });

    await pressButton('On my way');

    expect(await screen.findByText(/after the report time/)).toBeOnTheScreen();
  });

  it('sends no arrival while offline', async () => {
    const { listRequests } = await renderAssignment();
    await screen.findByText('Cedar Butte Fire');
    await act(() => useConnectionStore.setState({ hasNetwork: false }));

    await pressButton('Arrived');

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
    expect(listRequests(ARRIVE_ROUTE)).toEqual([]);
  });

  it('offers no withdrawal after check-in', async () => {
    await renderAssignment({ stage: 'checked_in' });

    await screen.findByText("You're checked in");

    expect(screen.queryByText('Withdraw from assignment')).toBeNull();
  });

  it('adds the report location to the calendar event', async () => {
    const addEvent = jest.fn().mockResolvedValue('saved');
    await renderAssignment({}, { calendar: { addEvent } });

    await pressButton(/Add to calendar/);

    await screen.findByText('Added to your calendar');
    expect(addEvent).toHaveBeenCalledWith(
      expect.objectContaining({ location: 'The shop (44.05, -121.31)' }),
    );
  });

  it('links to Settings when calendar access is denied', async () => {
    await renderAssignment({}, { calendar: { addEvent: async () => 'denied' } });

    await pressButton(/Add to calendar/);

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});
