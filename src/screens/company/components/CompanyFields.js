import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FormField, SegmentedControl, SelectField } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { REGIONS } from '../../../utils/catalog';
import { getFieldRules } from '../../../utils/fieldRules';
import { PhotoField } from '../../media/components/PhotoField';

const COMPANY_TYPES = ['company', 'agency'];

function TypeField({ label, value, onChange }) {
  const { t } = useTranslation('company');
  const options = COMPANY_TYPES.map((type) => ({ value: type, label: t(`type.${type}`) }));
  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

/** The inputs for `logoKey`, `name`, `type`, `region` and, after `children`, `description`. */
export function CompanyFields({ control, onBusyChange, children }) {
  const { t } = useTranslation('company');
  const { formatRegion } = useFormat();
  const name = useWatch({ control, name: 'name' });

  return (
    <>
      <FormField
        control={control}
        name="logoKey"
        input={PhotoField}
        isLogo
        displayName={name}
        onBusyChange={onBusyChange}
      />
      <FormField
        control={control}
        name="name"
        rules={getFieldRules('createCompany', 'name')}
        label={t('fields.name')}
        icon="business-outline"
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormField control={control} name="type" input={TypeField} label={t('fields.type')} />
      <FormField
        control={control}
        name="region"
        input={SelectField}
        rules={{ required: t('fields.regionRequired') }}
        label={t('fields.region')}
        icon="map-outline"
        options={REGIONS.map(({ code }) => ({ value: code, label: formatRegion(code) }))}
      />
      {children}
      <FormField
        control={control}
        name="description"
        rules={getFieldRules('createCompany', 'description', { isRequired: false })}
        label={t('fields.description')}
        placeholder={t('fields.descriptionPlaceholder')}
        isOptional
        multiline
      />
    </>
  );
}
