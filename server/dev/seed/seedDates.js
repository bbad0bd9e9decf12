import { addDays } from 'date-fns';
import { getLocalDate } from '../../src/modules/opportunities/dates.js';

const SEED_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Returns the 'YYYY-MM-DD' date that is `dayOffset` days from today on the developer's machine. */
export function getSeedDate(clock, dayOffset) {
  return getLocalDate(addDays(clock.now(), dayOffset), SEED_TIME_ZONE);
}
