import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Screen, ScrollBody } from '../../../components';
import { useRequestPasswordReset, useResetPassword } from '../../../queries/authQueries';
import { getFieldLimits, getFieldRules } from '../../../utils/fieldRules';
import { NewPasswordField } from './CredentialFields';
import { FormError } from './FormError';
import { FormIntro } from './FormIntro';

export function ResetCodeStep({ email, onBack }) {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const reset = useResetPassword({ form, successMessage: t('reset.saved') });
  const resend = useRequestPasswordReset({ form, successMessage: t('reset.resent') });
  const submit = form.handleSubmit((values) => reset.mutate({ ...values, email }));
  const codeLength = getFieldLimits('resetPassword', 'code').maxLength;

  return (
    <Screen
      title={t('reset.title')}
      onBack={onBack}
      footer={<Button label={t('reset.submit')} isLoading={reset.isPending} onPress={submit} />}
    >
      <ScrollBody gap="lg">
        <FormIntro
          icon="mail-unread-outline"
          heading={t('reset.codeHeading')}
          message={t('reset.codeMessage', { email })}
        />
        <FormField
          control={form.control}
          name="code"
          rules={getFieldRules('resetPassword', 'code', {
            message: t('reset.codeInvalid', { count: codeLength }),
          })}
          label={t('reset.code')}
          icon="keypad-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('newPassword')}
          onSubmitEditing={submit}
        />
        <FormError control={form.control} />
        <Button
          variant="link"
          label={t('reset.resend')}
          isLoading={resend.isPending}
          onPress={() => resend.mutate(email)}
        />
      </ScrollBody>
    </Screen>
  );
}
