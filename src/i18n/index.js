// Hermes has no Intl.PluralRules, and i18next would silently use English plural forms.
import 'intl-pluralrules';
import { APP_LANGUAGE_CODES, DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '../store/preferences';
import * as en from './locales/en';

export const NAMESPACES = Object.keys(en);

// The getters evaluate a language's files only when that language is used.
const RESOURCES = {
  en,
  get ar() {
    return require('./locales/ar');
  },
  get fr() {
    return require('./locales/fr');
  },
  get id() {
    return require('./locales/id');
  },
  get ur() {
    return require('./locales/ur');
  },
};

i18next.use(initReactI18next).init({
  resources: RESOURCES,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

/** Applies the chosen language, or else the first of the phone's languages that the app has. */
export function applyLanguagePreference(locale) {
  const language =
    usePreferencesStore.getState().appLang ??
    locale.listLanguageCodes().find((code) => APP_LANGUAGE_CODES.includes(code)) ??
    DEFAULT_LANGUAGE;
  if (language !== i18next.language) i18next.changeLanguage(language);
}

/** Returns the function that unsubscribes. */
export function followLanguagePreference(locale) {
  applyLanguagePreference(locale);
  return usePreferencesStore.subscribe(() => applyLanguagePreference(locale));
}
