import { useTranslation } from 'react-i18next';
import { useRecordingQuery } from '../../api/recordings';
import { StudentRecording } from '../../components/homework/recordings/StudentRecording';
import { TutorReview } from '../../components/homework/review/TutorReview';
import { QueryScreen } from '../../components/kit';

function renderRecording(recording) {
  const Content = recording.assignment.role === 'tutor' ? TutorReview : StudentRecording;
  return <Content key={recording.id} recording={recording} />;
}

export function RecordingScreen({ route }) {
  const { t } = useTranslation('homework');
  return (
    <QueryScreen query={useRecordingQuery(route.params.recordingId)} title={t('title')}>
      {renderRecording}
    </QueryScreen>
  );
}
