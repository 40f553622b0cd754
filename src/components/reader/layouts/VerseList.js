import { getSurahRange, parseVerseKey, SURAH_COUNT } from '@rehal/domain/verseKeys';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSurahRowsQuery } from '../../../data/translatedVerses';
import { usePassages } from '../../../hooks/reader/usePassages';
import { usePassageScrolling } from '../../../hooks/reader/usePassageScrolling';
import { useReaderViewActions } from '../../../hooks/reader/useReaderView';
import {
  useOpeningVerseKey,
  WordScrollerContext,
} from '../../../hooks/reader/useRecitationFollowing';
import { useQuranTypography } from '../../../hooks/useQuranTypography';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { SPACING } from '../../../theme';
import { Button, QueryView } from '../../kit';
import { Passage } from './Passage';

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
  const { passages, openingIndex, handleLoad } = usePassages(rows, settings.layout);
  const { listRef, revealWord, scrollProps } = usePassageScrolling(passages, openingIndex);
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
        onLoad={handleLoad}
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
  // A translation that is installed meanwhile changes every height. A new key keeps the verse in view.
  return (
    <QueryView query={useSurahRowsQuery(surah)}>
      {(rows) => (
        <PassageList key={rows[0].language} surah={surah} rows={rows} settings={settings} />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  nextSurah: { marginTop: SPACING.md },
});
