import { parseVerseQuery, searchVerses } from '@rehal/domain/search/verseSearch';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocationSearch } from '../../data/search';
import { SPACING } from '../../theme';
import { AppText, Column, Divider, EmptyState, QueryView } from '../kit';
import { MissingVerseNotice } from '../quran/MissingVerseNotice';
import { LocationRow } from './LocationRow';
import { VerseMatchRow } from './VerseMatchRow';

// A letter or two match most surahs, which would push the verses out of view.
const MAX_LOCATION_COUNT = 6;

function ResultsHeader({ locations, verseCount }) {
  const { t } = useTranslation('reader');
  return (
    <Column style={styles.section}>
      {locations
        .slice(0, MAX_LOCATION_COUNT)
        .map((location, index) =>
          location.kind === 'missingVerse' ? (
            <MissingVerseNotice key={index} surah={location.surah} />
          ) : (
            <LocationRow key={index} location={location} />
          ),
        )}
      {verseCount > 0 && (
        <AppText role="heading" variant="captionStrong" color="mutedText" style={styles.section}>
          {t('location.verseCount', { count: verseCount })}
        </AppText>
      )}
    </Column>
  );
}

/** The surahs, pages and verses that match `queryText`. `indexQuery` is `useSearchIndexQuery()`. */
export function SearchResults({ queryText, indexQuery }) {
  const { t } = useTranslation('reader');
  const index = indexQuery.data;
  const locations = useLocationSearch(queryText);
  const query = useMemo(() => parseVerseQuery(queryText), [queryText]);
  const matches = useMemo(
    () => (query && index ? searchVerses(query, index.editions) : []),
    [query, index],
  );
  const emptyState = locations.length === 0 && (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('search.noResults')}
      message={t('search.hint')}
    />
  );
  return (
    <FlashList
      key={queryText}
      data={matches}
      renderItem={({ item }) => (
        <VerseMatchRow verseKey={index.verseKeys[item.verseIndex]} match={item} query={query} />
      )}
      ListHeaderComponent={<ResultsHeader locations={locations} verseCount={matches.length} />}
      ListEmptyComponent={<QueryView query={indexQuery}>{() => emptyState}</QueryView>}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  section: { paddingTop: SPACING.sm },
});
