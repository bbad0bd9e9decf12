import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, Section, Stepper } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getToday, joinTimestamp, splitTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { LocationField } from '../../location/components/LocationField';
import { OfferWindowField } from '../../offers/components/OfferWindowField';
import { DateTimeField } from '../../opportunities/components/DateTimeField';
import { RequiredCertsField } from '../../opportunities/components/RequiredCertsField';

const MAX_DURATION_DAYS = 60;

function TermsSummary({ terms }) {
  const { t } = useTranslation('callouts');
  const { formatCertificationCode, formatDateTime, formatDuration, formatSchedule } = useFormat();
  const names = terms.requiredCerts.map(formatCertificationCode).join(', ');

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="alarm-outline" />}
        title={formatDateTime(terms.reportAt, terms.reportTimeZone)}
        subtitle={terms.reportLocation?.label ?? t('terms.reportAtIncident')}
      />
      <ListRow
        leading={<IconTile icon="calendar-outline" />}
        title={joinDetails(
          t('time.days', { count: terms.durationDays }),
          formatSchedule({ ...terms, timeZone: terms.reportTimeZone }),
        )}
        subtitle={joinDetails(
          names || t('terms.requiresNothing'),
          t('terms.window', { duration: formatDuration(terms.windowMinutes) }),
        )}
      />
    </RowGroup>
  );
}

function TermsFields({ terms, reportError, onChange }) {
  const { t } = useTranslation('callouts');
  const { formatDateTime, formatSchedule } = useFormat();
  const timeZone = terms.reportTimeZone;

  return (
    <>
      <LocationField
        label={t('terms.reportLocation')}
        hint={t('terms.reportLocationHint')}
        isOptional
        value={terms.reportLocation}
        onChange={(reportLocation) => onChange({ reportLocation })}
      />
      <DateTimeField
        label={t('terms.report')}
        hint={formatDateTime(terms.reportAt, timeZone)}
        error={reportError}
        minimumDate={getToday()}
        value={splitTimestamp(terms.reportAt, timeZone)}
        onChange={(wallClock) => onChange({ reportAt: joinTimestamp(wallClock, timeZone) })}
      />
      <RowGroup>
        <ListRow
          title={t('terms.length')}
          subtitle={formatSchedule({ ...terms, timeZone })}
          action={
            <Stepper
              label={t('terms.length')}
              minimum={1}
              maximum={MAX_DURATION_DAYS}
              value={terms.durationDays}
              onChange={(durationDays) => onChange({ durationDays })}
            />
          }
        />
      </RowGroup>
      <OfferWindowField
        value={terms.windowMinutes}
        onChange={(windowMinutes) => onChange({ windowMinutes })}
      />
      <RequiredCertsField
        value={terms.requiredCerts}
        onChange={(requiredCerts) => onChange({ requiredCerts })}
      />
    </>
  );
}

/** Shows the terms in two lines, and their fields on request or while there is a `reportError`. */
export function TermsSection({ terms, reportError, onChange }) {
  const { t } = useTranslation('callouts');
  const [isEditing, setIsEditing] = useState(false);
  const hasFields = isEditing || Boolean(reportError);

  return (
    <Section
      icon="time-outline"
      title={t('terms.title')}
      action={{
        label: hasFields ? t('actions.done') : t('terms.change'),
        onPress: () => setIsEditing(!hasFields),
      }}
    >
      {hasFields ? (
        <TermsFields terms={terms} reportError={reportError} onChange={onChange} />
      ) : (
        <TermsSummary terms={terms} />
      )}
    </Section>
  );
}
