import { readPackageJson } from '../packageFiles.js';

// Arabic readers get the short tafsir Al-Muyassar in the translation's position.
const EDITION_NAMES = {
  en: 'sahih',
  ar: 'muyassar',
  ur: 'jalandhry',
  id: 'indonesian',
  fr: 'hamidullah',
};

/** Returns one text per verse, in order. */
export function readTranslation(language, editionName = EDITION_NAMES[language]) {
  return readPackageJson(`@ghoran/translation/json/${language}/tanzil-${editionName}.json`);
}
