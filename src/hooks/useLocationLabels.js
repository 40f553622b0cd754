import { parseVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { getDivisionNumber } from '../data/divisions';
import { getLocationVerseKey } from '../data/search';
import { getSurah } from '../data/surahs';
import { joinLabels } from '../utils/joinDetails';
import { useVerseLabels } from './useVerseLabels';

export function useLocationLabels() {
  const { t } = useTranslation('reader');
  const { getSurahName, formatVerseRange } = useVerseLabels();

  /** "Juz 3 · page 42". */
  function formatJuzAndPage(verseKey) {
    return t('location.juzAndPage', {
      juz: getDivisionNumber('juz', verseKey),
      page: getDivisionNumber('page', verseKey),
    });
  }

  /** Returns `{ verseKey, surah, title, subtitle }` for a surah, verse, juz or page. */
  function describeLocation(location) {
    const { kind, number } = location;
    const verseKey = getLocationVerseKey(location);
    const { surah } = parseVerseKey(verseKey);
    if (kind === 'surah') {
      const { revelation, verseCount } = getSurah(surah);
      const subtitle = joinLabels([
        t(`location.${revelation}`),
        t('location.verseCount', { count: verseCount }),
      ]);
      return { verseKey, surah, title: getSurahName(surah), subtitle };
    }
    const verseLabel = formatVerseRange({ firstVerseKey: verseKey });
    return kind === 'verse'
      ? { verseKey, surah, title: verseLabel, subtitle: formatJuzAndPage(verseKey) }
      : { verseKey, surah, title: t(`location.${kind}`, { number }), subtitle: verseLabel };
  }

  return { formatJuzAndPage, describeLocation };
}
