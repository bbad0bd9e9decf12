import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScrollBody } from '../../components';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt';
import { useChangePassword } from '../../queries/accountQueries';
import { CurrentPasswordField, NewPasswordField } from '../auth/components/CredentialFields';
import { FormIntro } from '../auth/components/FormIntro';

export function ChangePasswordScreen() {
  const { t } = useTranslation('settings');
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const closeForm = useUnsavedChangesPrompt(form.formState.isDirty);
  const change = useChangePassword({
    form,
    successMessage: t('changePassword.saved'),
    onSuccess: () => closeForm(),
  });
  const submit = form.handleSubmit((passwords) => change.mutate(passwords));

  return (
    <Screen
      title={t('changePassword.title')}
      footer={<Button label={t('actions.save')} isLoading={change.isPending} onPress={submit} />}
    >
      <ScrollBody gap="lg">
        <FormIntro
          icon="key-outline"
          heading={t('changePassword.heading')}
          message={t('changePassword.message')}
        />
        <CurrentPasswordField
          control={form.control}
          name="currentPassword"
          label={t('changePassword.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('auth:newPassword')}
          onSubmitEditing={submit}
        />
      </ScrollBody>
    </Screen>
  );
}
