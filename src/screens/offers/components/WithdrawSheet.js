import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, FormSheet, Text } from '../../../components';
import { useWithdrawOffer } from '../../../queries/offerQueries';
import { getFieldRules } from '../../../utils/fieldRules';

export function WithdrawSheet({ offerId, onClose }) {
  const { t } = useTranslation('offers');
  const form = useForm({ defaultValues: { reason: '' } });
  const withdrawal = useWithdrawOffer(offerId, {
    form,
    successMessage: t('withdraw.success'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('withdraw.title')}
      form={form}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={t('withdraw.submit')}
          isLoading={withdrawal.isPending}
          onPress={form.handleSubmit(withdrawal.mutate)}
        />
      }
    >
      <Text color="secondary">{t('withdraw.message')}</Text>
      <FormField
        control={form.control}
        name="reason"
        label={t('withdraw.reason')}
        placeholder={t('withdraw.placeholder')}
        rules={getFieldRules('withdrawOffer', 'reason')}
        multiline
      />
    </FormSheet>
  );
}
