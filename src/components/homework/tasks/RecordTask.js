import { getAssignmentStatus } from '@rehal/domain/homework/assignments';
import { useTranslation } from 'react-i18next';
import { useRecordingDraft } from '../../../api/recordingDrafts';
import { ListCard } from '../../kit';
import { Instructions } from '../Instructions';
import { PassageList } from '../PassageList';
import { RecordingRow } from '../recordings/RecordingRow';
import { VERDICT_ICONS } from '../recordings/verdictIcons';
import { RecorderFooter } from './RecorderFooter';
import { TaskLayout } from './TaskLayout';

function SentRecordingRow({ recording }) {
  const { t } = useTranslation('homework');
  const status = recording.verdict ?? 'submitted';
  return (
    <RecordingRow
      {...VERDICT_ICONS[status]}
      recording={recording}
      title={t(`statuses.${status}`)}
      detail={recording.verdict && t('feedback.open')}
    />
  );
}

export function RecordTask({ assignment }) {
  const { t } = useTranslation('homework');
  const { range, focusRuleId, recordings } = assignment;
  // A draft stays reachable after a recording from another phone has closed the assignment.
  const hasDraft = useRecordingDraft(assignment.id) !== undefined;
  const canRecord = hasDraft || ['open', 'repeat'].includes(getAssignmentStatus(assignment));
  const listHeader = (
    <>
      {recordings.length > 0 && (
        <ListCard>
          {recordings.map((recording) => (
            <SentRecordingRow key={recording.id} recording={recording} />
          ))}
        </ListCard>
      )}
      {canRecord && <Instructions text={t('instructions.record')} focusRuleId={focusRuleId} />}
    </>
  );
  return (
    <TaskLayout
      assignment={assignment}
      footer={canRecord && <RecorderFooter assignment={assignment} />}
    >
      <PassageList range={range} focusRuleId={canRecord ? focusRuleId : null} header={listHeader} />
    </TaskLayout>
  );
}
