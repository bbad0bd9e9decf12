import { differenceInMinutes, isBefore } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { splitTimestamp } from '../../../utils/dates';
import { countAssignmentDays, getAssignmentDay } from '../assignmentDays';

/**
 * Describes where the current time lies in `{ startsAt, endsAt, timeZone }`. `phase` is 'upcoming',
 * 'running' or 'ended', and `label` reads 'Report in 2 hours', 'Day 6 of 14' or 'Ended Aug 23'.
 */
export function useScheduleProgress(schedule) {
  const { t } = useTranslation('assignments');
  const { formatDate, formatDuration } = useFormat();
  const now = useNow();
  const { startsAt, endsAt, timeZone } = schedule;
  const dayCount = countAssignmentDays(schedule);

  if (isBefore(now, startsAt)) {
    const duration = formatDuration(differenceInMinutes(startsAt, now, { roundingMethod: 'ceil' }));
    return { phase: 'upcoming', day: 0, dayCount, label: t('progress.reportIn', { duration }) };
  }
  if (isBefore(now, endsAt)) {
    const day = getAssignmentDay(schedule, now);
    return { phase: 'running', day, dayCount, label: t('progress.day', { day, dayCount }) };
  }
  const date = formatDate(splitTimestamp(endsAt, timeZone).date, 'short');
  return { phase: 'ended', day: dayCount, dayCount, label: t('progress.ended', { date }) };
}
