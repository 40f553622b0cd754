import {
  formatVerseKey,
  getSurahRange,
  isVerseInRange,
  parseVerseKey,
  SURAH_COUNT,
} from '@rehal/domain/verseKeys';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSurahRowsQuery } from '../../../data/translatedVerses';
import { useReaderViewActions } from '../../../hooks/reader/useReaderView';
import {
  useOpeningVerseKey,
  useRecitedVerseEffect,
  useWordScroller,
  WordScrollerContext,
} from '../../../hooks/reader/useRecitationFollowing';
import { useQuranTypography } from '../../../hooks/useQuranTypography';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { SPACING } from '../../../theme';
import { Button, Column, QueryView } from '../../kit';
import { Basmala } from '../../quran/Basmala';
import { SurahBanner } from '../../quran/SurahBanner';
import { Passage } from './Passage';

// A list item takes verses until it has this many words: one verse a card, or about a screenful.
const MIN_PASSAGE_WORD_COUNTS = { card: 1, word: 20 };
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 20, minimumViewTime: 100 };

/** Returns `{ firstVerseKey, lastVerseKey, rows }` items. One starts at `openingVerseKey`. */
function groupRows(rows, minWordCount, openingVerseKey) {
  const passages = [];
  let wordCount = minWordCount;
  for (const row of rows) {
    const verseKey = formatVerseKey(row);
    if (wordCount >= minWordCount || verseKey === openingVerseKey) {
      passages.push({ firstVerseKey: verseKey, rows: [] });
      wordCount = 0;
    }
    passages.at(-1).lastVerseKey = verseKey;
    passages.at(-1).rows.push(row);
    wordCount += row.word_count;
  }
  return passages;
}

function NextSurahButton({ surah }) {
  const { t } = useTranslation('reader');
  const { getSurahName } = useVerseLabels();
  const { jumpToVerse } = useReaderViewActions();
  return (
    <Button
      variant="tonal"
      label={t('nextSurah', { surah: getSurahName(surah) })}
      onPress={() => jumpToVerse(getSurahRange(surah).firstVerseKey)}
      style={styles.nextSurah}
    />
  );
}

function PassageList({ surah, rows, settings }) {
  const typography = useQuranTypography(settings);
  const openingVerseKey = useOpeningVerseKey();
  const { jumpToVerse, markAutomaticScroll, setVisibleRange } = useReaderViewActions();
  const listRef = useRef(null);
  const scrollToOffset = useCallback((options) => listRef.current?.scrollToOffset(options), []);
  const { revealWord, scrollProps } = useWordScroller(scrollToOffset);
  const passages = useMemo(
    () => groupRows(rows, MIN_PASSAGE_WORD_COUNTS[settings.layout], openingVerseKey),
    [rows, settings.layout, openingVerseKey],
  );
  const openingIndex = passages.findIndex(({ firstVerseKey }) => firstVerseKey === openingVerseKey);

  // `scrollToIndex` is exact only next to measured items, so a distant verse reopens the list.
  useRecitedVerseEffect(
    useCallback(
      (verseKey) => {
        const index = passages.findIndex((passage) => isVerseInRange(verseKey, passage));
        const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
        if (index === -1 || index < startIndex - 1 || index > endIndex + 1) {
          jumpToVerse(verseKey, { isFollowing: true });
        } else if (index < startIndex || index > endIndex) {
          markAutomaticScroll();
          listRef.current.scrollToIndex({ index, animated: true });
        }
      },
      [passages, jumpToVerse, markAutomaticScroll],
    ),
  );

  function handleViewableItems({ viewableItems }) {
    if (viewableItems.length === 0) return;
    const { firstVerseKey } = viewableItems[0].item;
    setVisibleRange({ firstVerseKey, lastVerseKey: viewableItems.at(-1).item.lastVerseKey });
  }

  return (
    <WordScrollerContext value={revealWord}>
      <FlashList
        ref={listRef}
        testID="verse-list"
        data={passages}
        keyExtractor={({ firstVerseKey }) => firstVerseKey}
        renderItem={({ item }) => (
          <Passage rows={item.rows} typography={typography} settings={settings} />
        )}
        initialScrollIndex={openingIndex > 0 ? openingIndex : undefined}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItems}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <SurahBanner surah={surah} />
            <Basmala surah={surah} typography={typography} />
          </Column>
        }
        ListFooterComponent={surah < SURAH_COUNT ? <NextSurahButton surah={surah + 1} /> : null}
        contentContainerStyle={styles.content}
        {...scrollProps}
      />
    </WordScrollerContext>
  );
}

/** One surah in the card or the word-by-word layout. */
export function VerseList({ settings }) {
  const { surah } = parseVerseKey(useOpeningVerseKey());
  return (
    <QueryView query={useSurahRowsQuery(surah)}>
      {(rows) => <PassageList surah={surah} rows={rows} settings={settings} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  nextSurah: { marginTop: SPACING.md },
});
