import { useNavigation } from '@react-navigation/native';
import {
  canCancelLesson,
  canReportLesson,
  canRescheduleLesson,
} from '@rehal/domain/marketplace/lessons';
import { useTranslation } from 'react-i18next';
import { useAddToCalendar } from '../../hooks/lessons/useAddToCalendar';
import { useCancelLesson } from '../../hooks/lessons/useCancelLesson';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useLessonNow } from '../../hooks/lessons/useLessonNow';
import { ListCard, ListRow } from '../kit';

export function LessonActions({ lesson }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const nowMs = useLessonNow();
  const { formatDateTime, getOtherAccount } = useLessonLabels();
  const { cancelLesson, isCancelling } = useCancelLesson(lesson);
  const addToCalendar = useAddToCalendar(`/lessons/${lesson.id}`);
  const { id: lessonId, role, tutorId, studentId } = lesson;
  const formatDeadline = (instant) => t('detail.until', { deadline: formatDateTime(instant) });
  const otherAccount = getOtherAccount(lesson);
  const canReport = lesson.state === 'completed' && canReportLesson(lesson, nowMs);
  // Deleting an account cancels its lessons, so a report is the only action that can remain.
  if (otherAccount.isDeleted && !canReport) return null;
  return (
    <ListCard>
      {!otherAccount.isDeleted && (
        <ListRow
          icon="chatbubble-outline"
          title={t('messages:messagePerson', { name: otherAccount.name })}
          onPress={() =>
            navigation.navigate('Thread', role === 'tutor' ? { studentId } : { tutorId })
          }
        />
      )}
      {lesson.state === 'booked' && (
        <ListRow icon="calendar-outline" title={t('addToCalendar')} onPress={addToCalendar} />
      )}
      {canRescheduleLesson(lesson, role, nowMs) && (
        <ListRow
          icon="swap-horizontal"
          title={t('reschedule.title')}
          subtitle={formatDeadline(lesson.freeCancellationUntil)}
          onPress={() => navigation.navigate('Reschedule', { lessonId })}
        />
      )}
      {canReport && (
        <ListRow
          icon="flag-outline"
          tone="warning"
          title={t('messages:report.title')}
          subtitle={formatDeadline(lesson.reportableUntil)}
          onPress={() => navigation.navigate('ReportProblem', { lessonId })}
        />
      )}
      {canCancelLesson(lesson, role, nowMs) && (
        <ListRow
          icon="close-circle-outline"
          tone="danger"
          title={t('cancel.action')}
          isDisabled={isCancelling}
          onPress={cancelLesson}
        />
      )}
    </ListCard>
  );
}
