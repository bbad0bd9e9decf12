import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../src/components';

const INPUT_STYLE = {
  font: 'inherit',
  fontFamily: 'sans-serif',
  fontSize: 18,
  padding: 14,
  borderRadius: 12,
  border: '1px solid #999',
};

/** The browser's date or time input in a sheet. */
export function FakeDatePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const confirmValue = () => onConfirm(inputRef.current.value || value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        aria-label={title}
        type={mode}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
