import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { getServerNowMs } from '../../../store/serverClock';
import { joinDetails } from '../../../utils/joinDetails';
import { Avatar, ListCard, ListRow } from '../../kit';

export function StudentCard({ student }) {
  const { t } = useTranslation('teaching');
  const { navigate } = useNavigation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const { learner, attendedLessonCount, nextLessonAt, lastLessonAt } = student;
  const name = student.name ?? t('lessons:deletedAccount');
  const formatDay = (instant) => formatRelativeDay(instant, getServerNowMs());
  const scheduleText = nextLessonAt
    ? t('students.next', { day: formatDay(nextLessonAt), time: formatTime(nextLessonAt) })
    : lastLessonAt && t('students.last', { day: formatDay(lastLessonAt) });
  const countText =
    attendedLessonCount > 0
      ? t('students.lessonCount', { count: attendedLessonCount })
      : t('students.new');
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails([scheduleText, countText])}
        onPress={() => navigate('Student', { learnerId: learner.id })}
      />
    </ListCard>
  );
}
