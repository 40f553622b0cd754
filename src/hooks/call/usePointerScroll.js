import { useCallback, useEffect, useRef } from 'react';

// A word that was out of view stops this far down the free height of the viewport.
const RESTING_FRACTION = 0.25;

/**
 * Keeps the word `wordKey`, whose view gets `pointedRef`, visible in the ScrollView that gets
 * `scrollProps`. Measurements are refs, because state would render every word again.
 */
export function usePointerScroll(wordKey) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const pointedRef = useRef(null);
  const offsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  const revealWord = useCallback(() => {
    if (viewportHeightRef.current === 0) return;
    pointedRef.current?.measureLayout(contentRef.current, (left, top, width, height) => {
      const freeHeight = viewportHeightRef.current - height;
      if (top >= offsetRef.current && top <= offsetRef.current + freeHeight) return;
      scrollRef.current?.scrollTo({ y: Math.max(0, top - freeHeight * RESTING_FRACTION) });
    });
  }, []);

  useEffect(revealWord, [revealWord, wordKey]);

  return {
    contentRef,
    pointedRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 50,
      onScroll({ nativeEvent }) {
        offsetRef.current = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        viewportHeightRef.current = nativeEvent.layout.height;
        revealWord();
      },
      onContentSizeChange: revealWord,
    },
  };
}
