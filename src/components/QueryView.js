import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Renders `children(data)`. Loaded data stays visible when a later refetch fails. */
export function QueryView({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
