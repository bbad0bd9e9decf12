import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipRow,
  OptionSheet,
  RowGroup,
  SelectableRow,
  Sheet,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { REGIONS } from '../../../utils/catalog';
import { usePositionRequest } from '../../location/hooks/usePositionRequest';
import { DEFAULT_RADIUS_KM, RADIUS_OPTIONS_KM, UNLIMITED_RADIUS_KM } from '../boardFilters';

const KINDS = [undefined, 'job', 'training', 'event'];
const SORTS = ['soonest', 'nearest'];

function DistanceSheet({ value, originSource, onChange, onClose }) {
  const { t } = useTranslation('opportunities');
  const { distanceUnit, formatDistance } = useFormat();
  const { requestPosition, isPending } = usePositionRequest();

  function renderOption(radiusKm) {
    const title =
      radiusKm === UNLIMITED_RADIUS_KM
        ? t('board.anyDistance')
        : t('board.within', { distance: formatDistance(radiusKm) });
    const selectRadius = () => {
      onClose();
      onChange(radiusKm);
    };
    return (
      <SelectableRow
        key={radiusKm}
        role="radio"
        title={title}
        isSelected={radiusKm === value}
        onPress={selectRadius}
      />
    );
  }

  return (
    <Sheet title={t('board.distance')} onClose={onClose}>
      <Text variant="secondary">{t(`board.origin.${originSource}`)}</Text>
      {originSource === 'homeBase' ? (
        <Button
          variant="secondary"
          isCompact
          icon="locate-outline"
          label={t('location:useCurrent')}
          isLoading={isPending}
          onPress={requestPosition}
        />
      ) : null}
      <RowGroup>
        {[...RADIUS_OPTIONS_KM[distanceUnit], UNLIMITED_RADIUS_KM].map(renderOption)}
      </RowGroup>
    </Sheet>
  );
}

/** The kind, distance, region and sort chips. Distance and sort need an origin. */
export function BoardFilters({ filters, originSource, onChange }) {
  const { t } = useTranslation('opportunities');
  const { formatDistance, formatRegion } = useFormat();
  const [openSheet, setOpenSheet] = useState(null);
  const { kind, region, radiusKm, sort } = filters;
  const hasOrigin = originSource !== 'none';
  const updateFilters = (changes) => onChange({ ...filters, ...changes });
  const closeSheet = () => setOpenSheet(null);

  const radiusText =
    radiusKm === UNLIMITED_RADIUS_KM ? t('board.anyDistance') : formatDistance(radiusKm);
  const regionOptions = [
    { value: undefined, label: t('board.allRegions') },
    ...REGIONS.map(({ code }) => ({ value: code, label: formatRegion(code) })),
  ];

  // A region is usually farther than the radius, and both together would match nothing.
  const selectRegion = (code) =>
    updateFilters({ region: code, radiusKm: code ? UNLIMITED_RADIUS_KM : DEFAULT_RADIUS_KM });

  return (
    <>
      <ChipRow>
        {KINDS.map((option) => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={t(`board.kinds.${option ?? 'all'}`)}
            isSelected={option === kind}
            onPress={() => updateFilters({ kind: option })}
          />
        ))}
        {hasOrigin ? (
          <Chip
            role="button"
            icon="navigate-outline"
            label={radiusText}
            aria-label={`${t('board.distance')}: ${radiusText}`}
            isSelected={radiusKm !== DEFAULT_RADIUS_KM}
            onPress={() => setOpenSheet('distance')}
          />
        ) : null}
        <Chip
          role="button"
          icon="earth-outline"
          label={region ? formatRegion(region) : t('board.region')}
          isSelected={Boolean(region)}
          onPress={() => setOpenSheet('region')}
        />
        {hasOrigin ? (
          <Chip
            icon="swap-vertical"
            label={t(`board.sorts.${sort}`)}
            aria-label={`${t('board.sort')}: ${t(`board.sorts.${sort}`)}`}
            onPress={() => setOpenSheet('sort')}
          />
        ) : null}
      </ChipRow>
      {openSheet === 'distance' && hasOrigin ? (
        <DistanceSheet
          value={radiusKm}
          originSource={originSource}
          onChange={(value) => updateFilters({ radiusKm: value })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'region' ? (
        <OptionSheet
          title={t('board.region')}
          options={regionOptions}
          value={region}
          onChange={selectRegion}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'sort' ? (
        <OptionSheet
          title={t('board.sort')}
          options={SORTS.map((value) => ({ value, label: t(`board.sorts.${value}`) }))}
          value={sort}
          onChange={(value) => updateFilters({ sort: value })}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
