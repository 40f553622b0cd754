import { useTranslation } from 'react-i18next';
import { usePreviousHomeworkQuery } from '../../api/homework';
import { useLastLessonText } from '../../hooks/reports/useLastLessonText';
import { AssignmentStatusRow } from '../homework/AssignmentRow';
import { ListCard, ListRow, Section } from '../kit';

function GoalCard({ lesson: { goalNote, learnerId } }) {
  const { t } = useTranslation('call');
  const lastLessonText = useLastLessonText(learnerId);
  if (!goalNote && !lastLessonText) return null;
  return (
    <ListCard>
      {Boolean(goalNote) && (
        <ListRow icon="flag-outline" tone="accent" title={t('brief.goal')} subtitle={goalNote} />
      )}
      {lastLessonText && (
        <ListRow icon="bookmark-outline" title={t('brief.position')} subtitle={lastLessonText} />
      )}
    </ListCard>
  );
}

function PreviousHomework({ lessonId }) {
  const { t } = useTranslation('homework');
  const { data: homework = [] } = usePreviousHomeworkQuery(lessonId);
  if (homework.length === 0) return null;
  return (
    <Section title={t('title')}>
      <ListCard>
        {homework.map((assignment) => (
          <AssignmentStatusRow key={assignment.id} assignment={assignment} />
        ))}
      </ListCard>
    </Section>
  );
}

/** The goal note, where the learner stopped, and the status of the previous lesson's homework. */
export function LessonBrief({ lesson }) {
  return (
    <>
      <GoalCard lesson={lesson} />
      <PreviousHomework lessonId={lesson.id} />
    </>
  );
}
