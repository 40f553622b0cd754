import { APP_LANGUAGES } from '@rehal/domain/languages';
import i18next from 'i18next';
import { getSurah } from '../data/surahs';

export function getLockScreenMetadata({ reciter, surah }) {
  const { nameArabic, nameTranslit } = getSurah(surah);
  return APP_LANGUAGES[i18next.language].direction === 'rtl'
    ? { title: nameArabic, artist: reciter.nameArabic }
    : { title: nameTranslit, artist: reciter.name };
}
