import { useEffect, useRef, useState } from 'react';

// A word that was out of view stops this far down the free height of the viewport.
const RESTING_FRACTION = 0.25;

/** Keeps the view that gets `pointedRef` visible in the ScrollView that gets `scrollProps`. */
export function usePointerScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);
  const [pointedView, setPointedView] = useState(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (viewportHeight === 0 || contentHeight === 0) return;
    pointedView?.measureLayout(contentRef.current, (left, top, width, height) => {
      const freeHeight = viewportHeight - height;
      if (top >= offsetRef.current && top <= offsetRef.current + freeHeight) return;
      scrollRef.current?.scrollTo({ y: Math.max(0, top - freeHeight * RESTING_FRACTION) });
    });
  }, [pointedView, viewportHeight, contentHeight]);

  return {
    contentRef,
    pointedRef: setPointedView,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 50,
      onScroll({ nativeEvent }) {
        offsetRef.current = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height),
    },
  };
}
