import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { useVersesQuery } from '../../data/verses';

/** Returns undefined while the word's verse is loading. */
export function useWord(wordKey) {
  const { data: verses } = useVersesQuery({ firstVerseKey: getVerseKeyOfWord(wordKey) });
  return verses?.[0].words.find((word) => word.wordKey === wordKey);
}
