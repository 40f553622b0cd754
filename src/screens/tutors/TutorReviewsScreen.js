import { useTranslation } from 'react-i18next';
import { useTutorReviewsQuery } from '../../api/tutors';
import { EmptyState, Header, PagedList, Screen } from '../../components/kit';
import { ReviewCard } from '../../components/tutors/ReviewCard';

export function TutorReviewsScreen({ route }) {
  const { t } = useTranslation('tutors');
  return (
    <Screen isScrollable={false} header={<Header title={t('reviews.title')} />}>
      <PagedList
        query={useTutorReviewsQuery(route.params.tutorId)}
        renderItem={(review) => <ReviewCard review={review} />}
        emptyState={<EmptyState icon="star-outline" title={t('reviews.none')} />}
      />
    </Screen>
  );
}
