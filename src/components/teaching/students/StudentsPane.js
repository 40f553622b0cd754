import { useTranslation } from 'react-i18next';
import { useStudentsQuery } from '../../../api/teaching';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { EmptyState, PagedList } from '../../kit';
import { StudentCard } from './StudentCard';

export function StudentsPane() {
  const { t } = useTranslation('teaching');
  const query = useStudentsQuery();
  useRefetchOnFocus(query.refetch);
  return (
    <PagedList
      query={query}
      keyExtractor={({ learner }) => learner.id}
      renderItem={(student) => <StudentCard student={student} />}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('students.emptyTitle')}
          message={t('students.emptyMessage')}
        />
      }
    />
  );
}
