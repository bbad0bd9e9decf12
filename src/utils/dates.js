import {
  addDays,
  addMilliseconds,
  differenceInCalendarDays,
  eachDayOfInterval,
  format,
  parseISO,
} from 'date-fns';
import { formatInTimeZone, fromZonedTime, getTimezoneOffset } from 'date-fns-tz';

// A "date" is a 'YYYY-MM-DD' string, a "time" is 'HH:mm' and a "timestamp" is an ISO instant.
const DATE_PATTERN = 'yyyy-MM-dd';

export function toDateString(localDate) {
  return format(localDate, DATE_PATTERN);
}

export function getToday() {
  return toDateString(new Date());
}

export function addDaysToDate(date, dayCount) {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Negative when `lastDate` is before `firstDate`. */
export function countDaysBetween(firstDate, lastDate) {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate));
}

export function listDates(firstDate, lastDate) {
  return eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).map(
    toDateString,
  );
}

/** Returns the wall-clock `{ date, time }` of `timestamp` in `timeZone`. */
export function splitTimestamp(timestamp, timeZone) {
  // formatInTimeZone's own time is an hour late within the daylight saving gap of the phone's zone.
  const offsetMs = getTimezoneOffset(formatInTimeZone(timestamp, timeZone, 'xxx'));
  const wallClock = addMilliseconds(timestamp, offsetMs).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

/** Returns the timestamp of a wall-clock `{ date, time }` in `timeZone`. */
export function joinTimestamp({ date, time }, timeZone) {
  return fromZonedTime(`${date}T${time}:00`, timeZone).toISOString();
}
