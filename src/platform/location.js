import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const MAX_POSITION_AGE_MS = 15 * 60_000;
export const POSITION_TIMEOUT_MS = 15_000;

/** @returns {'granted' | 'askable' | 'blocked'} Only Settings can change 'blocked'. */
function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

function convertPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}

// expo-location has no timeout option and can wait indefinitely without a fix.
function readPosition(options) {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}

export const location = {
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),

  /** A recent or coarse position, for distances. It shows no system dialog. */
  async getApproximatePosition() {
    const recentPosition = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return convertPosition(
      recentPosition ??
        (await readPosition({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })),
    );
  },

  getPrecisePosition: async () => convertPosition(await readPosition({ accuracy: Accuracy.High })),
};
