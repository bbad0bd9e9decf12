import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../index';
import { apiClient } from '../src/services/apiClient';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://api.example.com' } },
}));
// jest-expo supplies no native module for these packages.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-maps', () => ({}));

jest.useFakeTimers();

const [[ProductionApp]] = registerRootComponent.mock.calls;

it('starts at Sign in with the native platform and the configured API', async () => {
  render(<ProductionApp />);

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  expect(apiClient.defaults.baseURL).toBe('https://api.example.com');
});
