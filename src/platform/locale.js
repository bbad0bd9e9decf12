import { getLocales } from 'expo-localization';

const MILE_REGION_CODES = ['US', 'GB', 'PR'];

export function readLocale() {
  const [{ languageCode, regionCode }] = getLocales();
  return { languageCode, distanceUnit: MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km' };
}
