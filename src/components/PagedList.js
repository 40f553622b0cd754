import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { SPACING } from '../theme';
import { getErrorMessage } from '../utils/errorMessages';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';
import { QueryView } from './QueryView';

function ListFooter({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <LoadingState />;
  if (!query.isError || !query.data) return null;
  const retryRequest = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <Notice
      tone="warning"
      message={getErrorMessage(query.error)}
      actionLabel={t('tryAgain')}
      onAction={() => retryRequest()}
    />
  );
}

/** Lists the result of `usePagedQuery`, with paging, pull to refresh and its three empty states. */
export function PagedList({ query, renderItem, header, emptyState, ...listProps }) {
  const refreshProps = usePullToRefresh(query.refetch);

  async function handleEndReached() {
    if (query.isFetchingNextPage) return;
    // The list reports its end once only, so the next page must follow a refetch in progress.
    const result = query.isRefetching ? await query.refetch({ cancelRefetch: false }) : query;
    if (result.hasNextPage && !result.isError) query.fetchNextPage();
  }

  return (
    <FlatList
      data={query.data?.items}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={handleEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refreshProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
