import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../../components';
import { SCREENS } from '../../constants/screens';
import { useSignIn } from '../../queries/authQueries';
import { BrandedLayout } from './components/BrandedLayout';
import { CurrentPasswordField, EmailField } from './components/CredentialFields';
import { FormError } from './components/FormError';
import { LanguageLink } from './components/LanguageLink';
import { PromptLink } from './components/PromptLink';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const signIn = useSignIn({ form });
  const submit = form.handleSubmit((credentials) => signIn.mutate(credentials));

  function openPasswordReset() {
    navigation.navigate(SCREENS.FORGOT_PASSWORD, { email: form.getValues('email') });
  }

  return (
    <BrandedLayout heading={t('signIn.title')}>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Column gap="xs">
        <Row justify="flex-end">
          <Button variant="link" label={t('signIn.forgotPassword')} onPress={openPasswordReset} />
        </Row>
        <Button label={t('signIn.title')} isLoading={signIn.isPending} onPress={submit} />
        <PromptLink
          prompt={t('signIn.prompt')}
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate(SCREENS.SIGN_UP)}
        />
        <LanguageLink />
      </Column>
    </BrandedLayout>
  );
}
