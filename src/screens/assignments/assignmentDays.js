import { clamp, differenceInHours } from 'date-fns';
import { countDaysBetween, splitTimestamp } from '../../utils/dates';

const HOURS_PER_DAY = 24;
// Fourteen days that span the end of daylight saving time last one hour longer.
const DAYLIGHT_SAVING_HOURS = 1;

/** Counts a started 24-hour period as a day. */
export function countAssignmentDays({ startsAt, endsAt }) {
  const hourCount = differenceInHours(endsAt, startsAt) - DAYLIGHT_SAVING_HOURS;
  return Math.max(1, Math.ceil(hourCount / HOURS_PER_DAY));
}

/** Returns the day that `now` falls on. Day 1 is the calendar date of the start. */
export function getAssignmentDay(schedule, now) {
  const { startsAt, endsAt, timeZone } = schedule;
  const firstDate = splitTimestamp(startsAt, timeZone).date;
  const currentDate = splitTimestamp(clamp(now, { start: startsAt, end: endsAt }), timeZone).date;
  return Math.min(countDaysBetween(firstDate, currentDate) + 1, countAssignmentDays(schedule));
}
