import { useTranslation } from 'react-i18next';
import { useHomeworkLabels } from '../../../hooks/homework/useHomeworkLabels';
import { joinDetails } from '../../../utils/joinDetails';
import { Header } from '../../kit';

export function AssignmentHeader({ assignment, children }) {
  const { t } = useTranslation('homework');
  const { getAssignmentTitle, formatDueDate } = useHomeworkLabels();
  const { learnerName, completedAt, dueDate } = assignment;
  const status = completedAt ? t('statuses.completed') : formatDueDate(dueDate);
  return (
    <Header title={getAssignmentTitle(assignment)} subtitle={joinDetails([learnerName, status])}>
      {children}
    </Header>
  );
}
