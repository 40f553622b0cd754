import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AppText, Avatar, Column, Icon, ListCard, ListRow, Row, Touchable } from '../kit';
import { LessonStatusBadge } from './LessonStatusBadge';

/** The lesson's title and status. For a student it opens the tutor's profile. */
export function LessonHeading({ lesson }) {
  const navigation = useNavigation();
  const { getLessonTitle, getOtherPerson } = useLessonLabels();
  const { name, photoUrl } = getOtherPerson(lesson);
  const hasProfile = lesson.role === 'student' && lesson.tutor.displayName !== null;
  const heading = (
    <Row gap="md">
      <Avatar size="large" name={name} photoUrl={photoUrl} />
      <Column isFlexible gap="xs">
        <AppText variant="header">{getLessonTitle(lesson)}</AppText>
        <LessonStatusBadge lesson={lesson} />
      </Column>
      {hasProfile && <Icon name="chevron-forward" color="mutedText" />}
    </Row>
  );
  if (!hasProfile) return heading;
  return (
    <Touchable onPress={() => navigation.navigate('TutorDetail', { tutorId: lesson.tutorId })}>
      {heading}
    </Touchable>
  );
}

export function LessonSummary({ lesson }) {
  const { t } = useTranslation('lessons');
  const { formatDuration } = useFormatters();
  const { formatLessonTime, formatOtherLocalTime, getOtherAccount, getOtherPerson } =
    useLessonLabels();
  const otherLocalTime = formatOtherLocalTime(lesson.startAt, getOtherPerson(lesson));
  const isTutor = lesson.role === 'tutor';
  const learnerDetails = [
    t(lesson.learner.isChild ? 'learners.child' : 'learners.adult'),
    isTutor && t('detail.bookedBy', { name: getOtherAccount(lesson).name }),
  ];
  return (
    <ListCard>
      <ListRow
        icon="time-outline"
        title={formatLessonTime(lesson)}
        subtitle={joinDetails([formatDuration(lesson.durationMin), otherLocalTime])}
      />
      {lesson.learnerLabel && (
        <ListRow
          icon="person-outline"
          title={t('detail.forLearner', { name: lesson.learnerLabel })}
          subtitle={joinDetails(learnerDetails)}
        />
      )}
      {isTutor && lesson.speciality && (
        <ListRow icon="book-outline" title={t(`tutors:specialities.${lesson.speciality}`)} />
      )}
    </ListCard>
  );
}
