import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createVerse } from '../../../data/verses';
import { SPACING } from '../../../theme';
import { Basmala } from '../../quran/Basmala';
import { SurahBanner } from '../../quran/SurahBanner';
import { WordFlow } from '../../quran/WordFlow';
import { ReaderWord } from '../ReaderWord';
import { WordCaptions } from './VerseCaptions';
import { VerseCard } from './VerseCard';

/** One item of a surah's list: a verse card, or several verses word by word. */
export const Passage = memo(function Passage({ rows, typography, settings }) {
  const verses = rows.map(createVerse);

  function renderCaptionedWord(word) {
    return (
      <ReaderWord isVerseTinted word={word} typography={typography} style={styles.captionedWord}>
        <WordCaptions word={word} settings={settings} />
      </ReaderWord>
    );
  }

  return (
    <View style={styles.passage}>
      {verses[0].verse === 1 && (
        <View style={styles.opening}>
          <SurahBanner surah={verses[0].surah} />
          <Basmala surah={verses[0].surah} typography={typography} />
        </View>
      )}
      {settings.layout === 'card' ? (
        <VerseCard verse={verses[0]} typography={typography} settings={settings} />
      ) : (
        <WordFlow verses={verses} typography={typography} renderWord={renderCaptionedWord} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  passage: { paddingTop: SPACING.xs },
  opening: { gap: SPACING.sm, paddingBottom: SPACING.md },
  // Equal heights make the tint of a recited verse one band.
  captionedWord: { alignSelf: 'stretch' },
});
