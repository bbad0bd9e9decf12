import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { setPreferences } from '../../../store/preferenceStore';

/** Switches to the other language before there is an account to hold the setting. */
export function LanguageLink() {
  const { t, i18n } = useTranslation('auth');
  const language = i18n.language === 'en' ? 'es' : 'en';
  return (
    <Button
      variant="link"
      icon="language-outline"
      label={t('useLanguage', { lng: language })}
      onPress={() => setPreferences({ language })}
    />
  );
}
