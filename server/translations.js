import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_LANGUAGE_CODES, DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = path.join(import.meta.dirname, 'locales');

const i18n = createInstance();
// Emails are plain text, so HTML escaping would corrupt names. An HTML page escapes its own output.
await i18n.init({ fallbackLng: DEFAULT_LANGUAGE, interpolation: { escapeValue: false } });

for (const language of APP_LANGUAGE_CODES) {
  const fileNames = readdirSync(path.join(LOCALES_DIRECTORY, language));
  for (const fileName of fileNames.filter((name) => name.endsWith('.json'))) {
    const messages = JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, language, fileName)));
    i18n.addResourceBundle(language, path.parse(fileName).name, messages);
  }
}

/** Returns i18next's `t` for server/locales/<language>/<namespace>.json. */
export function getTranslator(language, namespace) {
  return i18n.getFixedT(language ?? DEFAULT_LANGUAGE, namespace);
}
