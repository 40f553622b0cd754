import { memo, useContext, useRef } from 'react';
import { ReaderViewContext, useReaderView } from '../../hooks/reader/useReaderView';
import {
  getRecitationHighlight,
  useWordFollowing,
  WordScrollerContext,
} from '../../hooks/reader/useRecitationFollowing';
import { usePlayerStore } from '../../store/player';
import { QuranWord } from '../quran/QuranWord';

/**
 * A word that opens its tooltip and its verse's actions. Each word subscribes to the player, so a
 * highlight step renders only the words that change. `isVerseTinted` shades the whole recited
 * verse, and `isOpening` scrolls the word into view once it is laid out.
 */
export const ReaderWord = memo(function ReaderWord({
  word,
  isVerseTinted,
  isOpening,
  ...wordProps
}) {
  const { selectWord, openVerseActions } = useContext(ReaderViewContext);
  const revealWord = useContext(WordScrollerContext);
  const viewRef = useRef(null);
  const recitationHighlight = usePlayerStore((player) => getRecitationHighlight(player, word));
  const isSelected = useReaderView((view) => view.tooltip?.word.wordKey === word.wordKey);
  const verseHighlight = isVerseTinted ? recitationHighlight : undefined;
  useWordFollowing(viewRef, word, recitationHighlight);

  return (
    <QuranWord
      ref={viewRef}
      word={word}
      highlight={recitationHighlight === 'active' || isSelected ? 'active' : verseHighlight}
      onPress={() => selectWord(word, viewRef.current)}
      onLongPress={openVerseActions}
      onLayout={isOpening ? () => revealWord(viewRef.current, { isOpening }) : undefined}
      {...wordProps}
    />
  );
});
