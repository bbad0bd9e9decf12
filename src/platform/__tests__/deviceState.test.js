import NetInfo from '@react-native-community/netinfo';
import { notificationAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { BackHandler } from 'react-native';
import { backButton } from '../backButton';
import { haptics } from '../haptics';
import { readLocale } from '../locale';
import { network } from '../network';
import { secureStore } from '../secureStore';
import { holdSplashScreen } from '../splashScreen';

jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success' },
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('network reports isConnected %s as %s', (isConnected, expectedHasNetwork) => {
  const listener = jest.fn();
  network.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedHasNetwork);
});

it.each([
  ['US', 'mi'],
  ['MX', 'km'],
])('locale of region %s uses %s', (regionCode, expectedUnit) => {
  getLocales.mockReturnValue([{ languageCode: 'es', regionCode }]);

  expect(readLocale()).toEqual({ languageCode: 'es', distanceUnit: expectedUnit });
});

it('secureStore keeps a value on this device, readable while it is locked', async () => {
  await secureStore.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('backButton consumes the press', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  backButton.subscribe(listener);

  const isConsumed = addEventListener.mock.lastCall[1]();

  expect([isConsumed, listener.mock.calls.length]).toEqual([true, 1]);
});

it('haptics plays the success pattern', () => {
  haptics.notifySuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('splashScreen stays visible until it is hidden', () => {
  holdSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
});
