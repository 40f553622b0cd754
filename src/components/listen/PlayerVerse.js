import { parseWordKey } from '@rehal/domain/verseKeys';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslatedVersesQuery } from '../../data/translatedVerses';
import { useQuranTypography } from '../../hooks/useQuranTypography';
import { usePlayerStore } from '../../store/player';
import { usePreferencesStore } from '../../store/preferences';
import { SPACING } from '../../theme';
import { DiamondDivider } from '../kit';
import { ContentText } from '../quran/ContentText';
import { QuranWord } from '../quran/QuranWord';
import { WordFlow } from '../quran/WordFlow';
import { PlaybackNotice } from './PlaybackNotice';

const SHORT_VERSE_WORD_COUNT = 8;
const SHORT_VERSE_FONT_SIZE = 36;

/** Keeps the recited word of a long verse near the middle, until the user scrolls. */
function ScrollingVerse({ verse }) {
  const { fontSize, showTranslit, showTranslation } = usePreferencesStore();
  const isShort = verse.words.length <= SHORT_VERSE_WORD_COUNT;
  const typography = useQuranTypography({
    fontSize: isShort ? Math.max(fontSize, SHORT_VERSE_FONT_SIZE) : fontSize,
  });
  const wordKey = usePlayerStore((state) => state.wordKey);
  const scrollViewRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (!wordKey || !isFollowing || textHeight <= viewportHeight) return;
    // Words are spread evenly enough over the lines for this estimate.
    const wordOffset = (parseWordKey(wordKey).position / verse.words.length) * textHeight;
    scrollViewRef.current.scrollTo({ y: Math.max(0, wordOffset - viewportHeight / 2) });
  }, [wordKey, isFollowing, textHeight, viewportHeight, verse]);

  function renderWord(word) {
    const highlight = word.wordKey === wordKey ? 'active' : undefined;
    return <QuranWord word={word} typography={typography} highlight={highlight} />;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScrollBeginDrag={() => setIsFollowing(false)}
    >
      <PlaybackNotice />
      <View onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}>
        <WordFlow isCentered verses={[verse]} typography={typography} renderWord={renderWord} />
      </View>
      {(showTranslit || showTranslation) && <DiamondDivider />}
      {showTranslit && (
        <ContentText isCentered language="en" color="accentText" style={styles.transliteration}>
          {verse.words.map((word) => word.transliteration).join(' ')}
        </ContentText>
      )}
      {showTranslation && (
        <ContentText isCentered language={verse.translationLanguage} color="mutedText">
          {verse.translation}
        </ContentText>
      )}
    </ScrollView>
  );
}

export function PlayerVerse({ verseKey }) {
  const verse = useTranslatedVersesQuery({ firstVerseKey: verseKey }).data?.[0];
  return (
    <View style={styles.container}>
      {verse && <ScrollingVerse key={verse.verseKey} verse={verse} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  transliteration: { fontStyle: 'italic' },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
});
