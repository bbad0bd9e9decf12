// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { NAMESPACES } from './namespaces';

export const LANGUAGES = ['en', 'es'];

function buildResources(language) {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, namespace]) => [name, namespace[language]]),
  );
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, buildResources(language)])),
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
