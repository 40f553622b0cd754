import { memo, useContext, useRef } from 'react';
import { ReaderViewContext } from '../../../hooks/reader/useReaderView';
import { useWordFollowing } from '../../../hooks/reader/useRecitationFollowing';
import { QuranWord } from '../../quran/QuranWord';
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
  glyphStyle,
  style,
}) {
  const { selectWord, openVerseActions } = useContext(ReaderViewContext);
  const viewRef = useRef(null);
  useWordFollowing(viewRef, word, recitationHighlight);
  const handleTouch = () => onTouch(word, viewRef.current);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') selectWord(word, viewRef.current);
    else openVerseActions(word);
  }

  return (
    <QuranWord
      ref={viewRef}
      accessible
      role="button"
      accessibilityActions={[{ name: 'activate' }, { name: 'longpress', label: longPressLabel }]}
      word={word}
      typography={typography}
      highlight={isSelected ? 'active' : recitationHighlight}
      onAccessibilityAction={handleAccessibilityAction}
      onStartShouldSetResponderCapture={handleTouch}
      onFocus={handleTouch}
      glyphStyle={glyphStyle}
      style={[style, isPressed && PRESSED_STYLE]}
    />
  );
});
