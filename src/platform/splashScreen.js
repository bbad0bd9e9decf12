import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen until `hide`, so that a signed-in user never sees Sign in flash. */
export function holdSplashScreen() {
  preventAutoHideAsync();
  return { hide };
}
