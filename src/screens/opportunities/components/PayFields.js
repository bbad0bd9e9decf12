import { useTranslation } from 'react-i18next';
import { Column, FormField, SegmentedControl } from '../../../components';
import { getFieldRules, parseNumber } from '../../../utils/fieldRules';

const PAY_UNITS = ['hour', 'day', 'total'];

/** Returns the `payAmount` and `payUnit` form values of `pay`. */
export function buildPayValues(pay) {
  return { payAmount: pay ? pay.amount.toFixed(2) : '', payUnit: pay?.unit ?? 'hour' };
}

export function parsePayValues({ payAmount, payUnit }) {
  return payAmount.trim() ? { amount: parseNumber(payAmount), unit: payUnit } : null;
}

export function PayFields({ control }) {
  const { t } = useTranslation('opportunities');
  const unitOptions = PAY_UNITS.map((value) => ({ value, label: t(`edit.payUnits.${value}`) }));
  return (
    <Column gap="sm">
      <FormField
        control={control}
        name="payAmount"
        rules={getFieldRules('createOpportunity', 'pay.amount', { isRequired: false })}
        label={t('edit.pay')}
        isOptional
        icon="logo-usd"
        inputMode="decimal"
        enterKeyHint="done"
      />
      <FormField
        control={control}
        name="payUnit"
        input={SegmentedControl}
        label={t('edit.payUnit')}
        options={unitOptions}
      />
    </Column>
  );
}
