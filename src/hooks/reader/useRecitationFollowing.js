import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { usePlayerStore } from '../../store/player';
import { ReaderViewContext, useReaderViewActions } from './useReaderView';

// A word that is scrolled into view lands this far down the viewport.
const REVEAL_FRACTION = 0.2;
const SCROLL_EVENT_INTERVAL_MS = 16;

/** Holds `revealWord` from the `useWordScroller` of the nearest scroll view. */
export const WordScrollerContext = createContext(null);

/** The verse that was current when the calling layout mounted. */
export function useOpeningVerseKey() {
  const { store } = useContext(ReaderViewContext);
  const [verseKey] = useState(() => store.getState().verseKey);
  return verseKey;
}

/** Calls `showVerse(verseKey)` when a followed recitation reaches another verse. */
export function useRecitedVerseEffect(showVerse) {
  const { store } = useContext(ReaderViewContext);
  useFocusEffect(
    useCallback(
      () =>
        usePlayerStore.subscribe(({ verseKey }, previousState) => {
          const isNewVerse = verseKey !== null && verseKey !== previousState.verseKey;
          if (isNewVerse && store.getState().isFollowing) showVerse(verseKey);
        }),
      [store, showVerse],
    ),
  );
}

/**
 * Returns the props that report a scroll view's movement along `axis`, "x" or "y", and that call
 * `onMove(offset)` when it has moved.
 */
export function useScrollTracking(axis, onMove) {
  const navigation = useNavigation();
  const { markAutomaticScroll, recordScroll, setDragging } = useReaderViewActions();
  const offsetRef = useRef(0);
  // A list scrolls to its opening position after it mounts.
  useEffect(markAutomaticScroll, [markAutomaticScroll]);

  function handleScroll({ nativeEvent }) {
    const offset = nativeEvent.contentOffset[axis];
    if (offset === offsetRef.current || !navigation.isFocused()) return;
    offsetRef.current = offset;
    recordScroll();
    onMove(offset);
  }

  return {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll: handleScroll,
    onScrollBeginDrag: () => setDragging(true),
    onScrollEndDrag: () => setDragging(false),
  };
}

/** Returns `revealWord` for a vertical scroll view. `scrollBy(distance, animated)` must be stable. */
export function useWordScroller(scrollBy) {
  const { store, measureWord } = useContext(ReaderViewContext);
  return useCallback(
    async (wordView, { isOpening = false } = {}) => {
      const { x, y, height, viewport } = await measureWord(wordView);
      const { isFollowing, resumeFollowing, markAutomaticScroll } = store.getState();
      if (y >= 0 && y + height <= viewport.height) {
        const isOnCurrentPage = x >= 0 && x < viewport.width;
        if (isOnCurrentPage && !isOpening) resumeFollowing();
      } else if (isFollowing || isOpening) {
        markAutomaticScroll();
        scrollBy(y - viewport.height * REVEAL_FRACTION, !isOpening);
      }
    },
    [store, measureWord, scrollBy],
  );
}

/** Returns "active" for the recited word, and "verse" for the other words of its verse. */
export function getRecitationHighlight({ verseKey, wordKey }, word) {
  if (wordKey === word.wordKey) return 'active';
  return verseKey === word.verseKey ? 'verse' : undefined;
}

/** Scrolls the word at `viewRef` into view when the recitation reaches it. */
export function useWordFollowing(viewRef, word, recitationHighlight) {
  const revealWord = useContext(WordScrollerContext);
  const isRecited = recitationHighlight === 'active';
  // Without word timings no word is active, so a verse is also followed by its first word.
  const isFollowed = isRecited || (recitationHighlight === 'verse' && word.position === 1);
  useEffect(() => {
    if (isFollowed) revealWord(viewRef.current);
  }, [isFollowed, isRecited, revealWord, viewRef]);
}
