import { isOpenCorrection } from '@rehal/domain/corrections';
import { useTranslation } from 'react-i18next';
import { usePracticeCorrectionsQuery } from '../../api/homework';
import { useReportQuery } from '../../api/reports';
import { PracticeSession } from '../../components/homework/practice/PracticeSession';
import { QueryScreen } from '../../components/kit';

function LessonPractice({ lessonId, title }) {
  return (
    <QueryScreen query={useReportQuery(lessonId)} title={title}>
      {({ corrections }) => <PracticeSession corrections={corrections.filter(isOpenCorrection)} />}
    </QueryScreen>
  );
}

function LearnerPractice({ learnerId, title }) {
  const query = usePracticeCorrectionsQuery(learnerId);
  // A saved empty list can predate the tutor's latest corrections.
  const isAwaitingList = query.isFetching && query.data?.length === 0;
  return (
    <QueryScreen query={isAwaitingList ? { ...query, data: undefined } : query} title={title}>
      {(corrections) => <PracticeSession corrections={corrections} />}
    </QueryScreen>
  );
}

/** Practises the open corrections of `lessonId`, or the newest page of those of `learnerId`. */
export function PracticeScreen({ route: { params } }) {
  const { t } = useTranslation('homework');
  const Practice = params.lessonId ? LessonPractice : LearnerPractice;
  return <Practice {...params} title={t('practice.title')} />;
}
