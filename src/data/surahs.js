import SURAHS from '../../assets/generated/surahs.json';

export { SURAHS };

/** Returns `{ number, nameArabic, nameTranslit, verseCount, revelation }`. */
export function getSurah(surahNumber) {
  return SURAHS[surahNumber - 1];
}
