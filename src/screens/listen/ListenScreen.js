import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useCatalogQuery } from '../../api/audio';
import {
  Column,
  IconButton,
  Screen,
  SearchField,
  Section,
  SegmentedControl,
  TabHeader,
} from '../../components/kit';
import { CatalogStatus } from '../../components/listen/CatalogStatus';
import { ContinueListeningCard } from '../../components/listen/ContinueListeningCard';
import { PlaylistList } from '../../components/listen/PlaylistList';
import { RecitationRow } from '../../components/listen/RecitationRow';
import { ReciterCard } from '../../components/listen/ReciterCard';
import { OTHER_RECITERS_HEADING, useRecitationRows } from '../../hooks/listen/useRecitationRows';
import { usePreferredReciter } from '../../hooks/listen/useReciters';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useTransferStore } from '../../store/listen/transfers';
import { SPACING } from '../../theme';

const SECTION_NAMES = ['surahs', 'playlists'];

function ListenHeader({ navigation }) {
  const { t } = useTranslation('listen');
  const transferCount = useTransferStore((state) => Object.keys(state.transfers).length);
  return (
    <TabHeader title={t('common:tabs.Listen')}>
      <IconButton
        icon="download-outline"
        label={t('downloads.title')}
        badgeCount={transferCount}
        onPress={() => navigation.navigate('AudioDownloads')}
      />
    </TabHeader>
  );
}

function OtherRecitersHeading() {
  const { t } = useTranslation('listen');
  return (
    <Column style={styles.heading}>
      <Section title={t('home.otherReciters')} />
    </Column>
  );
}

function renderRow({ item }) {
  return item === OTHER_RECITERS_HEADING ? <OtherRecitersHeading /> : <RecitationRow item={item} />;
}

export function ListenScreen({ navigation }) {
  const { t } = useTranslation('listen');
  const [sectionName, setSectionName] = useState('surahs');
  const [queryText, setQueryText] = useState('');
  const catalogQuery = useCatalogQuery();
  const refreshProps = usePullToRefresh(catalogQuery.refetch);
  const reciter = usePreferredReciter();
  const rows = useRecitationRows(queryText);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const showsSurahs = sectionName === 'surahs';
  // A search hides the cards, so that its results fit above the keyboard.
  const showsCards = reciter !== null && !(showsSurahs && queryText !== '');

  const listHeader = (
    <Column gap="md" style={styles.listHeader}>
      {showsCards && <ContinueListeningCard reciter={reciter} />}
      {showsCards && <ReciterCard reciter={reciter} />}
      <SegmentedControl
        label={t('common:tabs.Listen')}
        options={SECTION_NAMES.map((value) => ({ value, label: t(`home.sections.${value}`) }))}
        value={sectionName}
        onChange={setSectionName}
      />
      {showsSurahs && reciter && (
        <SearchField placeholder={t('home.search')} value={queryText} onChangeText={setQueryText} />
      )}
      {showsSurahs ? (
        <CatalogStatus query={catalogQuery} hasRows={rows.length > 0} />
      ) : (
        <PlaylistList />
      )}
    </Column>
  );

  return (
    <Screen isScrollable={false} header={<ListenHeader navigation={navigation} />}>
      <FlatList
        ref={listRef}
        data={showsSurahs ? rows : []}
        keyExtractor={({ surah }) => String(surah)}
        renderItem={renderRow}
        ListHeaderComponent={listHeader}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.xl },
  listHeader: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  heading: { paddingTop: SPACING.xl, paddingHorizontal: SPACING.lg },
});
