import { useCallback, useContext, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ReaderViewContext, useReaderView } from '../../../hooks/reader/useReaderView';
import { getRecitationHighlight } from '../../../hooks/reader/useRecitationFollowing';
import { usePlayerStore } from '../../../store/player';
import { QuarterMark, VerseMarker } from '../../quran/WordFlow';
import { PrintedWord } from './PrintedWord';

/** The items share the spare width, so the gaps are equal and each belongs to a touch target. */
function getJustifiedStyle(index, itemCount) {
  if (index === 0) return styles.firstItem;
  return index === itemCount - 1 ? styles.lastItem : styles.middleItem;
}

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
    onPress: handlePress,
    onLongPress: handleLongPress,
    onPressIn: () => setPressedWord(targetRef.current.word),
    onPressOut: () => setPressedWord(null),
  };
  return { pressedWord, recordTouch, pressProps };
}

/**
 * One line of `items`, from `listLineItems`. A page turn mounts about 130 words, so the line holds
 * the Pressable and the store subscriptions for all of its words.
 */
export function PrintedTextLine({ items, typography, longPressLabel, glyphStyle, style }) {
  const { recitation, selectedWordKey } = useLineHighlights(items);
  const { pressedWord, recordTouch, pressProps } = useLinePress();

  function renderItem({ kind, verse, word }, index) {
    const itemStyle = getJustifiedStyle(index, items.length);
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
          glyphStyle={glyphStyle}
          style={itemStyle}
        />
      );
    }
    const Ornament = kind === 'marker' ? VerseMarker : QuarterMark;
    return (
      <View
        key={index}
        onStartShouldSetResponderCapture={() => recordTouch(word)}
        style={itemStyle}
      >
        <Ornament verse={verse} typography={typography} style={glyphStyle} />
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
      {items.map(renderItem)}
    </Pressable>
  );
}

// The items fill the line's height, so every touch on the line is on one of them.
const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center' },
  firstItem: { flexGrow: 1, alignItems: 'flex-start', justifyContent: 'center' },
  middleItem: { flexGrow: 2, alignItems: 'center', justifyContent: 'center' },
  lastItem: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center' },
});
