import { useCallback, useContext, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { ReaderViewContext, useReaderView } from '../../../hooks/reader/useReaderView';
import { getRecitationHighlight } from '../../../hooks/reader/useRecitationFollowing';
import { usePlayerStore } from '../../../store/player';
import { createStyleHook } from '../../../theme';
import { QuarterMark, VerseMarker } from '../../quran/WordFlow';
import { PrintedWord } from './PrintedWord';

/** A key that is not on this line is null, so a change elsewhere does not render the line. */
function useLineHighlights(items) {
  const findKey = (keyName, key) => (items.some(({ word }) => word[keyName] === key) ? key : null);
  const verseKey = usePlayerStore((player) => findKey('verseKey', player.verseKey));
  const wordKey = usePlayerStore((player) => findKey('wordKey', player.wordKey));
  const selectedWordKey = useReaderView((view) => findKey('wordKey', view.tooltip?.word.wordKey));
  return { recitation: { verseKey, wordKey }, selectedWordKey };
}

/** `recordTouch(word, wordView)` sets the target of the press. An ornament has no `wordView`. */
function useLinePress() {
  const { selectWord, openVerseActions } = useContext(ReaderViewContext);
  const targetRef = useRef({});
  const [pressedWord, setPressedWord] = useState(null);

  // Returning false leaves the touch to the line's Pressable.
  const recordTouch = useCallback((word, wordView) => {
    targetRef.current = { word, wordView };
    return false;
  }, []);

  function handleLongPress() {
    const { word } = targetRef.current;
    if (word) openVerseActions(word);
  }

  function handlePress() {
    const { word, wordView } = targetRef.current;
    if (wordView) selectWord(word, wordView);
    else handleLongPress();
  }

  const pressProps = {
    // This runs before an item's handler, and clears the target of a touch between the items.
    onStartShouldSetResponderCapture: () => recordTouch(null),
    onPress: handlePress,
    onLongPress: handleLongPress,
    onPressIn: () => setPressedWord(targetRef.current.word),
    onPressOut: () => setPressedWord(null),
  };
  return { pressedWord, recordTouch, pressProps };
}

/**
 * One line of `items`, from `listLineItems`. A page turn renders about 130 words, so each word is a
 * single Text, and the line holds the Pressable, the verse tint and the store subscriptions. Keys
 * are indexes, so that the next page reuses the views.
 */
export function PrintedTextLine({ items, typography, longPressLabel, glyphStyle, style }) {
  const styles = useStyles();
  const { recitation, selectedWordKey } = useLineHighlights(items);
  const { pressedWord, recordTouch, pressProps } = useLinePress();
  const verses = [...new Set(items.map(({ verse }) => verse))];

  function renderItem({ kind, verse, word }, index) {
    if (kind === 'word') {
      return (
        <PrintedWord
          key={index}
          word={word}
          typography={typography}
          recitationHighlight={getRecitationHighlight(recitation, word)}
          isSelected={word.wordKey === selectedWordKey}
          isPressed={word === pressedWord}
          longPressLabel={longPressLabel}
          onTouch={recordTouch}
          style={glyphStyle}
        />
      );
    }
    const Ornament = kind === 'marker' ? VerseMarker : QuarterMark;
    return (
      <Ornament
        key={index}
        verse={verse}
        typography={typography}
        onStartShouldSetResponderCapture={() => recordTouch(word)}
        style={glyphStyle}
      />
    );
  }

  // Each verse takes spare width in proportion to its items, so all gaps on the line are equal.
  function renderVerse(verse, index) {
    const verseItems = items.filter((item) => item.verse === verse);
    const isRecited = verse.verseKey === recitation.verseKey;
    return (
      <View
        key={index}
        testID={`printed-verse-${verse.verseKey}`}
        collapsable={false}
        style={[styles.verse, { flexGrow: verseItems.length }, isRecited && styles.recited]}
      >
        {verseItems.map(renderItem)}
      </View>
    );
  }

  return (
    <Pressable
      testID="printed-line"
      accessible={false}
      tabIndex={-1}
      style={[styles.line, style]}
      {...pressProps}
    >
      {verses.map(renderVerse)}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  line: { flexDirection: 'row', justifyContent: 'center' },
  verse: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  recited: { backgroundColor: colors.subtleFill },
}));
