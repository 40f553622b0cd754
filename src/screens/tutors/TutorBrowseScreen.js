import { createFilterQuery, EMPTY_TUTOR_FILTERS } from '@rehal/domain/marketplace/tutorFilters';
import { TUTOR_SORTS } from '@rehal/domain/marketplace/tutors';
import { MAX_DISPLAY_NAME_LENGTH } from '@rehal/domain/schemas/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTutorsQuery } from '../../api/tutors';
import {
  AppText,
  Column,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
  SearchField,
} from '../../components/kit';
import { TutorCard } from '../../components/tutors/TutorCard';
import { TutorFilterChips } from '../../components/tutors/TutorFilterChips';
import { TutorFilterSheet } from '../../components/tutors/TutorFilterSheet';
import { TutorSortHeading } from '../../components/tutors/TutorSortHeading';
import { useSelectedLearner } from '../../hooks/lessons/useSelectedLearner';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme';

/** The optional parameters `verified` and `offersTrial` turn those filters on. */
export function TutorBrowseScreen({ navigation, route }) {
  const { t } = useTranslation('tutors');
  const { viewerTz } = useFormatters();
  const learner = useSelectedLearner();
  // Only a verified tutor can teach a child.
  const [filters, setFilters] = useState({
    ...EMPTY_TUTOR_FILTERS,
    verified: learner.isChild || Boolean(route.params?.verified),
    offersTrial: Boolean(route.params?.offersTrial),
  });
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState(TUTOR_SORTS[0]);
  const [filterSheet, setFilterSheet] = useState({ isOpen: false, group: null });
  const search = useDebouncedValue(searchText).trim();
  const filterQuery = createFilterQuery(filters);
  const query = useTutorsQuery({ ...filterQuery, search, sort, tz: viewerTz });
  // A currency and its price bounds count as one filter.
  const filterCount = Object.keys(filterQuery).filter((name) => name in filters).length;
  const tutorCount = query.data?.totalCount;
  const openFilterSheet = (group) => setFilterSheet({ isOpen: true, group });

  function clearFilters() {
    setFilters(EMPTY_TUTOR_FILTERS);
    setSearchText('');
  }

  function renderTutor(tutor) {
    const params = { tutorId: tutor.id, startAt: tutor.nextSlotAt ?? undefined };
    return <TutorCard tutor={tutor} onPress={() => navigation.navigate('TutorDetail', params)} />;
  }

  const header = (
    <Header title={t('findTutor')}>
      <IconButton
        icon="options-outline"
        label={t('filters.title')}
        badgeCount={filterCount}
        onPress={() => openFilterSheet(null)}
      />
    </Header>
  );
  const emptyState =
    filterCount > 0 || search ? (
      <EmptyState
        icon="search-outline"
        title={t('browse.noMatchTitle')}
        message={t('browse.noMatchMessage')}
        actionLabel={t('browse.clearFilters')}
        onAction={clearFilters}
      />
    ) : (
      <EmptyState
        icon="people-outline"
        title={t('browse.emptyTitle')}
        message={t('browse.emptyMessage')}
      />
    );
  return (
    <Screen isScrollable={false} header={header}>
      <Column gap="sm" style={styles.controls}>
        <SearchField
          placeholder={t('browse.search')}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
        <TutorFilterChips filters={filters} onChange={setFilters} onOpenGroup={openFilterSheet} />
        {learner.isChild && filters.verified && (
          <AppText variant="caption" color="mutedText">
            {t('browse.verifiedForChild', { name: learner.label })}
          </AppText>
        )}
      </Column>
      <PagedList
        query={query}
        header={
          tutorCount > 0 ? (
            <TutorSortHeading tutorCount={tutorCount} sort={sort} onChange={setSort} />
          ) : null
        }
        renderItem={renderTutor}
        emptyState={emptyState}
      />
      <TutorFilterSheet
        {...filterSheet}
        filters={filters}
        tutorCount={tutorCount}
        onChange={setFilters}
        onClose={() => setFilterSheet({ ...filterSheet, isOpen: false })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
