import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Field, ListRow, RowGroup, Sheet, Stepper, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getFieldLimits } from '../../../utils/fieldRules';
import { CertificationPickerSheet } from '../../profile/components/CertificationPickerSheet';
import { buildPayValues, parsePayValues, PayFields } from './PayFields';

export function countPeople(positions) {
  return positions.reduce((total, { count }) => total + count, 0);
}

function PositionPayForm({ pay, onSave }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: buildPayValues(pay) });
  return (
    <>
      <PayFields control={control} />
      <Button
        label={t('actions.done')}
        onPress={handleSubmit((values) => onSave(parsePayValues(values)))}
      />
    </>
  );
}

/** A form input for `[{ code, count, pay? }]`. A count of 0 removes the row. `hasPay` edits pay. */
export function PositionsField({ value, onChange, label, hint, error, isOptional, hasPay }) {
  const { t } = useTranslation('opportunities');
  const { formatCertification, formatPay } = useFormat();
  const [isAdding, setIsAdding] = useState(false);
  const [payPosition, setPayPosition] = useState(null);
  const totalCount = countPeople(value);
  const freeCount = getFieldLimits('createOpportunity', 'positionsNeeded').maximum - totalCount;

  function updatePosition(code, changes) {
    const positions = value.map((position) =>
      position.code === code ? { ...position, ...changes } : position,
    );
    onChange(positions.filter(({ count }) => count > 0));
  }

  function savePay(pay) {
    updatePosition(payPosition.code, { pay });
    setPayPosition(null);
  }

  function renderPosition(position) {
    const { code, count, pay } = position;
    return (
      <ListRow
        key={code}
        title={formatCertification(code)}
        subtitle={code}
        onPress={hasPay ? () => setPayPosition(position) : undefined}
        action={
          <Stepper
            label={code}
            value={count}
            maximum={count + freeCount}
            onChange={(nextCount) => updatePosition(code, { count: nextCount })}
          />
        }
      >
        {hasPay ? (
          <Text variant="label" color="accent">
            {pay ? formatPay(pay) : t('edit.setPay')}
          </Text>
        ) : null}
      </ListRow>
    );
  }

  return (
    <Field
      label={label ?? t('edit.positions')}
      isOptional={isOptional}
      error={error}
      hint={totalCount > 0 ? t('edit.positionTotal', { count: totalCount }) : hint}
    >
      {value.length > 0 ? <RowGroup>{value.map(renderPosition)}</RowGroup> : null}
      <Button
        variant="secondary"
        isCompact
        icon="add"
        label={t('edit.addPosition')}
        isDisabled={freeCount <= 0}
        onPress={() => setIsAdding(true)}
      />
      {isAdding ? (
        <CertificationPickerSheet
          positionsOnly
          title={t('edit.addPosition')}
          excludedCodes={value.map(({ code }) => code)}
          onSelect={(code) => onChange([...value, { code, count: 1 }])}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
      {payPosition ? (
        <Sheet
          title={t('edit.positionPay', { name: formatCertification(payPosition.code) })}
          onClose={() => setPayPosition(null)}
        >
          <PositionPayForm pay={payPosition.pay} onSave={savePay} />
        </Sheet>
      ) : null}
    </Field>
  );
}
