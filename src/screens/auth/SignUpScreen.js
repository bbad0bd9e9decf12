import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column } from '../../components';
import { useSignUp } from '../../queries/authQueries';
import { BrandedLayout } from './components/BrandedLayout';
import { EmailField, NewPasswordField } from './components/CredentialFields';
import { FormError } from './components/FormError';
import { LanguageLink } from './components/LanguageLink';
import { PromptLink } from './components/PromptLink';

export function SignUpScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const signUp = useSignUp({ form });
  const submit = form.handleSubmit((credentials) =>
    signUp.mutate({ ...credentials, language: i18n.language }),
  );

  return (
    <BrandedLayout heading={t('signUp.title')}>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Column gap="xs">
        <Button label={t('signUp.submit')} isLoading={signUp.isPending} onPress={submit} />
        <PromptLink
          prompt={t('signUp.prompt')}
          label={t('signIn.title')}
          onPress={() => navigation.goBack()}
        />
        <LanguageLink />
      </Column>
    </BrandedLayout>
  );
}
