import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormField } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { findCertification } from '../../../utils/catalog';
import { getToday } from '../../../utils/dates';
import { getFieldRules, getRequiredRules } from '../../../utils/fieldRules';
import { DocumentField } from '../../media/components/DocumentField';
import { suggestExpiry } from '../certificationSuggestions';
import { CertificationNameField } from './CertificationNameField';
import { SwitchField } from './SwitchField';

/** `lowerCodes` are the entries that the "Also add" switch offers. */
export function CertificationFields({ form, lowerCodes, onUploadingChange }) {
  const { t } = useTranslation('profile');
  const { formatCertificationCode } = useFormat();
  const { control } = form;
  const values = useWatch({ control });
  const isExpiryChosenRef = useRef(false);
  const isPosition = findCertification(values.name)?.category === 'position';
  const isExpirySuggested = values.expiresOn !== null && values.expiresOn === suggestExpiry(values);

  function applySuggestedExpiry() {
    if (isExpiryChosenRef.current) return;
    const expiresOn = suggestExpiry(form.getValues()) ?? form.formState.defaultValues.expiresOn;
    form.setValue('expiresOn', expiresOn, { shouldDirty: true });
  }

  function handleNameChange() {
    form.setValue('isTrainee', false);
    applySuggestedExpiry();
  }

  function keepChosenExpiry() {
    isExpiryChosenRef.current = true;
  }

  function validateExpiry(expiresOn, { issuedOn }) {
    return expiresOn && issuedOn && expiresOn < issuedOn
      ? t('certification.expiryBeforeIssue')
      : true;
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        rules={{ ...getRequiredRules(), onChange: handleNameChange }}
        input={CertificationNameField}
        label={t('certification.name')}
      />
      {isPosition || values.isTrainee ? (
        <FormField
          control={control}
          name="isTrainee"
          input={SwitchField}
          title={t('certification.trainee')}
          subtitle={t('certification.traineeDescription')}
        />
      ) : null}
      <FormField
        control={control}
        name="issuedOn"
        rules={{ ...getRequiredRules(), onChange: applySuggestedExpiry }}
        input={DateField}
        label={t('certification.issuedOn')}
        maximumDate={getToday()}
      />
      <FormField
        control={control}
        name="expiresOn"
        rules={{ validate: validateExpiry, onChange: keepChosenExpiry }}
        input={DateField}
        label={t('certification.expiresOn')}
        placeholder={t('expiry.none')}
        hint={isExpirySuggested ? t('certification.suggestedExpiry') : undefined}
        isOptional
      />
      {lowerCodes.length > 0 ? (
        <FormField
          control={control}
          name="addsLowerCodes"
          input={SwitchField}
          title={t('certification.addLower', {
            names: lowerCodes.map(formatCertificationCode).join(', '),
          })}
          subtitle={t('certification.addLowerDescription')}
        />
      ) : null}
      <FormField
        control={control}
        name="issuer"
        rules={getFieldRules('createCertification', 'issuer', { isRequired: false })}
        label={t('certification.issuer')}
        placeholder={t('certification.issuerPlaceholder')}
        autoCapitalize="words"
        enterKeyHint="done"
        isOptional
      />
      <FormField
        control={control}
        name="card"
        input={DocumentField}
        label={t('certification.card')}
        hint={t('certification.cardPrivacy')}
        onBusyChange={onUploadingChange}
        isOptional
      />
    </>
  );
}
