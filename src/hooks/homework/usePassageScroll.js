import { getFirstWordKey, getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { useEffect, useRef } from 'react';
import { usePlayerStore } from '../../store/player';

// Space above the word, in points: about one line.
const TOP_OFFSET = 64;

/**
 * Scrolls a FlatList of `verseGroups` to `selectedWordKey`, or else to the verse that is being
 * recited. Attach `groupRef` to the item at `groupIndex`, and `wordRef` to the word `wordKey`.
 */
export function usePassageScroll(verseGroups, selectedWordKey) {
  const listRef = useRef(null);
  const groupRef = useRef(null);
  const wordRef = useRef(null);
  const recitedVerseKey = usePlayerStore((state) => (state.isPlaying ? state.verseKey : null));
  const wordKey = selectedWordKey ?? (recitedVerseKey && getFirstWordKey(recitedVerseKey));
  const verseKey = wordKey && getVerseKeyOfWord(wordKey);
  const groupIndex = verseGroups.findIndex((verses) =>
    verses.some((verse) => verse.verseKey === verseKey),
  );

  useEffect(() => {
    if (groupIndex === -1) return;
    const scrollToOffset = (offset) =>
      listRef.current?.scrollToIndex({ index: groupIndex, viewOffset: TOP_OFFSET - offset });
    // The word has no view while its group is outside the list's render window.
    if (wordRef.current)
      wordRef.current.measureLayout(groupRef.current, (x, y) => scrollToOffset(y));
    else scrollToOffset(0);
  }, [wordKey, groupIndex]);

  const listProps = {
    ref: listRef,
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      listRef.current.scrollToOffset({ offset: index * averageItemLength }),
  };
  return { listProps, groupRef, groupIndex, wordRef, wordKey };
}
