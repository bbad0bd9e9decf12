import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, Section } from '../../../components';
import { getFieldRules } from '../../../utils/fieldRules';
import { PayFields } from './PayFields';
import { PositionsField } from './PositionsField';
import { RequiredCertsField } from './RequiredCertsField';

/** A job has people or positions, and pay. A training or an event has seats. */
export function OpeningsSection({ control }) {
  const { t } = useTranslation('opportunities');
  const [kind, positions] = useWatch({ control, name: ['kind', 'positions'] });
  const isJob = kind === 'job';

  return (
    <Section icon="people-outline" title={t(isJob ? 'edit.who' : 'edit.whoAttends')}>
      {isJob && positions.length > 0 ? null : (
        <FormField
          control={control}
          name="positionsNeeded"
          rules={getFieldRules('createOpportunity', 'positionsNeeded')}
          label={t(isJob ? 'edit.positionsNeeded' : 'edit.seats')}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
        />
      )}
      {isJob ? (
        <FormField
          control={control}
          name="positions"
          input={PositionsField}
          hint={t('edit.positionsHint')}
          isOptional
          hasPay
        />
      ) : null}
      <FormField control={control} name="requiredCerts" input={RequiredCertsField} />
      {isJob ? <PayFields control={control} /> : null}
    </Section>
  );
}
