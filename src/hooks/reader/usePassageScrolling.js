import { isVerseInRange } from '@rehal/domain/verseKeys';
import { useCallback, useEffect, useRef } from 'react';
import { useReaderViewActions } from './useReaderView';
import {
  useRecitedVerseEffect,
  useScrollTracking,
  useWordScroller,
} from './useRecitationFollowing';

// In points. The first passage no longer counts as in view once less than this remains of it.
const MIN_VISIBLE_HEIGHT = 80;
// FlashList ignores scroll events for 100 ms after items are added above the viewport.
const ALIGNMENT_INTERVAL_MS = 150;
const MAX_ALIGNMENT_COUNT = 6;

/**
 * FlashList holds its position from estimated heights, which change as it measures items. This
 * scrolls back to the opening passage until the list stays there or the user drags it.
 */
function useOpeningAlignment(listRef, passages, openingIndex) {
  const { hasDraggedSince, markAutomaticScroll, setVisibleRange } = useReaderViewActions();
  useEffect(() => {
    if (openingIndex === 0) return undefined;
    const startMs = Date.now();
    let alignmentCount = 0;
    const timer = setInterval(() => {
      const list = listRef.current;
      const offset = list.getLayout(openingIndex).y;
      const isAligned = Math.abs(list.getAbsoluteLastScrollOffset() - offset) < 1;
      // Before the first scroll, the list's last offset is one that it has only assumed.
      if (
        (isAligned && alignmentCount > 0) ||
        alignmentCount === MAX_ALIGNMENT_COUNT ||
        hasDraggedSince(startMs)
      ) {
        clearInterval(timer);
        return;
      }
      alignmentCount += 1;
      markAutomaticScroll();
      list.scrollToOffset({ offset, animated: false });
      setVisibleRange(passages[openingIndex]);
    }, ALIGNMENT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [listRef, passages, openingIndex, hasDraggedSince, markAutomaticScroll, setVisibleRange]);
}

/** Reports the verses in view of the FlashList at `listRef`, and moves it with the recitation. */
export function usePassageScrolling(passages, openingIndex) {
  const { jumpToVerse, markAutomaticScroll, setVisibleRange } = useReaderViewActions();
  const listRef = useRef(null);

  useOpeningAlignment(listRef, passages, openingIndex);

  const scrollProps = useScrollTracking('y', (offset) => {
    const { startIndex, endIndex } = listRef.current?.computeVisibleIndices() ?? {};
    if (!passages[startIndex] || !passages[endIndex]) return;
    const { y, height } = listRef.current.getLayout(startIndex);
    const isLeaving = startIndex < endIndex && y + height - offset < MIN_VISIBLE_HEIGHT;
    const { firstVerseKey } = passages[isLeaving ? startIndex + 1 : startIndex];
    setVisibleRange({ firstVerseKey, lastVerseKey: passages[endIndex].lastVerseKey });
  });

  const scrollBy = useCallback((distance, animated) => {
    const list = listRef.current;
    list?.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + distance, animated });
  }, []);

  // Offsets are exact only next to measured items, so a distant verse reopens the list.
  const showVerse = useCallback(
    (verseKey) => {
      const index = passages.findIndex((passage) => isVerseInRange(verseKey, passage));
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      if (index === -1 || index < startIndex - 1 || index > endIndex + 1) {
        jumpToVerse(verseKey, { isFollowing: true });
      } else if (index < startIndex || index > endIndex) {
        markAutomaticScroll();
        listRef.current.scrollToIndex({ index, animated: true });
      }
    },
    [passages, jumpToVerse, markAutomaticScroll],
  );
  useRecitedVerseEffect(showVerse);

  return { listRef, revealWord: useWordScroller(scrollBy), scrollProps };
}
