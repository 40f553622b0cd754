import { getVerseCount } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { Notice } from '../kit';

/** Explains why a typed verse number past the end of `surah` has no result. */
export function MissingVerseNotice({ surah }) {
  const { t } = useTranslation('reader');
  const { getSurahName } = useVerseLabels();
  const values = { surah: getSurahName(surah), lastVerse: getVerseCount(surah) };
  return <Notice tone="warning" message={t('search.missingVerse', values)} />;
}
