import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { countAssignmentDays } from '../../assignments/assignmentDays';
import { useOpportunityText } from '../hooks/useOpportunityText';

/** Dates and openings, and the report details when the server sent them. */
export function OpportunityFacts({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const { formatDateTime, formatSchedule, formatTime } = useFormat();
  const { describeOpenings, describeProgress } = useOpportunityText();
  const { startsAt, endsAt, timeZone, reportAt, reportTimeZone } = opportunity;

  const dayCount = countAssignmentDays(opportunity);
  const timeText =
    dayCount === 1
      ? `${formatTime(startsAt, timeZone)} – ${formatTime(endsAt, timeZone)}`
      : joinDetails(
          t('time.days', { count: dayCount }),
          t('detail.starts', { time: formatTime(startsAt, timeZone) }),
        );
  const orderNumbers = joinDetails(opportunity.incidentNumber, opportunity.requestNumber);

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="calendar-outline" />}
        title={formatSchedule(opportunity)}
        subtitle={timeText}
      />
      <ListRow
        leading={<IconTile icon="people-outline" />}
        title={describeOpenings(opportunity)}
        subtitle={describeProgress(opportunity)}
      />
      {reportAt ? (
        <ListRow
          leading={<IconTile icon="alarm-outline" />}
          title={t('detail.report', { time: formatDateTime(reportAt, reportTimeZone ?? timeZone) })}
        />
      ) : null}
      {opportunity.incidentName || orderNumbers ? (
        <ListRow
          leading={<IconTile icon="flame-outline" />}
          title={opportunity.incidentName ?? t('detail.incident')}
          subtitle={orderNumbers}
        />
      ) : null}
    </RowGroup>
  );
}
