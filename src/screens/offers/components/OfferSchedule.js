import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { countMinutesUntil, getReportTimeZone } from '../offerTime';
import { DatesRow, ReportRow } from './ScheduleRows';

/** `isExpected` is true while the worker may still have to report. */
export function OfferSchedule({ opportunity, isExpected, now }) {
  const { t } = useTranslation('offers');
  const { formatDuration } = useFormat();
  const reportAt = opportunity.reportAt ?? opportunity.startsAt;
  const minuteCount = countMinutesUntil(reportAt, now);
  const countdown =
    minuteCount > 0
      ? t('schedule.reportIn', { duration: formatDuration(minuteCount) })
      : t('schedule.reportNow');

  return (
    <RowGroup>
      <ReportRow
        reportAt={reportAt}
        timeZone={getReportTimeZone(opportunity)}
        subtitle={isExpected ? countdown : undefined}
      />
      <DatesRow schedule={opportunity} />
    </RowGroup>
  );
}
