import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, IconButton, ListRow, RowGroup } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { CertificationPickerSheet } from '../../profile/components/CertificationPickerSheet';

/** A form input for a list of catalog codes or typed certification names. */
export function RequiredCertsField({ value, onChange, label, hint, error }) {
  const { t } = useTranslation('opportunities');
  const { formatCertification, formatCertificationCode } = useFormat();
  const [isAdding, setIsAdding] = useState(false);

  function addCertification(name) {
    if (!value.includes(name)) onChange([...value, name]);
  }

  function renderCertification(name) {
    const [shortName, title] = [formatCertificationCode(name), formatCertification(name)];
    return (
      <ListRow
        key={name}
        title={title}
        subtitle={shortName === title ? undefined : shortName}
        action={
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('edit.removeCertification', { name: shortName })}
            onPress={() => onChange(value.filter((other) => other !== name))}
          />
        }
      />
    );
  }

  return (
    <Field label={label ?? t('edit.requiredCerts')} isOptional hint={hint} error={error}>
      {value.length > 0 ? <RowGroup>{value.map(renderCertification)}</RowGroup> : null}
      <Button
        variant="secondary"
        isCompact
        icon="add"
        label={t('edit.addCertification')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding ? (
        <CertificationPickerSheet
          title={t('edit.addCertification')}
          excludedCodes={value}
          onSelect={addCertification}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
    </Field>
  );
}
