import { TRANSLATION_EDITIONS } from '@rehal/domain/packs';
import { readPackageJson } from '../packageFiles.js';

/** Returns one text per verse, in order. */
export function readTranslation(language, editionName = TRANSLATION_EDITIONS[language].name) {
  return readPackageJson(`@ghoran/translation/json/${language}/tanzil-${editionName}.json`);
}
