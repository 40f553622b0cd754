import { useTranslation } from 'react-i18next';
import { usePreviousHomeworkQuery } from '../../api/homework';
import { useLastLessonText } from '../../hooks/reports/useLastLessonText';
import { AssignmentStatusRow } from '../homework/AssignmentRow';
import { ListCard, ListRow } from '../kit';

/** The goal note, where the learner stopped, and the status of the previous lesson's homework. */
export function LessonBrief({ lesson: { id, goalNote, learnerId } }) {
  const { t } = useTranslation('call');
  const lastLessonText = useLastLessonText(learnerId);
  const { data: homework = [] } = usePreviousHomeworkQuery(id);
  if (!goalNote && !lastLessonText && homework.length === 0) return null;
  return (
    <ListCard>
      {Boolean(goalNote) && (
        <ListRow icon="flag-outline" tone="accent" title={t('brief.goal')} subtitle={goalNote} />
      )}
      {lastLessonText && (
        <ListRow icon="bookmark-outline" title={t('brief.position')} subtitle={lastLessonText} />
      )}
      {homework.map((assignment) => (
        <AssignmentStatusRow key={assignment.id} assignment={assignment} />
      ))}
    </ListCard>
  );
}
