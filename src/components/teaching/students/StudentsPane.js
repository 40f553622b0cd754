import { MAX_DISPLAY_NAME_LENGTH } from '@rehal/domain/schemas/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStudentsQuery } from '../../../api/teaching';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { EmptyState, PagedList, SearchField } from '../../kit';
import { StudentCard } from './StudentCard';

export function StudentsPane() {
  const { t } = useTranslation('teaching');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText).trim();
  const query = useStudentsQuery(search);
  useRefetchOnFocus(query.refetch);
  const header = (
    <SearchField
      placeholder={t('tutors:browse.search')}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      value={searchText}
      onChangeText={setSearchText}
    />
  );
  return (
    <PagedList
      query={query}
      header={header}
      keyExtractor={({ learner }) => learner.id}
      renderItem={(student) => <StudentCard student={student} />}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t(search ? 'students.noMatchTitle' : 'students.emptyTitle')}
          message={t('students.emptyMessage')}
        />
      }
    />
  );
}
