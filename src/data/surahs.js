import SURAHS from '../../assets/generated/surahs.json';

/** Returns `{ number, nameArabic, nameTranslit, verseCount, revelation }`. */
export function getSurah(surahNumber) {
  return SURAHS[surahNumber - 1];
}
