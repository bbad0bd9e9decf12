import { differenceInMinutes, format, parseISO } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { countDaysBetween, splitTimestamp, toDateString } from './dates';
import { preventWrapping } from './text';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_DAY_COUNT = 7;

const PATTERNS = {
  en: {
    locale: enUS,
    full: 'MMM d, yyyy',
    short: 'MMM d',
    weekday: 'EEE MMM d',
    month: 'MMMM yyyy',
  },
  es: { locale: es, full: 'd MMM yyyy', short: 'd MMM', weekday: 'EEE d MMM', month: 'MMMM yyyy' },
};

const timeFormatByZone = new Map();

// date-fns-tz reads the zone name from formatToParts, which Hermes on iOS cuts from GMT+10 to GMT.
function getTimeFormat(timeZone) {
  if (!timeFormatByZone.has(timeZone)) {
    const options = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short', timeZone };
    timeFormatByZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return timeFormatByZone.get(timeZone);
}

export function createDateFormatters(language, t) {
  const { locale, ...patterns } = PATTERNS[language];

  /** @param {'full' | 'short' | 'weekday' | 'month'} [style] */
  function formatDate(date, style = 'full') {
    return format(parseISO(date), patterns[style], { locale });
  }

  /** 'Aug 9 – 23', 'Aug 28 – Sep 3', or with years when the range is not in the current year. */
  function formatDateRange(firstDate, lastDate) {
    const currentYear = String(new Date().getFullYear());
    const isCurrentYear = firstDate.startsWith(currentYear) && lastDate.startsWith(currentYear);
    const style = isCurrentYear ? 'short' : 'full';
    if (firstDate === lastDate) return formatDate(firstDate, style);

    const [first, last] = [firstDate, lastDate].map((date) => formatDate(date, style));
    if (!isCurrentYear || firstDate.slice(0, 7) !== lastDate.slice(0, 7))
      return `${first} – ${last}`;
    return language === 'es'
      ? `${parseISO(firstDate).getDate()} – ${last}`
      : `${first} – ${parseISO(lastDate).getDate()}`;
  }

  /** The date range of a record, in its own time zone. */
  function formatSchedule({ startsAt, endsAt, timeZone }) {
    return formatDateRange(
      splitTimestamp(startsAt, timeZone).date,
      splitTimestamp(endsAt, timeZone).date,
    );
  }

  /** '11:00 PM PDT' */
  function formatTime(timestamp, timeZone) {
    return preventWrapping(getTimeFormat(timeZone).format(new Date(timestamp)));
  }

  /** 'PDT' */
  function formatTimeZone(timestamp, timeZone) {
    return formatTime(timestamp, timeZone).split(/\s/).at(-1);
  }

  /** 'Mon Aug 9, 11:00 PM PDT' */
  function formatDateTime(timestamp, timeZone) {
    const { date } = splitTimestamp(timestamp, timeZone);
    return `${formatDate(date, 'weekday')}, ${formatTime(timestamp, timeZone)}`;
  }

  /** '23:00' → '11:00 PM' */
  function formatClockTime(time) {
    return format(parseISO(`2000-01-01T${time}`), 'h:mm a');
  }

  /** '27 min', '2 hours', '1 hr 46 min', '3 days' */
  function formatDuration(minuteCount) {
    if (minuteCount < MINUTES_PER_HOUR) return t('time.minutes', { count: minuteCount });
    if (minuteCount >= 2 * MINUTES_PER_DAY) {
      return t('time.days', { count: Math.round(minuteCount / MINUTES_PER_DAY) });
    }
    const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = minuteCount % MINUTES_PER_HOUR;
    return minutes
      ? t('time.hoursAndMinutes', { hours, minutes })
      : t('time.hours', { count: hours });
  }

  /** 'just now', '9 min ago', '3 hours ago', 'yesterday', then the date. */
  function formatAge(timestamp, now = new Date()) {
    const minuteCount = differenceInMinutes(now, timestamp);
    if (minuteCount < 1) return t('time.justNow');
    if (minuteCount < MINUTES_PER_HOUR) return t('time.minutesAgo', { count: minuteCount });
    if (minuteCount < MINUTES_PER_DAY) {
      return t('time.hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    }
    const date = toDateString(timestamp);
    const dayCount = countDaysBetween(date, toDateString(now));
    return dayCount <= MAX_RELATIVE_DAY_COUNT
      ? t('time.daysAgo', { count: dayCount })
      : formatDate(date);
  }

  function formatWeekdayInitial(date) {
    return format(parseISO(date), 'EEEEE', { locale }).toUpperCase();
  }

  return {
    formatDate,
    formatDateRange,
    formatSchedule,
    formatTime,
    formatTimeZone,
    formatDateTime,
    formatClockTime,
    formatDuration,
    formatAge,
    formatWeekdayInitial,
  };
}
