import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLearnerHomeworkQuery, usePracticeCorrectionsQuery } from '../../api/homework';
import { useUnsentRecordings } from '../../api/recordings';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useHomeworkStore } from '../../store/homework';
import { ListCard, ListRow, Section } from '../kit';
import { AssignmentRow } from './AssignmentRow';
import { KIND_ICONS } from './kindIcons';

/** The selected learner's homework and corrected words, on the Learn tab. */
export function HomeworkSection() {
  const { t } = useTranslation('homework');
  const { navigate } = useNavigation();
  const { learnerId } = useSelectedLearner();
  const homeworkQuery = useLearnerHomeworkQuery(learnerId);
  const correctionsQuery = usePracticeCorrectionsQuery(learnerId);
  const uploads = useUnsentRecordings();
  const drafts = useHomeworkStore((state) => state.recordingDrafts);
  useRefetchOnFocus(homeworkQuery.refetch);
  useRefetchOnFocus(correctionsQuery.refetch);

  const listedHomework = homeworkQuery.data;
  // An unsent recording stays reachable offline, and after its assignment or its learner is removed.
  const unlistedHomework = [...uploads, ...drafts]
    .filter(({ assignment, errorCode }) => errorCode || assignment.learnerId === learnerId)
    .map(({ assignment }) => assignment)
    .filter((assignment) => !listedHomework.some(({ id }) => id === assignment.id));
  const homework = [...unlistedHomework, ...listedHomework];
  const wordCount = correctionsQuery.data?.length ?? 0;
  if (homework.length === 0 && wordCount === 0) return null;

  return (
    <Section title={t('title')}>
      <ListCard>
        {homework.map((assignment) => (
          <AssignmentRow key={assignment.id} assignment={assignment} />
        ))}
        {wordCount > 0 && (
          <ListRow
            {...KIND_ICONS.practise}
            title={t('practice.count', { count: wordCount })}
            subtitle={t('practice.hint')}
            onPress={() => navigate('Practice', { learnerId })}
          />
        )}
      </ListCard>
    </Section>
  );
}
