// Hermes has no Intl.PluralRules, and i18next would silently use English plural forms.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH_MESSAGES } from './locales/en';

export const NAMESPACES = Object.keys(ENGLISH_MESSAGES);

// English is in the bundle, so that an error at launch has a message. See loadMessages.js.
i18next.use(initReactI18next).init({
  resources: { [DEFAULT_LANGUAGE]: ENGLISH_MESSAGES },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
