import { readPackageJson } from '../packageFiles.js';

export function readSurahs() {
  return readPackageJson('quran-json/dist/chapters/en/index.json').map((chapter) => ({
    number: chapter.id,
    nameArabic: chapter.name,
    nameTranslit: chapter.transliteration,
    verseCount: chapter.total_verses,
    revelation: chapter.type,
  }));
}
