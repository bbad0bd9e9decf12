import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components';
import { formatCoordinates } from '../coordinates';
import { LocationPicker } from './LocationPicker';

/** A form input for `{ lat, lng, label }` or null. An optional one can be cleared. */
export function LocationField({ value, onChange, label, hint, ...fieldProps }) {
  const { t } = useTranslation('location');
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('label');

  function confirmLocation(location) {
    setIsOpen(false);
    onChange(location);
  }

  return (
    <>
      <PickerField
        icon="location-outline"
        label={title}
        text={value?.label}
        placeholder={t('placeholder')}
        hint={hint ?? (value ? formatCoordinates(value) : undefined)}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {isOpen ? (
        <LocationPicker
          title={title}
          initialLocation={value}
          onConfirm={confirmLocation}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
