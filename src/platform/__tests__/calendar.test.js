import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from '../calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved', id: 'event-1' })),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Cedar Butte Fire',
  startsAt: '2027-08-10T06:00:00.000Z',
  endsAt: '2027-08-24T06:00:00.000Z',
  timeZone: 'America/Los_Angeles',
};

function setSystem(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

describe('calendar.addEvent', () => {
  it.each([
    ['android', 34],
    ['ios', '17.4'],
  ])('opens the form without a permission request on %s %s', async (name, version) => {
    setSystem(name, version);

    expect(await calendar.addEvent(EVENT)).toBe('saved');
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });

  it('passes the time range and its zone', async () => {
    setSystem('android', 34);

    await calendar.addEvent(EVENT);

    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        startDate: new Date(EVENT.startsAt),
        endDate: new Date(EVENT.endsAt),
        timeZone: EVENT.timeZone,
      }),
    );
  });

  it.each([
    [true, 'saved'],
    [false, 'denied'],
  ])('on iOS 16 with granted %s resolves to %s', async (granted, expectedResult) => {
    setSystem('ios', '16.7');
    requestCalendarPermissionsAsync.mockResolvedValue({ granted });

    expect(await calendar.addEvent(EVENT)).toBe(expectedResult);
  });
});
