import { LESSON_DURATIONS } from '@rehal/domain/marketplace/tutors';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTutorLabels } from '../../hooks/tutors/useTutorLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { getServerNowMs } from '../../store/serverClock';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import {
  AdaptiveColumn,
  AdaptiveRow,
  AppText,
  Avatar,
  Badge,
  Card,
  Column,
  Divider,
  Icon,
  Row,
} from '../kit';
import { TutorName } from './TutorName';

function NextSlotRow({ nextSlotAt }) {
  const { t } = useTranslation('tutors');
  const { formatRelativeDay, formatTime } = useFormatters();
  const color = nextSlotAt ? 'primary' : 'mutedText';
  const label = nextSlotAt
    ? t('card.nextFree', {
        day: formatRelativeDay(nextSlotAt, getServerNowMs()),
        time: formatTime(nextSlotAt),
      })
    : t('card.noSlots');
  return (
    <Row>
      <Icon name="calendar-outline" size="small" color={color} />
      <Column isFlexible>
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size="small" color={color} />
    </Row>
  );
}

/** The number is isolated by itself, so that it stays beside the star from right to left. */
function AverageRating({ rating }) {
  const { formatRating } = useTutorLabels();
  return (
    <>
      <Icon name="star" size="tiny" color="star" /> {joinDetails([formatRating(rating)])}{' '}
    </>
  );
}

export function TutorCard({ tutor, onPress }) {
  const { t } = useTranslation('tutors');
  const { formatDuration } = useFormatters();
  const { formatLanguages, formatPrice, getTutorName } = useTutorLabels();
  const isRated = tutor.ratingCount > 0;
  const ratingCountText = isRated ? `(${tutor.ratingCount})` : t('newTutor');
  return (
    <Card onPress={onPress} style={styles.card}>
      <AdaptiveRow gap="md">
        <Avatar size="large" name={getTutorName(tutor)} photoUrl={tutor.photoUrl} />
        <AdaptiveColumn>
          <TutorName variant="header" tutor={tutor} />
          <AppText variant="caption" color="mutedText">
            {isRated && <AverageRating rating={tutor.ratingAvg} />}
            {joinDetails([ratingCountText, formatLanguages(tutor.languages)])}
          </AppText>
        </AdaptiveColumn>
        <Column style={styles.price}>
          <AppText variant="header">{formatPrice(tutor.rate30Minor, tutor.currency)}</AppText>
          <AppText variant="caption" color="mutedText">
            {formatDuration(LESSON_DURATIONS[0])}
          </AppText>
        </Column>
      </AdaptiveRow>
      <Row isWrapping gap="xs">
        {tutor.isIjazahVerified && <Badge tone="accent" label={t('ijazah.short')} />}
        {tutor.offersTrial && <Badge tone="primary" label={t('freeTrial')} />}
        {tutor.specialities.map((speciality) => (
          <Badge key={speciality} label={t(`specialities.${speciality}`)} />
        ))}
      </Row>
      {onPress && <Divider />}
      {onPress && <NextSlotRow nextSlotAt={tutor.nextSlotAt} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: SPACING.md },
  price: { alignItems: 'flex-end' },
});
