import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Column, Sheet } from '../components';
import { useTheme } from '../hooks/useTheme';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// The library's component would reset the user's selection each time a poll re-renders the screen.
function AndroidDialog({ onConfirm, onCancel, ...options }) {
  const { mode } = options;
  const confirmDate = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);
  const getOptions = useEffectEvent(() => options);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosSheet({ title, value, onConfirm, onCancel, ...options }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [pickedDate, setPickedDate] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(pickedDate)} />}
    >
      <Column align="center">
        <DateTimePicker
          {...options}
          value={pickedDate}
          display={options.mode === 'date' ? 'inline' : 'spinner'}
          locale={i18n.language}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setPickedDate(date)}
        />
      </Column>
    </Sheet>
  );
}

/**
 * The system picker, open while it is mounted. Values are wall-clock strings ('YYYY-MM-DD' or
 * 'HH:mm'), so the phone's time zone never shifts them.
 */
export function DatePicker({ title, mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const pickerProps = {
    mode,
    // A time is placed on a date without a daylight saving transition.
    value: parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-15T${value}`),
    minimumDate: minimumDate ? parseISO(`${minimumDate}T00:00`) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
    onConfirm: (date) => onConfirm(format(date, VALUE_PATTERNS[mode])),
    onCancel,
  };

  return Platform.OS === 'android' ? (
    <AndroidDialog {...pickerProps} />
  ) : (
    <IosSheet title={title} {...pickerProps} />
  );
}
