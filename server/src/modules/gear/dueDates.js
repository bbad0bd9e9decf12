import { getLocalDate } from '../opportunities/dates.js';

// A company has no time zone. The westernmost one with crews keeps gear from being overdue early.
const DUE_DATE_TIME_ZONE = 'Pacific/Honolulu';

/** Returns the calendar date before which a `dueBack` is overdue. */
export function getOverdueCutoffDate(clock) {
  return getLocalDate(clock.now(), DUE_DATE_TIME_ZONE);
}
