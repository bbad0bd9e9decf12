import { alertPermission } from './alertPermission';
import { backButton } from './backButton';
import { calendar } from './calendar';
import { DatePicker } from './DatePicker';
import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { links } from './links';
import { readLocale } from './locale';
import { location } from './location';
import { MapView } from './MapView';
import { createMediaPicker } from './mediaPicker';
import { network } from './network';
import { createPushGateway } from './pushGateway';
import { secureStore } from './secureStore';
import { holdSplashScreen } from './splashScreen';
import { VideoPlayer } from './VideoPlayer';

/**
 * Builds the device adapters that screens reach through `usePlatform`. `videoCompressor` is a
 * parameter because its native module is not part of Expo Go.
 */
export function createNativePlatform({ apiUrl, videoCompressor }) {
  return {
    alertPermission,
    apiUrl,
    backButton,
    calendar,
    DatePicker,
    fileTransfer,
    haptics,
    links,
    locale: readLocale(),
    location,
    MapView,
    mediaPicker: createMediaPicker({ videoCompressor }),
    network,
    pushGateway: createPushGateway({ apiUrl, secureStore }),
    secureStore,
    splashScreen: holdSplashScreen(),
    VideoPlayer,
  };
}
