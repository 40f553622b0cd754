import { LESSON_DURATIONS } from '@rehal/domain/marketplace/tutors';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useZoneCityName } from '../../data/cities';
import { useTutorLabels } from '../../hooks/tutors/useTutorLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { AppText, Avatar, Badge, Card, Column, Row } from '../kit';
import { TutorBio } from './TutorBio';
import { TutorName } from './TutorName';

const IJAZAH_APPEARANCES = {
  verified: { tone: 'accent', icon: 'ribbon' },
  claimed: { tone: 'neutral', icon: 'help-circle-outline' },
};

function IjazahBadge({ tutor }) {
  const { t } = useTranslation('tutors');
  const status = tutor.isIjazahVerified ? 'verified' : 'claimed';
  const label = t(`ijazah.${status}`, { ijazah: tutor.ijazah });
  return <Badge label={label} style={styles.ijazah} {...IJAZAH_APPEARANCES[status]} />;
}

function Statistic({ value, label }) {
  return (
    <Column accessible style={styles.statistic}>
      <AppText isCentered variant="header">
        {value}
      </AppText>
      <AppText isCentered variant="caption" color="mutedText">
        {label}
      </AppText>
    </Column>
  );
}

export function TutorProfileHeader({ tutor }) {
  const { t } = useTranslation('tutors');
  const { formatDuration, formatNumber } = useFormatters();
  const { formatLanguages, formatPrice, formatRating, getTutorName } = useTutorLabels();
  const hasLargeText = useHasLargeText();
  const zoneLabel = t('zoneTime', { city: useZoneCityName(tutor.tz) });
  return (
    <Column gap="md">
      <Row isWrapping={hasLargeText} gap="md">
        <Avatar size="huge" name={getTutorName(tutor)} photoUrl={tutor.photoUrl} />
        <Column isFlexible style={hasLargeText && styles.fullWidth}>
          <TutorName role="heading" variant="title" tutor={tutor} />
          <AppText variant="caption" color="mutedText">
            {joinDetails([formatLanguages(tutor.languages), zoneLabel])}
          </AppText>
          {Boolean(tutor.ijazah) && <IjazahBadge tutor={tutor} />}
        </Column>
      </Row>
      <Card style={styles.statistics}>
        <Statistic
          value={tutor.ratingCount > 0 ? formatRating(tutor.ratingAvg) : t('newTutor')}
          label={t('profile.ratingCount', { count: tutor.ratingCount })}
        />
        <Statistic
          value={formatNumber(tutor.lessonCount)}
          label={t('profile.lessonCount', { count: tutor.lessonCount })}
        />
        <Statistic
          value={formatPrice(tutor.rate30Minor, tutor.currency)}
          label={formatDuration(LESSON_DURATIONS[0])}
        />
      </Card>
      <Row isWrapping gap="xs">
        {tutor.specialities.map((speciality) => (
          <Badge key={speciality} label={t(`specialities.${speciality}`)} />
        ))}
      </Row>
      <TutorBio bio={tutor.bio} />
    </Column>
  );
}

const styles = StyleSheet.create({
  fullWidth: { minWidth: '100%' },
  ijazah: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 10 },
  // A long price takes more than a third of the row instead of breaking.
  statistic: { flexGrow: 1, minWidth: '22%' },
});
