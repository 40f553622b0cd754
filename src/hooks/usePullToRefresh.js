import { useState } from 'react';

/** Returns the `refreshing` and `onRefresh` props. Background refetches show no indicator. */
export function usePullToRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
