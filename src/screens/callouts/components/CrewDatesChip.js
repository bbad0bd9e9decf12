import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, DateRangeSheet, IconButton, Row } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getToday } from '../../../utils/dates';

/** Chooses the dates that crews are checked against. An undefined `value` means from today. */
export function CrewDatesChip({ value, onChange }) {
  const { t } = useTranslation('callouts');
  const { formatDateRange } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Row gap="none">
      <Chip
        role="button"
        icon="calendar-outline"
        label={value ? formatDateRange(value.firstDate, value.lastDate) : t('crews.leavingToday')}
        isSelected={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('form.clearField', { label: t('crews.dates') })}
          onPress={() => onChange(undefined)}
        />
      ) : null}
      {isOpen ? (
        <DateRangeSheet
          title={t('crews.dates')}
          value={value}
          minimumDate={getToday()}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </Row>
  );
}
