import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useQuranTypography } from '../../../hooks/useQuranTypography';
import { usePlayerStore } from '../../../store/player';
import { usePreferencesStore } from '../../../store/preferences';
import { createStyleHook, SPACING } from '../../../theme';
import { AppText, Card } from '../../kit';
import { QuranWord } from '../../quran/QuranWord';
import { WordFlow } from '../../quran/WordFlow';
import { VerseCaptions } from '../../reader/layouts/VerseCaptions';
import { PassageCue } from './PassageCue';

function PracticeWord({ word, typography, isHidden, isHinted, onHint }) {
  const { t } = useTranslation('hifz');
  const styles = useStyles();
  const isPlaying = usePlayerStore((state) => state.wordKey === word.wordKey);
  const restingHighlight = isHinted ? 'minor' : undefined;
  return (
    <QuranWord
      word={word}
      typography={typography}
      highlight={isPlaying ? 'active' : restingHighlight}
      isHidden={isHidden}
      label={t('practice.showWord', { number: word.position })}
      onPress={isHidden ? onHint : undefined}
      style={[styles.word, isHidden && styles.blank]}
    />
  );
}

/** While `isConcealed`, only the words in `hintedWordKeys` show, and a blank calls `onHint(word)`. */
export function PracticeVerses({
  verses,
  instruction,
  showsCaptions,
  showsCue,
  isConcealed,
  hintedWordKeys,
  onHint,
}) {
  const styles = useStyles();
  const typography = useQuranTypography();
  const showTranslit = usePreferencesStore((state) => state.showTranslit);
  const playingVerseKey = usePlayerStore((state) => state.verseKey);
  const scrollRef = useRef(null);
  const offsetsRef = useRef(new Map());

  useEffect(() => {
    const offset = offsetsRef.current.get(playingVerseKey);
    if (offset !== undefined) scrollRef.current.scrollTo({ y: offset - SPACING.sm });
  }, [playingVerseKey]);

  function renderWord(word) {
    const isHinted = hintedWordKeys.includes(word.wordKey);
    return (
      <PracticeWord
        word={word}
        typography={typography}
        isHidden={isConcealed && !isHinted}
        isHinted={isHinted}
        onHint={onHint}
      />
    );
  }

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <AppText isCentered color="mutedText">
        {instruction}
      </AppText>
      {showsCue && <PassageCue firstVerse={verses[0]} typography={typography} />}
      {verses.map((verse) => (
        <Card
          key={verse.verseKey}
          isSelected={verse.verseKey === playingVerseKey}
          onLayout={({ nativeEvent }) =>
            offsetsRef.current.set(verse.verseKey, nativeEvent.layout.y)
          }
          style={styles.verse}
        >
          <WordFlow isCentered verses={[verse]} typography={typography} renderWord={renderWord} />
          {showsCaptions && (
            <VerseCaptions verse={verse} settings={{ showTranslit, showTranslation: true }} />
          )}
        </Card>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  verse: { gap: SPACING.xs, padding: SPACING.md },
  // A revealed word keeps its blank's margin and border width, so that the line does not reflow.
  word: { marginHorizontal: 2, borderWidth: 1, borderColor: 'transparent' },
  blank: { borderColor: colors.strongBorder },
}));
