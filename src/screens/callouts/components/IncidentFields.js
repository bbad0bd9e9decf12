import { useTranslation } from 'react-i18next';
import { FormField, Section } from '../../../components';
import { getFieldRules, getRequiredRules } from '../../../utils/fieldRules';
import { LocationField } from '../../location/components/LocationField';

const getOptionalRules = (name) => getFieldRules('createCallout', name, { isRequired: false });

/** The only two values that a callout needs the admin to enter. */
export function IncidentFields({ control }) {
  const { t } = useTranslation('callouts');
  return (
    <>
      <FormField
        control={control}
        name="incidentName"
        rules={getFieldRules('createCallout', 'title')}
        label={t('incident.name')}
        placeholder={t('incident.namePlaceholder')}
        icon="flame-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormField
        control={control}
        name="location"
        rules={getRequiredRules()}
        input={LocationField}
        label={t('incident.location')}
      />
    </>
  );
}

/** The optional numbers of the resource order, and a note for the crew. */
export function OrderFields({ control }) {
  const { t } = useTranslation('callouts');
  const numberProps = {
    control,
    isOptional: true,
    autoCapitalize: 'characters',
    autoCorrect: false,
    enterKeyHint: 'done',
  };
  return (
    <Section icon="document-text-outline" title={t('incident.title')}>
      <FormField
        {...numberProps}
        name="incidentNumber"
        rules={getOptionalRules('incidentNumber')}
        label={t('incident.number')}
        placeholder="OR-UPF-000123"
      />
      <FormField
        {...numberProps}
        name="requestNumber"
        rules={getOptionalRules('requestNumber')}
        label={t('incident.requestNumber')}
        placeholder="C-12"
      />
      <FormField
        control={control}
        name="description"
        rules={getOptionalRules('description')}
        label={t('incident.note')}
        placeholder={t('incident.notePlaceholder')}
        hint={t('incident.noteHint')}
        isOptional
        multiline
      />
    </Section>
  );
}
