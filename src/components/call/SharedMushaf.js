import { mapWordHighlights } from '@rehal/domain/corrections';
import { getPointerWordKey, isWordHidden } from '@rehal/domain/liveLessons/concealment';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { usePointerScroll } from '../../hooks/call/usePointerScroll';
import { useQuranTypography } from '../../hooks/useQuranTypography';
import { createStyleHook, SPACING } from '../../theme';
import { AppText, FixedChrome, QueryView } from '../kit';
import { Basmala } from '../quran/Basmala';
import { QuranWord } from '../quran/QuranWord';
import { WordFlow } from '../quran/WordFlow';
import { PassageLinks } from './PassageLinks';

function getPointerHighlight(pointer, word) {
  if (pointer.wordKey) return pointer.wordKey === word.wordKey ? 'active' : undefined;
  return pointer.verseKey === word.verseKey ? 'verse' : undefined;
}

function Passage({ verses, view, corrections, isTutor, goalNote, onNavigate, ...wordHandlers }) {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const typography = useQuranTypography();
  const marks = useMemo(() => mapWordHighlights(corrections), [corrections]);
  const pointerWordKey = getPointerWordKey(view.pointer);
  const { scrollProps, contentRef, pointedRef } = usePointerScroll(pointerWordKey);

  function getWordStyle({ mark, pointerHighlight, isConcealed }) {
    // A correction's colour replaces the pointer's, so an outline shows the pointer.
    if (mark) return pointerHighlight === 'active' && styles.outlined;
    if (pointerHighlight) return pointerHighlight === 'verse' && styles.pointedVerse;
    return isConcealed && (isTutor ? styles.concealedForStudent : styles.blank);
  }

  function renderWord(word) {
    const mark = marks[word.wordKey];
    const pointerHighlight = getPointerHighlight(view.pointer, word);
    const isConcealed = isWordHidden(view.concealment, word.wordKey);
    return (
      <QuranWord
        ref={word.wordKey === pointerWordKey ? pointedRef : undefined}
        word={word}
        typography={typography}
        highlight={mark ?? pointerHighlight}
        aria-selected={pointerHighlight === 'active'}
        isHidden={isConcealed && !isTutor}
        style={getWordStyle({ mark, pointerHighlight, isConcealed })}
        {...wordHandlers}
      />
    );
  }

  return (
    <ScrollView testID="shared-mushaf" {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {Boolean(goalNote) && (
          <FixedChrome>
            <AppText isCentered variant="caption" color="mutedText">
              {t('brief.goalLine', { goalNote })}
            </AppText>
          </FixedChrome>
        )}
        {verses[0].verse === 1 && <Basmala surah={verses[0].surah} typography={typography} />}
        <WordFlow isCentered verses={verses} typography={typography} renderWord={renderWord} />
        <PassageLinks verses={verses} onNavigate={onNavigate} />
      </View>
    </ScrollView>
  );
}

/**
 * The text that both people see. `passageQuery` comes from `usePassageQuery`, and `view` from the
 * call. `onPress` and `onLongPress` receive a word, and must be stable. `goalNote` heads the
 * first passage only, so that the others keep their space.
 */
export function SharedMushaf({ passageQuery, goalNote, ...passageProps }) {
  const styles = useStyles();
  const [openingVerseKey] = useState(passageProps.view.pointer.verseKey);
  const renderPassage = (verses) => (
    <Passage
      key={verses[0].verseKey}
      verses={verses}
      goalNote={verses.some(({ verseKey }) => verseKey === openingVerseKey) ? goalNote : null}
      {...passageProps}
    />
  );
  return (
    <View style={styles.frame}>
      <QueryView query={passageQuery}>{renderPassage}</QueryView>
    </View>
  );
}

// Unlike a border, an outline does not move the words.
const OUTLINE = { outlineStyle: 'solid', outlineWidth: 2 };

const useStyles = createStyleHook((colors) => {
  const blank = { ...OUTLINE, outlineOffset: -2, outlineColor: colors.background };
  return {
    frame: { flex: 1 },
    content: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
    outlined: { ...OUTLINE, zIndex: 1, outlineColor: colors.primary },
    pointedVerse: { backgroundColor: colors.selectedFill },
    blank,
    concealedForStudent: { ...blank, backgroundColor: colors.audioFill },
  };
});
