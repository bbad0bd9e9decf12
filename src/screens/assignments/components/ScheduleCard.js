import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, ListRow, RowGroup } from '../../../components';
import { useLinks } from '../../../hooks/useLinks';
import { DatesRow, ReportRow } from '../../offers/components/ScheduleRows';
import { useAddToCalendar } from '../hooks/useAddToCalendar';
import { isActive, isAwaitingCheckIn } from '../stages';

function ContactRow({ contact, companyName }) {
  const { t } = useTranslation('assignments');
  const { callPhone } = useLinks();
  return (
    <ListRow
      leading={<IconTile icon="person-outline" />}
      title={contact.name}
      subtitle={contact.phone ?? t('assignment.contact', { company: companyName })}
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
  );
}

/** When the worker reports, how long the assignment lasts and whom to call. */
export function ScheduleCard({ assignment }) {
  const { t } = useTranslation('assignments');
  const addToCalendar = useAddToCalendar();
  const { startsAt, reportTimeZone, contact, company, opportunity } = assignment;
  const reportLocation = opportunity.reportLocation ?? opportunity.location;
  const calendarProps = {
    actionLabel: t('addToCalendar.action'),
    onPress: () => addToCalendar(assignment),
  };

  return (
    <RowGroup>
      {isAwaitingCheckIn(assignment) ? (
        <ReportRow reportAt={startsAt} timeZone={reportTimeZone} subtitle={reportLocation.label} />
      ) : null}
      <DatesRow schedule={assignment} {...(isActive(assignment) && calendarProps)} />
      {contact ? <ContactRow contact={contact} companyName={company.name} /> : null}
    </RowGroup>
  );
}
