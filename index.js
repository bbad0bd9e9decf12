import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './App';
import { createNativePlatform } from './src/platform';
import { videoCompressor } from './src/platform/videoCompressor';

const platform = createNativePlatform({
  apiUrl: Constants.expoConfig.extra.apiUrl,
  videoCompressor,
});

registerRootComponent(() => <App platform={platform} />);
