import { sendSMSAsync } from 'expo-sms';
import { Linking, Platform, Share } from 'react-native';

const toDialableNumber = (phone) => phone.replace(/[^\d+]/g, '');

function buildMapsUrl({ lat, lng, label }) {
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URL.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `maps://?ll=${lat},${lng}&q=${encodedLabel}`
    : `geo:0,0?q=${lat},${lng}(${encodedLabel})`;
}

export const links = {
  callPhone: (phone) => Linking.openURL(`tel:${toDialableNumber(phone)}`),
  openMaps: (location) => Linking.openURL(buildMapsUrl(location)),
  openSettings: () => Linking.openSettings(),
  shareText: (message) => Share.share({ message }),

  /** Resolves to 'sent' or 'cancelled' on iOS, and to 'unknown' on Android. */
  async composeSms(phone, message) {
    return (await sendSMSAsync(toDialableNumber(phone), message)).result;
  },

  /** Calls `listener(url)` for the link that launched the app and for each later one. */
  subscribe(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
