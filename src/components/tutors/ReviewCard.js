import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Avatar, Card, Column, Row, UserText } from '../kit';
import { RatingStars } from './RatingStars';

export function ReviewCard({ review }) {
  const { t } = useTranslation('tutors');
  const { formatDate } = useFormatters();
  const authorName = review.authorName ?? t('reviews.formerStudent');
  return (
    <Card>
      <Row gap="md">
        <Avatar size="small" name={authorName} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{authorName}</AppText>
          <AppText variant="caption" color="mutedText">
            {formatDate(review.createdAt, 'monthYear')}
          </AppText>
        </Column>
        <RatingStars rating={review.rating} />
      </Row>
      <UserText>{review.comment}</UserText>
    </Card>
  );
}
