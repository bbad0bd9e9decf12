import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Sheet, Text } from '../../../components';
import { useWithdrawOffer } from '../../../queries/offerQueries';
import { getFieldRules } from '../../../utils/fieldRules';

function WithdrawForm({ offerId, onSuccess }) {
  const { t } = useTranslation('offers');
  const form = useForm({ defaultValues: { reason: '' } });
  const withdrawal = useWithdrawOffer(offerId, {
    form,
    successMessage: t('withdraw.success'),
    onSuccess,
  });

  return (
    <>
      <Text color="secondary">{t('withdraw.message')}</Text>
      <FormField
        control={form.control}
        name="reason"
        label={t('withdraw.reason')}
        placeholder={t('withdraw.placeholder')}
        rules={getFieldRules('withdrawOffer', 'reason')}
        multiline
      />
      <Button
        variant="destructive"
        label={t('withdraw.submit')}
        isLoading={withdrawal.isPending}
        onPress={form.handleSubmit(withdrawal.mutate)}
      />
    </>
  );
}

/** Withdraws from an accepted offer. After a withdrawal it calls `onClose`, then `onWithdrawn`. */
export function WithdrawSheet({ offerId, onClose, onWithdrawn }) {
  const { t } = useTranslation('offers');

  function handleSuccess() {
    onClose();
    onWithdrawn?.();
  }

  return (
    <Sheet title={t('withdraw.title')} onClose={onClose}>
      <WithdrawForm offerId={offerId} onSuccess={handleSuccess} />
    </Sheet>
  );
}
