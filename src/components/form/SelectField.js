import { useState } from 'react';
import { OptionSheet } from '../OptionSheet';
import { PickerField } from './PickerField';

export function SelectField({ options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField text={selectedOption?.label} onPress={() => setIsOpen(true)} {...fieldProps} />
      {isOpen ? (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
