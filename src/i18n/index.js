// Hermes has no Intl.PluralRules, and i18next would silently use English plural forms.
import 'intl-pluralrules';
import { APP_LANGUAGE_CODES, DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '../store/preferences';
import * as ar from './locales/ar';
import * as en from './locales/en';
import * as fr from './locales/fr';
import * as id from './locales/id';
import * as ur from './locales/ur';

export const NAMESPACES = Object.keys(en);

i18next.use(initReactI18next).init({
  resources: { en, ar, ur, id, fr },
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
