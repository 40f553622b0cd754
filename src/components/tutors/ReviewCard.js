import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { AdaptiveColumn, AdaptiveRow, AppText, Avatar, Card, UserText } from '../kit';
import { RatingStars } from './RatingStars';

export function ReviewCard({ review }) {
  const { t } = useTranslation('tutors');
  const { formatDate } = useFormatters();
  const authorName = review.authorName ?? t('reviews.formerStudent');
  return (
    <Card>
      <AdaptiveRow gap="md">
        <Avatar size="small" name={authorName} />
        <AdaptiveColumn>
          <AppText variant="bodyStrong">{authorName}</AppText>
          <AppText variant="caption" color="mutedText">
            {formatDate(review.createdAt, 'monthYear')}
          </AppText>
        </AdaptiveColumn>
        <RatingStars rating={review.rating} />
      </AdaptiveRow>
      <UserText>{review.comment}</UserText>
    </Card>
  );
}
