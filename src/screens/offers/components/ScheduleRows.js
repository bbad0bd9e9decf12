import { isPast } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { countDaysBetween, splitTimestamp } from '../../../utils/dates';
import { capitalizeText, joinDetails } from '../../../utils/text';
import { countAssignmentDays } from '../../assignments/assignmentDays';

const REPORT_KEYS_BY_DAY_OFFSET = ['schedule.reportToday', 'schedule.reportTomorrow'];

const getDate = (timestamp, timeZone) => splitTimestamp(timestamp, timeZone).date;

export function ReportRow({ reportAt, timeZone, subtitle }) {
  const { t } = useTranslation('offers');
  const { formatDateTime, formatTime } = useFormat();
  const now = useNow();
  const dayOffset = countDaysBetween(getDate(now, timeZone), getDate(reportAt, timeZone));
  const relativeKey = REPORT_KEYS_BY_DAY_OFFSET[dayOffset];

  return (
    <ListRow
      leading={<IconTile icon="alarm-outline" />}
      title={
        relativeKey
          ? t(relativeKey, { time: formatTime(reportAt, timeZone) })
          : t('schedule.report', { time: formatDateTime(reportAt, timeZone) })
      }
      subtitle={subtitle}
    />
  );
}

/** `actionLabel` names what `onPress` does. */
export function DatesRow({ schedule, actionLabel, onPress }) {
  const { t } = useTranslation('offers');
  const { formatDate, formatSchedule, formatTime } = useFormat();
  const { startsAt, endsAt, timeZone } = schedule;
  const dates = [...new Set([getDate(startsAt, timeZone), getDate(endsAt, timeZone)])];
  // Weekdays help to plan ahead; a past schedule needs its year instead.
  const title = isPast(endsAt)
    ? formatSchedule(schedule)
    : capitalizeText(dates.map((date) => formatDate(date, 'weekday')).join(' – '));
  const duration =
    dates.length > 1
      ? t('time.days', { count: countAssignmentDays(schedule) })
      : t('schedule.until', { time: formatTime(endsAt, timeZone) });

  return (
    <ListRow
      leading={<IconTile icon="calendar-outline" />}
      title={title}
      subtitle={joinDetails(duration, actionLabel)}
      onPress={onPress}
    />
  );
}
