import { max } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconText, ProgressBar, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { useScheduleProgress } from '../hooks/useScheduleProgress';

function CheckInProgress({ incident: { crew, assignedCount, checkedInCount } }) {
  const { t } = useTranslation('assignments');
  const approachingCount = crew.filter(({ stage }) =>
    ['on_the_way', 'arrived'].includes(stage),
  ).length;
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="secondary" color="text">
          {t('incident.checkedIn')}
        </Text>
        <Text variant="label">{`${checkedInCount} / ${assignedCount}`}</Text>
      </Row>
      <ProgressBar
        label={t('incident.checkedIn')}
        segments={[
          { value: checkedInCount, color: 'success' },
          { value: approachingCount, color: 'pending' },
        ]}
        total={assignedCount}
      />
    </Column>
  );
}

/** Returns the incident's time range; once the whole crew has left, it ends with the last one. */
function getSchedule(incident) {
  const hasEnded = incident.assignedCount === 0 && incident.crew.length > 0;
  if (!hasEnded) return incident;
  return { ...incident, endsAt: max(incident.crew.map(({ endsAt }) => endsAt)) };
}

export function IncidentSummary({ incident }) {
  const { formatDateTime, formatSchedule } = useFormat();
  const schedule = getSchedule(incident);
  const { phase, label } = useScheduleProgress(schedule);
  const { title, locationLabel, startsAt, reportTimeZone, opportunity } = incident;
  const orderNumbers = joinDetails(opportunity.incidentNumber, opportunity.requestNumber);

  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="label" color="secondary">
          {title}
        </Text>
        <Text variant="screenTitle">{label}</Text>
      </Column>
      <Column gap="xs">
        {phase === 'upcoming' ? (
          <IconText icon="alarm-outline">{formatDateTime(startsAt, reportTimeZone)}</IconText>
        ) : null}
        <IconText icon="calendar-outline">{formatSchedule(schedule)}</IconText>
        <IconText icon="location-outline">{locationLabel}</IconText>
        {orderNumbers ? <IconText icon="document-text-outline">{orderNumbers}</IconText> : null}
      </Column>
      {incident.assignedCount > 0 ? <CheckInProgress incident={incident} /> : null}
    </Card>
  );
}
