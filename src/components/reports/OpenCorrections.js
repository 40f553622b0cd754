import { useTranslation } from 'react-i18next';
import { useOpenCorrectionsQuery } from '../../api/corrections';
import { showErrorToast } from '../../utils/errorMessages';
import { Button, Notice, QueryView } from '../kit';
import { CorrectionList } from './CorrectionList';

/** The learner's open corrections, newest first. */
export function OpenCorrections({ learnerId }) {
  const { t } = useTranslation('reports');
  const query = useOpenCorrectionsQuery(learnerId);
  const loadMore = () => query.fetchNextPage({ throwOnError: true }).catch(showErrorToast);
  return (
    <QueryView query={query}>
      {({ items }) => (
        <>
          {items.length === 0 && (
            <Notice icon="checkmark-circle" message={t('progress.nothingOpen')} />
          )}
          <CorrectionList title={t('toPractise')} corrections={items} />
          {query.hasNextPage && (
            <Button
              variant="tonal"
              label={t('progress.showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={loadMore}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
