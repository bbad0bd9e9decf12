import { sendSMSAsync } from 'expo-sms';
import { Linking, Platform } from 'react-native';
import { links } from '../links';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn(async () => ({ result: 'cancelled' })) }));

it('dials a number without its punctuation', async () => {
  await links.callPhone('+1 (541) 555-0142');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+15415550142');
});

it('opens a text message to a number without its punctuation', async () => {
  await links.composeSms('541-555-0142', 'Open Handline');

  expect(sendSMSAsync).toHaveBeenCalledWith('5415550142', 'Open Handline');
});

it('returns the result of a text message', async () => {
  expect(await links.composeSms('541-555-0142', 'Open Handline')).toBe('cancelled');
});

it('encodes the label in the maps URL', async () => {
  await links.openMaps({ lat: 44.05, lng: -121.3, label: 'Shop & yard (north)' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps://?ll=44.05,-121.3&q=Shop%20%26%20yard%20north',
      android: 'geo:0,0?q=44.05,-121.3(Shop%20%26%20yard%20north)',
    }),
  );
});

it('reports the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('handline://offers/1');

  const url = await new Promise((resolve) => links.subscribe(resolve));

  expect(url).toBe('handline://offers/1');
});
