import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { location, POSITION_TIMEOUT_MS } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

describe('location', () => {
  it.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['askable', { granted: false, canAskAgain: true }],
    ['blocked', { granted: false, canAskAgain: false }],
  ])('reports the permission as %s for %j', async (expectedPermission, response) => {
    requestForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.requestPermission()).toBe(expectedPermission);
  });

  it('prefers the last known position for distances', async () => {
    getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 44, longitude: -121 } });

    expect(await location.getApproximatePosition()).toEqual({ lat: 44, lng: -121 });
  });

  it('reads a new position when none is known', async () => {
    getLastKnownPositionAsync.mockResolvedValue(null);
    getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 45, longitude: -122 } });

    expect(await location.getApproximatePosition()).toEqual({ lat: 45, lng: -122 });
  });

  it('rejects when no fix arrives before the timeout', async () => {
    jest.useFakeTimers();
    getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const position = location.getPrecisePosition();
    jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

    await expect(position).rejects.toThrow('no position within');
  });
});
