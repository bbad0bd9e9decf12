const { version } = require('./package.json');

const HEADER_COLOR = '#1A1A1A';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const baseConfig = {
  name: 'Handline',
  slug: 'handline',
  scheme: 'handline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: 'app.handline.mobile',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.handline.mobile',
    // A backup would copy the offline cache, which holds other people's phone numbers.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#E85D27',
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera on Android 9 and older.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: HEADER_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#E85D27' }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Handline uses the camera to photograph your cards, evaluations and posts.',
        photosPermission: 'Handline uploads the photos and videos that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Handline uses your location to show work near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: 'Handline adds an assignment to your calendar when you ask.',
        calendarPermission: 'Handline adds an assignment to your calendar when you ask.',
        remindersPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    'expo-background-task',
    'expo-video',
    '@react-native-community/datetimepicker',
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

function createReleaseConfig() {
  const apiUrl = process.env.API_URL;
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`API_URL must be an https URL, received ${apiUrl}`);
  }
  return { ...baseConfig, extra: { ...baseConfig.extra, apiUrl } };
}

module.exports = Object.assign(createReleaseConfig, { baseConfig });
