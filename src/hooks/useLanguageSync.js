import { useEffect } from 'react';
import { i18n, LANGUAGES } from '../i18n';
import { setPreferences, usePreferenceStore } from '../store/preferenceStore';
import { usePlatform } from './usePlatform';

/** Applies the account's language, else the last one chosen on this phone, else the phone's. */
export function useLanguageSync(accountLanguage) {
  const { locale } = usePlatform();
  const preferredLanguage = usePreferenceStore((state) => state.language);
  const phoneLanguage = LANGUAGES.includes(locale.languageCode) ? locale.languageCode : 'en';
  const language = accountLanguage ?? preferredLanguage ?? phoneLanguage;

  useEffect(() => {
    if (accountLanguage) setPreferences({ language: accountLanguage });
  }, [accountLanguage]);

  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [language]);
}
