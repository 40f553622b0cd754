import { memo, useContext, useRef } from 'react';
import { ReaderViewContext } from '../../../hooks/reader/useReaderView';
import { useWordFollowing } from '../../../hooks/reader/useRecitationFollowing';
import { createStyleHook, RADIUS } from '../../../theme';
import { WordGlyphs } from '../../quran/WordGlyphs';
import { PRESSED_STYLE } from '../../Touchable';

/**
 * A word whose presses are handled by its line, which it informs with `onTouch(word, wordView)`.
 * A screen reader sends actions instead of touches.
 */
export const PrintedWord = memo(function PrintedWord({
  word,
  typography,
  recitationHighlight,
  isSelected,
  isPressed,
  longPressLabel,
  onTouch,
  style,
}) {
  const styles = useStyles();
  const { selectWord, openVerseActions } = useContext(ReaderViewContext);
  const viewRef = useRef(null);
  useWordFollowing(viewRef, word, recitationHighlight);
  const isActive = isSelected || recitationHighlight === 'active';
  const handleTouch = () => onTouch(word, viewRef.current);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') selectWord(word, viewRef.current);
    else openVerseActions(word);
  }

  return (
    <WordGlyphs
      ref={viewRef}
      testID={`word-${word.wordKey}`}
      accessible
      role="button"
      aria-selected={isActive}
      accessibilityActions={[{ name: 'activate' }, { name: 'longpress', label: longPressLabel }]}
      word={word}
      typography={typography}
      onAccessibilityAction={handleAccessibilityAction}
      onStartShouldSetResponderCapture={handleTouch}
      onFocus={handleTouch}
      style={[style, isActive && styles.active, isPressed && PRESSED_STYLE]}
    />
  );
});

// Adjacent words overlap in their blank edges, so the fill must lie below the neighbours' glyphs.
const useStyles = createStyleHook((colors) => ({
  active: { zIndex: -1, borderRadius: RADIUS.small, backgroundColor: colors.highlightFill },
}));
