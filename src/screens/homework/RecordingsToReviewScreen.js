import { useTranslation } from 'react-i18next';
import { useHomeworkToReviewQuery } from '../../api/homework';
import { RecordingRow } from '../../components/homework/recordings/RecordingRow';
import { Avatar, EmptyState, Header, ListCard, QueryView, Screen } from '../../components/kit';
import { useVerseLabels } from '../../hooks/useVerseLabels';

export function RecordingsToReviewScreen({ navigation }) {
  const { t } = useTranslation('homework');
  const { formatVerseRange } = useVerseLabels();
  const query = useHomeworkToReviewQuery();

  function renderHomework(homework) {
    if (homework.length === 0) {
      return (
        <EmptyState
          icon="checkmark-done"
          title={t('toReview.emptyTitle')}
          message={t('toReview.emptyMessage')}
          actionLabel={t('common:done')}
          onAction={() => navigation.goBack()}
        />
      );
    }
    return (
      <ListCard>
        {homework.map(({ id, learnerName, range, recordings }) => (
          <RecordingRow
            key={id}
            recording={recordings[0]}
            title={learnerName}
            detail={formatVerseRange(range)}
            leading={learnerName && <Avatar name={learnerName} size="small" />}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Screen header={<Header title={t('toReview.title')} />} onRefresh={query.refetch}>
      <QueryView query={query}>{renderHomework}</QueryView>
    </Screen>
  );
}
