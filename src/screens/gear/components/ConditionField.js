import { useTranslation } from 'react-i18next';
import { Field, SegmentedControl } from '../../../components';

const CONDITIONS = ['good', 'worn', 'damaged'];

export function ConditionField({ label, value, onChange }) {
  const { t } = useTranslation('gear');
  const options = CONDITIONS.map((condition) => ({
    value: condition,
    label: t(`conditions.${condition}`),
  }));
  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
