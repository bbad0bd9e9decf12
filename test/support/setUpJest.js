import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { version as reactNativeVersion } from 'react-native/package.json';
import { i18n } from '../../src/i18n';
import { clearConditionalRequests } from '../../src/services/conditionalRequests';
import { useConnectionStore } from '../../src/store/connectionStore';
import { useLinkStore } from '../../src/store/linkStore';
import { useOverlayStore } from '../../src/store/overlayStore';
import { usePreferenceStore } from '../../src/store/preferenceStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { useToastStore } from '../../src/store/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('./FakeFlashList').FakeFlashList }));
// The real component sets state after its font loads, outside act().
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

configure({ asyncUtilTimeout: 10_000 });

// By default React Query notifies components from a timer, which fires after act() has ended.
notifyManager.setScheduler(queueMicrotask);

// The preset reports version 1000.0.0, for which the stack navigator uses a deprecated module.
const [major, minor, patch] = reactNativeVersion.split('.').map(Number);
Platform.constants.reactNativeVersion = { major, minor, patch };

const STORES = [
  useConnectionStore,
  useLinkStore,
  useOverlayStore,
  usePreferenceStore,
  useSessionStore,
  useToastStore,
];

beforeEach(async () => {
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
  clearConditionalRequests();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
