import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

function readLocale(language) {
  const directory = path.join('src/i18n/locales', language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(readFileSync(path.join(directory, fileName))),
    ]),
  );
}

/** Resolves to the app's `t` function for `language`. */
export function createTranslator(language) {
  return createInstance().init({
    resources: { en: readLocale('en'), [language]: readLocale(language) },
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
}
