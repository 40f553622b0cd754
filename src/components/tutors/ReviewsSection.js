import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Section } from '../kit';
import { ReviewCard } from './ReviewCard';

const PREVIEW_REVIEW_COUNT = 3;

export function ReviewsSection({ tutor: { id, reviews } }) {
  const { t } = useTranslation('tutors');
  const navigation = useNavigation();
  return (
    <Section
      title={t('reviews.title')}
      actionLabel={reviews.length > PREVIEW_REVIEW_COUNT && t('reviews.seeAll')}
      onAction={() => navigation.navigate('TutorReviews', { tutorId: id })}
    >
      {reviews.length === 0 && <AppText color="mutedText">{t('reviews.none')}</AppText>}
      {reviews.slice(0, PREVIEW_REVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
    </Section>
  );
}
