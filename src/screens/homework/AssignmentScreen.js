import { useTranslation } from 'react-i18next';
import { useAssignmentQuery } from '../../api/homework';
import { useUnsentRecording } from '../../api/recordings';
import { UnsentRecording } from '../../components/homework/recordings/UnsentRecording';
import { ListenTask } from '../../components/homework/tasks/ListenTask';
import { MemorizeTask } from '../../components/homework/tasks/MemorizeTask';
import { PractiseTask } from '../../components/homework/tasks/PractiseTask';
import { RecordTask } from '../../components/homework/tasks/RecordTask';
import { UnitTask } from '../../components/homework/tasks/UnitTask';
import { QueryScreen } from '../../components/kit';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const TASK_COMPONENTS = {
  record: RecordTask,
  listen: ListenTask,
  practise: PractiseTask,
  memorize: MemorizeTask,
  unit: UnitTask,
};

function renderTask(assignment) {
  const Task = TASK_COMPONENTS[assignment.kind];
  return <Task key={assignment.id} assignment={assignment} />;
}

export function AssignmentScreen({ route: { params } }) {
  const { t } = useTranslation('homework');
  const query = useAssignmentQuery(params.assignmentId);
  const upload = useUnsentRecording(params.assignmentId);
  useRefetchOnFocus(query.refetch);
  if (upload) return <UnsentRecording upload={upload} />;
  return (
    <QueryScreen query={query} title={t('title')}>
      {renderTask}
    </QueryScreen>
  );
}
