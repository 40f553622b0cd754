import { useScrollToTop } from '@react-navigation/native';
import { JUZ_COUNT, PAGE_COUNT } from '@rehal/domain/printedPages';
import { SURAH_COUNT } from '@rehal/domain/verseKeys';
import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Divider,
  IconButton,
  Screen,
  SegmentedControl,
  TabHeader,
} from '../../components/kit';
import { NextPrayerCard } from '../../components/prayer/NextPrayerCard';
import { ContinueReadingCard } from '../../components/reader/ContinueReadingCard';
import { LocationRow } from '../../components/reader/LocationRow';
import { SPACING } from '../../theme';

function listLocations(kind, count) {
  return Array.from({ length: count }, (_, index) => ({ kind, number: index + 1 }));
}

const LOCATIONS_BY_KIND = {
  surah: listLocations('surah', SURAH_COUNT),
  juz: listLocations('juz', JUZ_COUNT),
  page: listLocations('page', PAGE_COUNT),
};

export function ReadScreen({ navigation }) {
  const { t } = useTranslation('reader');
  const [kind, setKind] = useState('surah');
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const header = (
    <TabHeader title={t('common:tabs.Read')}>
      <IconButton
        icon="search-outline"
        label={t('common:search')}
        onPress={() => navigation.navigate('QuranSearch')}
      />
      <IconButton
        icon="bookmark-outline"
        label={t('bookmarks.title')}
        onPress={() => navigation.navigate('Bookmarks')}
      />
      <IconButton
        icon="settings-outline"
        label={t('common:settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
  const listHeader = (
    <Column gap="md" style={styles.listHeader}>
      <ContinueReadingCard />
      <NextPrayerCard />
      <SegmentedControl
        label={t('lists.label')}
        options={Object.keys(LOCATIONS_BY_KIND).map((value) => ({
          value,
          label: t(`lists.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
    </Column>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <FlashList
        ref={listRef}
        data={LOCATIONS_BY_KIND[kind]}
        renderItem={({ item }) => <LocationRow location={item} />}
        ListHeaderComponent={listHeader}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  listHeader: { paddingVertical: SPACING.xs },
});
