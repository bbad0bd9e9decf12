import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder, Section } from '../../../components';
import { useAvailability } from '../../../queries/availabilityQueries';
import { AvailabilityCalendar } from './AvailabilityCalendar';
import { AvailabilitySheet } from './AvailabilitySheet';

export function AvailabilitySection() {
  const { t } = useTranslation('rosters');
  const query = useAvailability();
  const [sheet, setSheet] = useState(null);
  const setDates = { label: t('calendar.setDates'), onPress: () => setSheet({}) };

  return (
    <Section icon="calendar-outline" title={t('calendar.title')} action={query.data && setDates}>
      {query.data ? (
        <AvailabilityCalendar
          calendar={query.data}
          onDayPress={(date) => setSheet({ range: { firstDate: date, lastDate: date } })}
        />
      ) : (
        <QueryPlaceholder query={query} skeleton="detail" />
      )}
      {sheet ? (
        <AvailabilitySheet
          initialRange={sheet.range}
          maximumDate={query.data.to}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </Section>
  );
}
