import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Column, Sheet } from '../components';
import { useTheme } from '../hooks/useTheme';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/**
 * The system picker, open while it is mounted. Values are wall-clock strings ('YYYY-MM-DD' or
 * 'HH:mm'), so the phone's time zone never shifts them.
 */
export function DatePicker({ title, mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  // A time is placed on a date without a daylight saving transition.
  const [pickedDate, setPickedDate] = useState(() =>
    parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-15T${value}`),
  );
  const confirmDate = (date) => onConfirm(format(date, VALUE_PATTERNS[mode]));

  const pickerProps = {
    mode,
    value: pickedDate,
    minimumDate: minimumDate ? parseISO(`${minimumDate}T00:00`) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
  };

  // Android shows its own dialog, with its own buttons.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_event, date) => confirmDate(date)}
        onDismiss={onCancel}
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={() => confirmDate(pickedDate)} />}
    >
      <Column align="center">
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={i18n.language}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setPickedDate(date)}
        />
      </Column>
    </Sheet>
  );
}
