import { FlatList, StyleSheet } from 'react-native';
import { useFocusWordsQuery } from '../../data/focusWords';
import { useVersesQuery } from '../../data/verses';
import { usePassageScroll } from '../../hooks/homework/usePassageScroll';
import { useQuranTypography } from '../../hooks/useQuranTypography';
import { usePlayerStore } from '../../store/player';
import { SPACING, useTheme } from '../../theme';
import { Column, QueryView } from '../kit';
import { Basmala } from '../quran/Basmala';
import { QuranWord } from '../quran/QuranWord';
import { SurahBanner } from '../quran/SurahBanner';
import { WordFlow } from '../quran/WordFlow';

/** A list item is the part of one surah on one page, so that a long range renders as it scrolls. */
function groupVersesByPage(verses) {
  const groups = [];
  for (const verse of verses) {
    const continuesGroup = verse.verse > 1 && groups.at(-1)?.[0].pageNumber === verse.pageNumber;
    if (continuesGroup) groups.at(-1).push(verse);
    else groups.push([verse]);
  }
  return groups;
}

function PassageWord({ word, highlight, isFocused, ...wordProps }) {
  const { colors } = useTheme();
  const isRecited = usePlayerStore((state) => state.wordKey === word.wordKey);
  const shownHighlight = isRecited ? 'active' : highlight;
  const showsFocus = isFocused && !shownHighlight && !wordProps.isHidden;
  return (
    <QuranWord
      word={word}
      highlight={shownHighlight}
      style={showsFocus && { backgroundColor: colors.audioFill }}
      {...wordProps}
    />
  );
}

/**
 * The text of `range` between `header` and `footer`, with the words of `focusRuleId` tinted.
 * `getWordProps(word)` returns further props for a QuranWord. It scrolls to `selectedWordKey`.
 */
export function PassageList({
  range,
  focusRuleId = null,
  selectedWordKey,
  getWordProps,
  header,
  footer,
}) {
  const typography = useQuranTypography();
  const versesQuery = useVersesQuery(range);
  const { data: focusWordKeys } = useFocusWordsQuery(range, focusRuleId);
  const verseGroups = groupVersesByPage(versesQuery.data ?? []);
  const { listProps, groupRef, groupIndex, wordRef, wordKey } = usePassageScroll(
    verseGroups,
    selectedWordKey,
  );

  const renderWord = (word) => (
    <PassageWord
      ref={word.wordKey === wordKey ? wordRef : undefined}
      word={word}
      typography={typography}
      isFocused={focusWordKeys?.has(word.wordKey)}
      {...getWordProps?.(word)}
    />
  );

  function renderVerses({ item: verses, index }) {
    const [{ surah, verse }] = verses;
    return (
      <Column ref={index === groupIndex ? groupRef : undefined} testID="passage">
        {verse === 1 && <SurahBanner surah={surah} />}
        {verse === 1 && <Basmala surah={surah} typography={typography} />}
        <WordFlow isCentered verses={verses} typography={typography} renderWord={renderWord} />
      </Column>
    );
  }

  return (
    <FlatList
      {...listProps}
      data={verseGroups}
      keyExtractor={(verses) => verses[0].verseKey}
      renderItem={renderVerses}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={5}
      ListHeaderComponent={header && <Column gap="md">{header}</Column>}
      ListEmptyComponent={<QueryView query={versesQuery} />}
      ListFooterComponent={footer && <Column gap="md">{footer}</Column>}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
