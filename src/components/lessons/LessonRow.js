import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { joinDetails } from '../../utils/joinDetails';
import { AppText, Avatar, ListRow, Row } from '../kit';

/** Opens the lesson. `showsTimeOnly` leaves the date out, for a list of one day's lessons. */
export function LessonRow({ lesson, showsTimeOnly }) {
  const { t } = useTranslation('tutors');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { formatDuration, formatTime } = useFormatters();
  const { formatLessonTime, getLessonTitle, getOtherPerson } = useLessonLabels();
  const { name, photoUrl } = getOtherPerson(lesson);
  const details = showsTimeOnly
    ? [
        hasLargeText && formatTime(lesson.startAt),
        lesson.speciality && t(`specialities.${lesson.speciality}`),
        formatDuration(lesson.durationMin),
        lesson.isTrial && t('freeTrial'),
      ]
    : [formatLessonTime(lesson), lesson.role === 'student' && lesson.learnerLabel];
  const leading = (
    <Row gap="md">
      {showsTimeOnly && (
        <AppText variant="bodyStrong" color="primary">
          {formatTime(lesson.startAt)}
        </AppText>
      )}
      <Avatar size="small" name={name} photoUrl={photoUrl} />
    </Row>
  );
  return (
    <ListRow
      leading={!hasLargeText && leading}
      title={getLessonTitle(lesson)}
      subtitle={joinDetails(details)}
      onPress={() => navigation.navigate('LessonDetail', { lessonId: lesson.id })}
    />
  );
}
