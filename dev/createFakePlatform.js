import AsyncStorage from '@react-native-async-storage/async-storage';
import { readLocale } from '../src/platform/locale';
import { createFakeAlertPermission } from './fakeAlertPermission';
import { fakeCalendar } from './fakeCalendar';
import { FakeDatePicker } from './FakeDatePicker';
import { fakeFileTransfer } from './fakeFileTransfer';
import { createFakeLinks } from './fakeLinks';
import { fakeLocation } from './fakeLocation';
import { FakeMapView } from './FakeMapView';
import { fakeMediaPicker } from './fakeMediaPicker';
import { fakeNetwork } from './fakeNetwork';
import { createFakePushGateway } from './fakePushGateway';
import { FakeVideoPlayer } from './FakeVideoPlayer';

const fakeSecureStore = {
  getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
  deleteItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
};

/** The stand-in for src/platform in the browser preview and in screen tests. */
export function createFakePlatform({ apiUrl }) {
  return {
    alertPermission: createFakeAlertPermission(),
    apiUrl,
    backButton: { subscribe: () => () => {} },
    calendar: fakeCalendar,
    DatePicker: FakeDatePicker,
    fileTransfer: fakeFileTransfer,
    haptics: { notifySuccess: () => {} },
    links: createFakeLinks(),
    locale: readLocale(),
    location: fakeLocation,
    MapView: FakeMapView,
    mediaPicker: fakeMediaPicker,
    network: fakeNetwork,
    pushGateway: createFakePushGateway(),
    secureStore: fakeSecureStore,
    splashScreen: { hide: () => {} },
    VideoPlayer: FakeVideoPlayer,
  };
}
