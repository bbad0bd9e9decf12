import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, ListRow, RowGroup } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useLinks } from '../../../hooks/useLinks';
import { splitTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { countAssignmentDays } from '../assignmentDays';
import { useAddToCalendar } from '../hooks/useAddToCalendar';
import { isActive } from '../stages';

/** When the worker reports, how long the assignment lasts and whom to call. */
export function ScheduleCard({ assignment }) {
  const { t } = useTranslation('assignments');
  const { formatDate, formatSchedule, formatTime } = useFormat();
  const { callPhone } = useLinks();
  const addToCalendar = useAddToCalendar();
  const { startsAt, reportTimeZone, stage, contact, company, opportunity } = assignment;
  const reportLocation = opportunity.reportLocation ?? opportunity.location;
  const isCurrent = isActive(assignment);

  return (
    <RowGroup>
      {isCurrent && stage !== 'checked_in' ? (
        <ListRow
          leading={<IconTile icon="alarm-outline" />}
          title={t('assignment.report', { time: formatTime(startsAt, reportTimeZone) })}
          subtitle={joinDetails(
            formatDate(splitTimestamp(startsAt, reportTimeZone).date, 'weekday'),
            reportLocation.label,
          )}
        />
      ) : null}
      <ListRow
        leading={<IconTile icon="calendar-outline" />}
        title={formatSchedule(assignment)}
        subtitle={joinDetails(
          t('time.days', { count: countAssignmentDays(assignment) }),
          isCurrent && t('addToCalendar.action'),
        )}
        onPress={isCurrent ? () => addToCalendar(assignment) : undefined}
      />
      <ListRow
        leading={<IconTile icon="person-outline" />}
        title={contact.name}
        subtitle={contact.phone ?? t('assignment.contact', { company: company.name })}
        action={
          contact.phone ? (
            <IconButton
              isOutlined
              icon="call-outline"
              color="accent"
              label={t('call', { name: contact.name })}
              onPress={() => callPhone(contact.phone)}
            />
          ) : null
        }
      />
    </RowGroup>
  );
}
