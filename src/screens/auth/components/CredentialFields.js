import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components';
import { getFieldLimits, getFieldRules, getRequiredRules } from '../../../utils/fieldRules';

export function EmailField(props) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      name="email"
      rules={getFieldRules('signIn', 'email')}
      label={t('email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CurrentPasswordField(props) {
  return (
    <FormField
      rules={getRequiredRules()}
      icon="lock-closed-outline"
      isPassword
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      rules={getFieldRules('signUp', 'password')}
      hint={t('passwordHint', { count: getFieldLimits('signUp', 'password').minLength })}
      icon="lock-closed-outline"
      isPassword
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
