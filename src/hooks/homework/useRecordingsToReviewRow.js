import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHomeworkToReviewQuery } from '../../api/homework';
import { getServerNowMs } from '../../store/serverClock';
import { joinDetails } from '../../utils/joinDetails';
import { useFormatters } from '../useFormatters';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

/** The ListRow props for the recordings that await the tutor, or null when there are none. */
export function useRecordingsToReviewRow() {
  const { t } = useTranslation('homework');
  const { navigate } = useNavigation();
  const { formatRelativeDay } = useFormatters();
  const { data: homework = [], refetch } = useHomeworkToReviewQuery();
  useRefetchOnFocus(refetch);
  if (homework.length === 0) return null;

  const {
    learnerName,
    recordings: [oldestRecording],
  } = homework[0];
  return {
    icon: 'headset-outline',
    tone: 'audio',
    title: t('toReview.count', { count: homework.length }),
    subtitle: joinDetails([
      learnerName,
      formatRelativeDay(oldestRecording.submittedAt, getServerNowMs()),
    ]),
    onPress: () =>
      homework.length === 1
        ? navigate('Recording', { recordingId: oldestRecording.id })
        : navigate('RecordingsToReview'),
  };
}
