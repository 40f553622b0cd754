import { useNavigation } from '@react-navigation/native';
import { getAssignmentStatus } from '@rehal/domain/homework/assignments';
import { useTranslation } from 'react-i18next';
import { useAssignmentCache } from '../../api/homework';
import { useRecordingDraft } from '../../api/recordingDrafts';
import { useUnsentRecording } from '../../api/recordings';
import { useHomeworkLabels } from '../../hooks/homework/useHomeworkLabels';
import { Icon, ListRow } from '../kit';
import { KIND_ICONS } from './kindIcons';

const STATUS_ICONS = {
  draft: { name: 'paper-plane-outline', color: 'warning' },
  queued: { name: 'cloud-upload-outline', color: 'audio' },
  rejected: { name: 'alert-circle', color: 'danger' },
  repeat: { name: 'refresh-circle', color: 'warning' },
  completed: { name: 'checkmark-circle', color: 'primary' },
};

/** Returns null when the phone holds no recording for the assignment. */
function useUploadStatus(assignmentId) {
  const draft = useRecordingDraft(assignmentId);
  const upload = useUnsentRecording(assignmentId);
  if (upload) return upload.errorCode ? 'rejected' : 'queued';
  return draft ? 'draft' : null;
}

/** Without `onPress` the row only shows the assignment's status. */
export function AssignmentStatusRow({ assignment, onPress }) {
  const { t } = useTranslation('homework');
  const { getAssignmentTitle, describeAssignment } = useHomeworkLabels();
  const uploadStatus = useUploadStatus(assignment.id);
  const statusIcon = STATUS_ICONS[uploadStatus ?? getAssignmentStatus(assignment)];
  return (
    <ListRow
      {...KIND_ICONS[assignment.kind]}
      title={getAssignmentTitle(assignment)}
      subtitle={uploadStatus ? t(`statuses.${uploadStatus}`) : describeAssignment(assignment)}
      trailing={statusIcon && <Icon size="large" {...statusIcon} />}
      onPress={onPress}
    />
  );
}

export function AssignmentRow({ assignment }) {
  const { navigate } = useNavigation();
  const cacheAssignment = useAssignmentCache();
  // An assignment in a report that is still queued has no `role` and no `recordings`.
  const recordingId = assignment.recordings?.[0]?.id;

  const pressHandlers = {
    student() {
      cacheAssignment(assignment);
      navigate('Assignment', { assignmentId: assignment.id });
    },
    tutor: recordingId && (() => navigate('Recording', { recordingId })),
  };
  return <AssignmentStatusRow assignment={assignment} onPress={pressHandlers[assignment.role]} />;
}
