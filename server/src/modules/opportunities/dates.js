import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

/** Returns the calendar date, as 'YYYY-MM-DD', of `timestamp` in `timeZone`. */
export function getLocalDate(timestamp, timeZone) {
  return format(timestamp, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** Returns the first and last calendar dates that a time range covers in its time zone. */
export function getDateRange({ startsAt, endsAt, timeZone }) {
  return { firstDate: getLocalDate(startsAt, timeZone), lastDate: getLocalDate(endsAt, timeZone) };
}
