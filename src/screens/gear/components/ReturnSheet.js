import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components';
import { useReturnGearItem } from '../../../queries/gearQueries';
import { ConditionField } from './ConditionField';

export function ReturnSheet({ item, onClose }) {
  const { t } = useTranslation('gear');
  const [condition, setCondition] = useState(item.condition);
  const itemReturn = useReturnGearItem(item.id, {
    successMessage: t('return.done'),
    onSuccess: onClose,
  });

  return (
    <Sheet title={t('return.title', { name: item.name })} onClose={onClose}>
      <ConditionField label={t('return.question')} value={condition} onChange={setCondition} />
      <Button
        label={t('return.confirm')}
        isLoading={itemReturn.isPending}
        onPress={() => itemReturn.mutate(condition)}
      />
    </Sheet>
  );
}
