import { useState } from 'react';
import { PickerField } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { formatDistinctCode, getCertificationIcon } from '../certificationDisplay';
import { CertificationPickerSheet } from './CertificationPickerSheet';

/** A form input whose value is a catalog code or a typed name. */
export function CertificationNameField({ value, onChange, ...fieldProps }) {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon={getCertificationIcon(value)}
        text={joinDetails(format.formatCertification(value), formatDistinctCode(format, value))}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen ? (
        <CertificationPickerSheet onSelect={onChange} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}
