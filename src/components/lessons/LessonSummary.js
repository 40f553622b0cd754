import { useTranslation } from 'react-i18next';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { ListCard, ListRow } from '../kit';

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
