import { formatVerseKey } from '@rehal/domain/verseKeys';
import { useMemo, useState } from 'react';
import { useReaderViewActions } from './useReaderView';
import { useOpeningVerseKey } from './useRecitationFollowing';

// A passage takes verses until it has this many words: one verse a card, or about a screenful.
const MIN_WORD_COUNTS = { card: 1, word: 20 };

function groupRows(rows, minWordCount) {
  const passages = [];
  let wordCount = minWordCount;
  for (const row of rows) {
    if (wordCount >= minWordCount) {
      passages.push({ firstVerseKey: formatVerseKey(row), rows: [] });
      wordCount = 0;
    }
    passages.at(-1).lastVerseKey = formatVerseKey(row);
    passages.at(-1).rows.push(row);
    wordCount += row.word_count;
  }
  return passages;
}

/**
 * Groups a surah's rows into `{ firstVerseKey, lastVerseKey, rows }` list items. FlashList's
 * `initialScrollIndex` misses when heights vary, so the list starts at the opening verse, and
 * `handleLoad` adds the earlier passages.
 */
export function usePassages(rows, layout) {
  const openingVerseKey = useOpeningVerseKey();
  const { markAutomaticScroll } = useReaderViewActions();
  const [hasLoaded, setHasLoaded] = useState(false);
  const { laterPassages, allPassages } = useMemo(() => {
    const openingIndex = rows.findIndex((row) => formatVerseKey(row) === openingVerseKey);
    const earlier = groupRows(rows.slice(0, openingIndex), MIN_WORD_COUNTS[layout]);
    const later = groupRows(rows.slice(openingIndex), MIN_WORD_COUNTS[layout]);
    return { laterPassages: later, allPassages: [...earlier, ...later] };
  }, [rows, layout, openingVerseKey]);

  function handleLoad() {
    markAutomaticScroll();
    setHasLoaded(true);
  }

  const passages = hasLoaded ? allPassages : laterPassages;
  return { passages, openingIndex: passages.length - laterPassages.length, handleLoad };
}
