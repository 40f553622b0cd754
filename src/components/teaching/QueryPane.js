import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRefreshActiveQueries } from '../../hooks/useRefreshActiveQueries';
import { SPACING } from '../../theme';
import { QueryView } from '../kit';

/** A scrolling QueryView that refetches on a pull and when the user returns to the screen. */
export function QueryPane({ query, children }) {
  const refreshProps = usePullToRefresh(useRefreshActiveQueries());
  useRefetchOnFocus(query.refetch);
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <QueryView query={query}>{children}</QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
