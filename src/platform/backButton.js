import { BackHandler } from 'react-native';

export const backButton = {
  /** Consumes Android's back button until the returned function is called. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
