import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnfinishedReportsQuery } from '../../api/reports';
import { useUnreadCountQuery } from '../../api/threads';
import { getServerNowMs } from '../../store/serverClock';
import { joinDetails } from '../../utils/joinDetails';
import { useRecordingsToReviewRow } from '../homework/useRecordingsToReviewRow';
import { useLessonLabels } from '../lessons/useLessonLabels';
import { useFormatters } from '../useFormatters';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

function useUnfinishedReportsRow() {
  const { t } = useTranslation('teaching');
  const { navigate } = useNavigation();
  const { formatRelativeDay } = useFormatters();
  const { getLessonTitle } = useLessonLabels();
  const { data: lessons = [], refetch } = useUnfinishedReportsQuery();
  useRefetchOnFocus(refetch);
  if (lessons.length === 0) return null;

  const [latestLesson] = lessons;
  return {
    icon: 'document-text-outline',
    tone: 'accent',
    title: t('waiting.reports', { count: lessons.length }),
    subtitle: joinDetails([
      getLessonTitle(latestLesson),
      formatRelativeDay(latestLesson.startAt, getServerNowMs()),
    ]),
    onPress: () =>
      lessons.length === 1
        ? navigate('LessonReportEditor', { lessonId: latestLesson.id })
        : navigate('UnfinishedReports'),
  };
}

function useUnreadMessagesRow() {
  const { t } = useTranslation('teaching');
  const { navigate } = useNavigation();
  const { data: unreadCount } = useUnreadCountQuery();
  if (!unreadCount) return null;
  return {
    icon: 'chatbubbles-outline',
    title: t('waiting.messages', { count: unreadCount }),
    onPress: () => navigate('Threads'),
  };
}

/** The ListRow props of each kind of task that awaits the tutor. */
export function useWaitingRows() {
  return [useRecordingsToReviewRow(), useUnfinishedReportsRow(), useUnreadMessagesRow()].filter(
    Boolean,
  );
}
