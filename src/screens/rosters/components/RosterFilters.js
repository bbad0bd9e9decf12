import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, DateRangeSheet, OptionSheet } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getToday } from '../../../utils/dates';
import { CertificationPickerSheet } from '../../profile/components/CertificationPickerSheet';
import { JoinRequestChip } from './JoinRequestChip';

export const DEFAULT_FILTERS = { status: 'current' };

const STATUSES = ['current', 'active', 'invited', 'requested', 'declined', 'removed'];

export function RosterFilters({ filters, joinRequestCount, onChange }) {
  const { t } = useTranslation('rosters');
  const { formatDateRange, formatCertificationCode } = useFormat();
  const [sheetName, setSheetName] = useState(null);
  const { range, certification, status } = filters;
  const hasStatus = status !== DEFAULT_FILTERS.status;

  const closeSheet = () => setSheetName(null);

  const applyFilter = (changes) => onChange({ ...filters, ...changes });

  const chips = [
    {
      name: 'range',
      icon: 'calendar-outline',
      label: range ? formatDateRange(range.firstDate, range.lastDate) : t('filters.today'),
      isSelected: Boolean(range),
    },
    {
      name: 'certification',
      icon: 'ribbon-outline',
      label: certification ? formatCertificationCode(certification) : t('filters.certification'),
      isSelected: Boolean(certification),
    },
    {
      name: 'status',
      icon: 'funnel-outline',
      label: hasStatus ? t(`status.${status}`) : t('filters.status'),
      isSelected: hasStatus,
    },
  ];
  // Applied filters come first, so that none is hidden past the edge of the screen.
  chips.sort((first, second) => second.isSelected - first.isSelected);

  return (
    <>
      <ChipRow>
        {chips[0].isSelected ? (
          <Chip icon="close" label={t('actions.clear')} onPress={() => onChange(DEFAULT_FILTERS)} />
        ) : null}
        {joinRequestCount > 0 && !chips[0].isSelected ? (
          <JoinRequestChip
            count={joinRequestCount}
            onPress={() => applyFilter({ status: 'requested' })}
          />
        ) : null}
        {chips.map(({ name, ...chipProps }) => (
          <Chip key={name} role="button" onPress={() => setSheetName(name)} {...chipProps} />
        ))}
      </ChipRow>
      {sheetName === 'range' ? (
        <DateRangeSheet
          title={t('filters.datesTitle')}
          value={range}
          minimumDate={getToday()}
          onChange={(value) => applyFilter({ range: value })}
          onClose={closeSheet}
        />
      ) : null}
      {sheetName === 'certification' ? (
        <CertificationPickerSheet
          title={t('filters.certification')}
          onSelect={(value) => applyFilter({ certification: value })}
          onClose={closeSheet}
        />
      ) : null}
      {sheetName === 'status' ? (
        <OptionSheet
          title={t('filters.status')}
          options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={status}
          onChange={(value) => applyFilter({ status: value })}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
