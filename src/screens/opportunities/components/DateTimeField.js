import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, DateField, Field, Row } from '../../../components';

// Below this width, divided by the font scale, a date does not fit beside a time.
const MIN_ROW_WIDTH = 360;

/**
 * A form input for a wall-clock `{ date, time }`; see joinTimestamp. An optional one clears `date`
 * to null. `label` is the noun in "Start date" and "Fecha de inicio".
 */
export function DateTimeField({
  label,
  value,
  onChange,
  error,
  hint,
  isOptional,
  minimumDate,
  ref,
}) {
  const { t } = useTranslation('opportunities');
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WIDTH && !isOptional;
  const hasTime = !isOptional || Boolean(value.date);
  const Container = isRow ? Row : Column;

  return (
    <Field error={error} hint={hint}>
      <Container gap="md">
        <DateField
          ref={ref}
          fill={isRow}
          label={t('edit.dateOf', { label })}
          isOptional={isOptional}
          minimumDate={minimumDate}
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
        />
        {hasTime ? (
          <DateField
            mode="time"
            fill={isRow}
            label={t('edit.timeOf', { label })}
            value={value.time}
            onChange={(time) => onChange({ ...value, time })}
          />
        ) : null}
      </Container>
    </Field>
  );
}
