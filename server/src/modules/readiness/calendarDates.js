import { addDays, formatISO, parseISO } from 'date-fns';
import { getLocalDate } from '../opportunities/dates.js';

/** Returns the clock's UTC date as 'YYYY-MM-DD'. */
export function getCurrentDate({ clock }) {
  return getLocalDate(clock.now(), 'UTC');
}

/** Adds `dayCount` days to a 'YYYY-MM-DD' date. */
export function addCalendarDays(date, dayCount) {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}
