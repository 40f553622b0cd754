import { useState } from 'react';

/** Reveals `items`, which are already loaded, `pageSize` at a time. */
export function useIncrementalList(items, pageSize) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return {
    visibleItems: items.slice(0, visibleCount),
    hasMore: items.length > visibleCount,
    showNextPage: () => setVisibleCount(visibleCount + pageSize),
  };
}
