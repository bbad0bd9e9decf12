import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScrollBody } from '../../../components';
import { useRequestPasswordReset } from '../../../queries/authQueries';
import { EmailField } from './CredentialFields';
import { FormError } from './FormError';
import { FormIntro } from './FormIntro';

export function ResetRequestStep({ initialEmail, onRequested }) {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: initialEmail } });
  const request = useRequestPasswordReset({
    form,
    onSuccess: (_result, email) => onRequested(email),
  });
  const submit = form.handleSubmit(({ email }) => request.mutate(email.trim()));

  return (
    <Screen
      title={t('reset.title')}
      footer={<Button label={t('reset.send')} isLoading={request.isPending} onPress={submit} />}
    >
      <ScrollBody gap="lg">
        <FormIntro
          icon="key-outline"
          heading={t('reset.requestHeading')}
          message={t('reset.requestMessage')}
        />
        <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submit} />
        <FormError control={form.control} />
      </ScrollBody>
    </Screen>
  );
}
