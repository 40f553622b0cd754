import { MAX_DISPLAY_NAME_LENGTH } from '@rehal/domain/schemas/account';
import { ADMIN_TUTOR_STATUSES } from '@rehal/domain/schemas/trust';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdminTutorsQuery } from '../../api/admin';
import { AdminTutorCard } from '../../components/admin/AdminTutorCard';
import {
  Column,
  EmptyState,
  Header,
  PagedList,
  Screen,
  SearchField,
  SingleChoiceChips,
} from '../../components/kit';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const STATUS_FILTERS = ['all', ...ADMIN_TUTOR_STATUSES];

/** Takes the initial `status`, one of STATUS_FILTERS. */
export function AdminTutorsScreen({ navigation, route }) {
  const { t } = useTranslation('admin');
  const [status, setStatus] = useState(route.params.status);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const query = useAdminTutorsQuery({ search, status: status === 'all' ? undefined : status });
  const header = (
    <Column gap="xs">
      <SearchField
        placeholder={t('tutors.search')}
        value={searchText}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onChangeText={setSearchText}
      />
      <SingleChoiceChips
        options={STATUS_FILTERS}
        getLabel={(option) => t(`statuses.${option}`)}
        value={status}
        onChange={setStatus}
      />
    </Column>
  );
  return (
    <Screen isScrollable={false} header={<Header title={t('tutors.title')} />}>
      <PagedList
        query={query}
        header={header}
        renderItem={(tutor) => (
          <AdminTutorCard
            tutor={tutor}
            onPress={() => navigation.navigate('AdminTutor', { tutorId: tutor.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('tutors.emptyTitle')}
            message={t('tutors.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
