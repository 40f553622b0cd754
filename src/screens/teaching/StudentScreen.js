import { useTranslation } from 'react-i18next';
import { useLessonsQuery } from '../../api/lessons';
import { useStudentQuery } from '../../api/teaching';
import {
  AppText,
  Column,
  Header,
  PagedList,
  QueryView,
  Screen,
  Section,
} from '../../components/kit';
import { PastLessonCard } from '../../components/teaching/students/PastLessonCard';
import { StudentOverview } from '../../components/teaching/students/StudentOverview';
import { UpcomingLessons } from '../../components/teaching/students/UpcomingLessons';

function StudentHistory({ student }) {
  const { t } = useTranslation('teaching');
  const learnerId = student.learner.id;
  const query = useLessonsQuery({ role: 'tutor', period: 'past', learnerId });
  const header = (
    <Column gap="md">
      <StudentOverview student={student} />
      <UpcomingLessons learnerId={learnerId} />
      <Section title={t('students.history')} />
    </Column>
  );
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(lesson) => <PastLessonCard lesson={lesson} />}
      emptyState={<AppText color="mutedText">{t('students.noHistory')}</AppText>}
    />
  );
}

export function StudentScreen({ route }) {
  const { t } = useTranslation('teaching');
  const query = useStudentQuery(route.params.learnerId);
  return (
    <Screen isScrollable={false} header={<Header title={t('students.student')} />}>
      <QueryView query={query}>{(student) => <StudentHistory student={student} />}</QueryView>
    </Screen>
  );
}
