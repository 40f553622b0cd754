import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';

/** A cursor is an offset, so an item that moves between two requests can be on both pages. */
function removeDuplicates(items) {
  return [...new Map(items.map((item) => [item.id ?? item, item])).values()];
}

/**
 * Follows `nextCursor` through a list route. `data` is the first page's reply, plus `items`: the
 * `itemsKey` array of every loaded page.
 */
export function usePagedQuery({ queryKey, path, query, itemsKey, ...options }) {
  const { api } = useServices();
  const mergePages = useCallback(
    ({ pages }) => ({
      ...pages[0],
      items: removeDuplicates(pages.flatMap((page) => page[itemsKey])),
    }),
    [itemsKey],
  );
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get(path, { ...query, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    ...options,
  });
}
