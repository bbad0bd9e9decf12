import { find as findTimeZones } from 'geo-tz';

/** Returns the IANA time zone at a coordinate. Open water has an `Etc/GMT` zone. */
export function getTimeZone({ lat, lng }) {
  return findTimeZones(lat, lng)[0];
}
