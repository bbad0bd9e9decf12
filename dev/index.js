import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../App';

// The API runs on the machine that serves this bundle.
const buildApiUrl = (hostname) => `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

function createBrowserPlatform() {
  const { createFakePlatform } = require('./createFakePlatform');
  // End-to-end tests set handlineApiUrl and drive the fakes through handlinePlatform.
  window.handlinePlatform = createFakePlatform({
    apiUrl: window.handlineApiUrl ?? buildApiUrl(window.location.hostname),
  });
  return window.handlinePlatform;
}

function createPhonePlatform() {
  const { createNativePlatform } = require('../src/platform');
  return createNativePlatform({
    apiUrl: buildApiUrl(Constants.expoConfig.hostUri.split(':')[0]),
    videoCompressor: isRunningInExpoGo()
      ? require('./passThroughVideoCompressor').passThroughVideoCompressor
      : require('../src/platform/videoCompressor').videoCompressor,
  });
}

const platform = Platform.OS === 'web' ? createBrowserPlatform() : createPhonePlatform();

registerRootComponent(() => <App platform={platform} />);
