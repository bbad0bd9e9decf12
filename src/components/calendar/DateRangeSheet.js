import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { getToday } from '../../utils/dates';
import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { MonthCalendar } from './MonthCalendar';

/**
 * Picks a `{ firstDate, lastDate }` range. The footer is Done, which calls `onChange(range)` and
 * closes, or `renderFooter(range)`, where `range` is undefined until a day is tapped.
 */
export function DateRangeSheet({ title, value, minimumDate, onChange, renderFooter, onClose }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [range, setRange] = useState(value);
  const [month, setMonth] = useState((value?.firstDate ?? getToday()).slice(0, 7));

  function selectDate(date) {
    const isExtension = range && range.firstDate === range.lastDate && date > range.firstDate;
    setRange({ firstDate: isExtension ? range.firstDate : date, lastDate: date });
  }

  function getMarking(date) {
    if (!range || date < range.firstDate || date > range.lastDate) return undefined;
    const isEnd = date === range.firstDate || date === range.lastDate;
    return isEnd
      ? { fill: 'primary', color: 'onPrimary' }
      : { fill: 'accentBackground', color: 'accent' };
  }

  function confirmRange() {
    onClose();
    onChange(range);
  }

  const doneButton = (
    <Button label={t('actions.done')} isDisabled={!range} onPress={confirmRange} />
  );
  const footer = (
    <>
      {range ? (
        <Text variant="bodyStrong" align="center" aria-live="polite">
          {formatDateRange(range.firstDate, range.lastDate)}
        </Text>
      ) : null}
      {renderFooter ? renderFooter(range) : doneButton}
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text variant="secondary">{t('calendar.chooseRange')}</Text>
      <Card style={{ padding: SPACING.sm }}>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          getMarking={getMarking}
          minimumDate={minimumDate}
          onDayPress={selectDate}
        />
      </Card>
    </Sheet>
  );
}
