import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { alertPermission } from '../alertPermission';
import { createNotificationChannels } from '../notificationChannels';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('../notificationChannels', () => ({ createNotificationChannels: jest.fn() }));

it('reports a blocked permission', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await alertPermission.get()).toEqual({ isGranted: false, canAskAgain: false });
});

it('prompts only after the channels exist', async () => {
  const completedSteps = [];
  createNotificationChannels.mockImplementation(() =>
    Promise.resolve().then(() => completedSteps.push('channels')),
  );
  requestPermissionsAsync.mockImplementation(async () => {
    completedSteps.push('prompt');
    return { granted: true, canAskAgain: true };
  });

  await alertPermission.request();

  expect(completedSteps).toEqual(['channels', 'prompt']);
});
