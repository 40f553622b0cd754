import { APP_LANGUAGE_CODES, DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import i18next from 'i18next';
import { usePreferencesStore } from '../store/preferences';
import { showErrorToast } from '../utils/errorMessages';
import { loadMessages } from './loadMessages';

/** The chosen language, or else the first of the phone's languages that the app has. */
function getPreferredLanguage(locale) {
  return (
    usePreferencesStore.getState().appLang ??
    locale.listLanguageCodes().find((code) => APP_LANGUAGE_CODES.includes(code)) ??
    DEFAULT_LANGUAGE
  );
}

/** If the language cannot be loaded, the app keeps its current one and reports the error. */
export async function applyLanguagePreference({ databases, locale }) {
  const language = getPreferredLanguage(locale);
  try {
    await loadMessages(databases, language);
  } catch (error) {
    showErrorToast(error);
    return;
  }
  // The preference can change while the messages load.
  if (language === getPreferredLanguage(locale) && language !== i18next.language) {
    await i18next.changeLanguage(language);
  }
}

/** Also retries a language that failed to load. Returns the function that unsubscribes. */
export function followLanguagePreference(services) {
  return usePreferencesStore.subscribe(() => applyLanguagePreference(services));
}
