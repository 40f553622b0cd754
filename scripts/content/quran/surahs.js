import { getSurahMeta } from 'quran-meta/hafs';
import { readPackageJson } from '../packageFiles.js';

// quran-json omits a hamza in the first two of these names, and adds one to the others.
const MISSPELLED_SURAHS = [14, 76, 82, 84];
const VOWEL_MARK_PATTERN = /\p{Mn}/gu;

function getArabicName({ id, name }) {
  if (!MISSPELLED_SURAHS.includes(id)) return name;
  return getSurahMeta(id).name.replace(VOWEL_MARK_PATTERN, '');
}

export function readSurahs() {
  return readPackageJson('quran-json/dist/chapters/en/index.json').map((chapter) => ({
    number: chapter.id,
    nameArabic: getArabicName(chapter),
    nameTranslit: chapter.transliteration,
    verseCount: chapter.total_verses,
    revelation: chapter.type,
  }));
}
