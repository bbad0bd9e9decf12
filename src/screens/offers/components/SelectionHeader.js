import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';

/** The opportunity, and a chip per open position with its selected and open counts. */
export function SelectionHeader({ opportunity, openings, offers, positionCode, onPositionChange }) {
  const { t } = useTranslation('offers');
  const { formatSchedule } = useFormat();
  const openCount = openings.reduce((total, opening) => total + opening.openCount, 0);
  const waitingCount = openings.reduce((total, opening) => total + opening.sentCount, 0);

  function renderChip(opening) {
    const code = opening.positionCode;
    const selectedCount = offers.filter((offer) => offer.positionCode === code).length;
    return (
      <Chip
        key={code}
        role="radio"
        label={joinDetails(code, `${selectedCount} / ${opening.openCount}`)}
        isSelected={code === positionCode}
        onPress={() => onPositionChange(code)}
      />
    );
  }

  return (
    <>
      <Column gap="none">
        <Text role="heading" variant="heading">
          {opportunity.title}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            formatSchedule(opportunity),
            t('selection.positions', { count: openCount }),
            waitingCount > 0 && t('selection.waiting', { count: waitingCount }),
          )}
        </Text>
      </Column>
      {positionCode ? <ChipRow>{openings.map(renderChip)}</ChipRow> : null}
    </>
  );
}
