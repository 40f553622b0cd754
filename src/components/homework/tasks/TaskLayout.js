import { useTranslation } from 'react-i18next';
import { useHomeworkLabels } from '../../../hooks/homework/useHomeworkLabels';
import { joinDetails } from '../../../utils/joinDetails';
import { Header, Screen } from '../../kit';

/** The Screen of an assignment. By default its content is a list that scrolls by itself. */
export function TaskLayout({ assignment, headerAction, ...screenProps }) {
  const { t } = useTranslation('homework');
  const { getAssignmentTitle, formatDueDate } = useHomeworkLabels();
  const { learnerName, completedAt, dueDate } = assignment;
  const status = completedAt ? t('statuses.completed') : formatDueDate(dueDate);
  const header = (
    <Header title={getAssignmentTitle(assignment)} subtitle={joinDetails([learnerName, status])}>
      {headerAction}
    </Header>
  );
  return <Screen header={header} isScrollable={false} {...screenProps} />;
}
