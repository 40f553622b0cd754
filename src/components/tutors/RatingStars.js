import { MAX_RATING } from '@rehal/domain/schemas/bookings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { Icon, IconButton, Row } from '../kit';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function getStarIcon(starRating, rating) {
  return starRating <= rating ? 'star' : 'star-outline';
}

export function RatingStars({ rating }) {
  const { t } = useTranslation('tutors');
  return (
    <Row
      accessible
      role="img"
      aria-label={t('reviews.stars', { count: rating })}
      style={styles.stars}
    >
      {RATINGS.map((starRating) => (
        <Icon key={starRating} name={getStarIcon(starRating, rating)} size="small" color="star" />
      ))}
    </Row>
  );
}

export function RatingInput({ value, onChange }) {
  const { t } = useTranslation('tutors');
  const handleChange = useSelectionFeedback(onChange);
  return (
    <Row role="radiogroup" style={styles.input}>
      {RATINGS.map((starRating) => (
        <IconButton
          key={starRating}
          role="radio"
          aria-checked={starRating === value}
          label={t('reviews.stars', { count: starRating })}
          icon={getStarIcon(starRating, value)}
          size="huge"
          color="star"
          onPress={() => handleChange(starRating)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 2 },
  input: { justifyContent: 'center' },
});
