import { useTranslation } from 'react-i18next';
import { useReciters } from '../../hooks/listen/useReciters';
import { EmptyState, Notice, QueryView } from '../kit';

/** Explains a list of surahs that is empty or may be out of date. */
export function CatalogStatus({ query, hasRows }) {
  const { t } = useTranslation('listen');
  const hasReciters = useReciters().length > 0;

  if (!hasReciters) {
    return (
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="headset-outline"
            tone="audio"
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
            actionLabel={t('common:tryAgain')}
            onAction={query.refetch}
          />
        )}
      </QueryView>
    );
  }
  if (!hasRows) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('home.noMatchTitle')}
        message={t('home.noMatchMessage')}
      />
    );
  }
  return (
    query.isError && (
      <Notice tone="warning" icon="cloud-offline-outline" message={t('home.offline')} />
    )
  );
}
