import { getSurahRange, parseVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { useVerseLabels } from '../useVerseLabels';

export function useHifzLabels() {
  const { t } = useTranslation('hifz');
  const { getSurahName, formatVerseRange } = useVerseLabels();

  /** "Al-Layl 13–15", or "Ad-Duha" for a whole surah. */
  function formatPassage(range) {
    const { surah } = parseVerseKey(range.firstVerseKey);
    const { firstVerseKey, lastVerseKey } = getSurahRange(surah);
    const isWholeSurah =
      range.firstVerseKey === firstVerseKey && range.lastVerseKey === lastVerseKey;
    return isWholeSurah ? getSurahName(surah) : formatVerseRange(range);
  }

  /** "Juz 30" or "3 juz". */
  function formatJuzNumbers(juzNumbers) {
    return juzNumbers.length === 1
      ? t('reader:location.juz', { number: juzNumbers[0] })
      : t('juzCount', { count: juzNumbers.length });
  }

  /** "An-Nas" or "3 surahs". */
  function formatSurahs(surahs) {
    return surahs.length === 1
      ? getSurahName(surahs[0])
      : t('surahCount', { count: surahs.length });
  }

  function formatPlanScope({ scope, juzNumbers, surahs }) {
    if (scope === 'quran') return t('plan.scopes.quran');
    return scope === 'juz' ? formatJuzNumbers(juzNumbers) : formatSurahs(surahs);
  }

  return { formatPassage, formatJuzNumbers, formatSurahs, formatPlanScope };
}
