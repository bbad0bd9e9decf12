import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { countDaysBetween, splitTimestamp } from '../../../utils/dates';
import { capitalizeText, joinDetails } from '../../../utils/text';
import { countAssignmentDays } from '../../assignments/assignmentDays';
import { countMinutesUntil, getReportTimeZone } from '../offerTime';

const REPORT_KEYS_BY_DAY_OFFSET = ['offer.reportToday', 'offer.reportTomorrow'];

const getDate = (timestamp, timeZone) => splitTimestamp(timestamp, timeZone).date;

function ReportRow({ opportunity, isExpected, now }) {
  const { t } = useTranslation('offers');
  const { formatDateTime, formatDuration, formatTime } = useFormat();
  const reportAt = opportunity.reportAt ?? opportunity.startsAt;
  const timeZone = opportunity.reportAt ? getReportTimeZone(opportunity) : opportunity.timeZone;
  const dayOffset = countDaysBetween(getDate(now, timeZone), getDate(reportAt, timeZone));
  const relativeKey = REPORT_KEYS_BY_DAY_OFFSET[dayOffset];
  const minuteCount = countMinutesUntil(reportAt, now);
  const urgency =
    minuteCount > 0
      ? t('offer.reportIn', { duration: formatDuration(minuteCount) })
      : t('offer.reportNow');

  return (
    <ListRow
      leading={<IconTile icon="alarm-outline" />}
      title={
        relativeKey
          ? t(relativeKey, { time: formatTime(reportAt, timeZone) })
          : t('offer.report', { time: formatDateTime(reportAt, timeZone) })
      }
      subtitle={isExpected ? urgency : undefined}
    />
  );
}

function DatesRow({ opportunity: { startsAt, endsAt, timeZone } }) {
  const { t } = useTranslation('offers');
  const { formatDate, formatTime } = useFormat();
  const dates = [...new Set([getDate(startsAt, timeZone), getDate(endsAt, timeZone)])];
  const length =
    dates.length > 1
      ? t('time.days', { count: countAssignmentDays({ startsAt, endsAt }) })
      : t('offer.until', { time: formatTime(endsAt, timeZone) });

  return (
    <ListRow
      leading={<IconTile icon="calendar-outline" />}
      title={capitalizeText(dates.map((date) => formatDate(date, 'weekday')).join(' – '))}
      subtitle={length}
    />
  );
}

/** `isExpected` is true while the worker may still have to report. */
export function OfferSchedule({ opportunity, isExpected, now }) {
  return (
    <RowGroup>
      <ReportRow opportunity={opportunity} isExpected={isExpected} now={now} />
      <DatesRow opportunity={opportunity} />
    </RowGroup>
  );
}

/** The fire itself, when the crew meets elsewhere or dispatch gave order numbers. */
export function IncidentSummary({ opportunity }) {
  const { title, incidentName, incidentNumber, requestNumber, location } = opportunity;
  if (!opportunity.reportLocation && !incidentNumber && !requestNumber) return null;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="flame-outline" />}
        title={joinDetails(incidentName !== title && incidentName, location.label)}
        subtitle={joinDetails(incidentNumber, requestNumber)}
      />
    </RowGroup>
  );
}
