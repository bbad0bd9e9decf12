import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { usePlatform } from '../../hooks/usePlatform';
import { getToday } from '../../utils/dates';
import { PickerField } from './PickerField';

/** Picks a 'YYYY-MM-DD' date, or an 'HH:mm' time with `mode="time"`. Optional ones clear to null. */
export function DateField({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const { DatePicker } = usePlatform();
  const { formatDate, formatClockTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const formatValue = isDate ? formatDate : formatClockTime;

  function confirmValue(pickedValue) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerField
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        text={value ? formatValue(value) : ''}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {isOpen ? (
        <DatePicker
          title={fieldProps.label}
          mode={mode}
          value={value || (isDate ? getToday() : '08:00')}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
