import { useTranslation } from 'react-i18next';
import { FormField, IconText, Section } from '../../../components';
import { getFieldRules } from '../../../utils/fieldRules';
import { LocationField } from '../../location/components/LocationField';
import { compareWallClocks } from '../opportunityForm';
import { DateTimeField } from './DateTimeField';

const TEXT_FIELDS = [
  { name: 'incidentName', placeholder: 'Cedar Butte', autoCapitalize: 'words' },
  { name: 'incidentNumber', placeholder: 'OR-UPF-000123', autoCapitalize: 'characters' },
  { name: 'requestNumber', placeholder: 'C-12', autoCapitalize: 'characters' },
];

/** The resource order and the report time and location of an urgent opportunity. */
export function ReportSection({ control }) {
  const { t } = useTranslation('opportunities');

  function validateReportTime(report, { endsAt }) {
    const isAfterEnd = report.date && endsAt.date && compareWallClocks(report, endsAt) > 0;
    return isAfterEnd ? t('edit.reportAfterEnd') : true;
  }

  return (
    <Section icon="flame-outline" title={t('edit.reportDetails')}>
      <IconText icon="lock-closed-outline">{t('edit.reportHint')}</IconText>
      {TEXT_FIELDS.map((field) => (
        <FormField
          key={field.name}
          control={control}
          rules={getFieldRules('createOpportunity', field.name, { isRequired: false })}
          label={t(`edit.${field.name}`)}
          isOptional
          autoCorrect={false}
          enterKeyHint="done"
          {...field}
        />
      ))}
      <FormField
        control={control}
        name="reportLocation"
        input={LocationField}
        label={t('edit.reportLocation')}
        isOptional
      />
      <FormField
        control={control}
        name="reportAt"
        rules={{ validate: validateReportTime }}
        input={DateTimeField}
        label={t('edit.report')}
        hint={t('edit.reportZoneHint')}
        isOptional
      />
    </Section>
  );
}
