import { memo, useContext, useEffect, useRef } from 'react';
import { ReaderViewContext, useReaderView } from '../../hooks/reader/useReaderView';
import { WordScrollerContext } from '../../hooks/reader/useRecitationFollowing';
import { usePlayerStore } from '../../store/player';
import { QuranWord } from '../quran/QuranWord';

function getRecitationHighlight(player, word) {
  if (player.wordKey === word.wordKey) return 'active';
  return player.verseKey === word.verseKey ? 'verse' : undefined;
}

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
  const { store, measureWord } = useContext(ReaderViewContext);
  const revealWord = useContext(WordScrollerContext);
  const viewRef = useRef(null);
  const recitationHighlight = usePlayerStore((player) => getRecitationHighlight(player, word));
  const isSelected = useReaderView((view) => view.tooltip?.word.wordKey === word.wordKey);
  const isRecited = recitationHighlight === 'active';
  // Without word timings no word is active, so a verse is also followed by its first word.
  const isFollowed = isRecited || (recitationHighlight === 'verse' && word.position === 1);
  const verseHighlight = isVerseTinted ? recitationHighlight : undefined;

  useEffect(() => {
    if (isFollowed) revealWord(viewRef.current);
  }, [isFollowed, isRecited, revealWord]);

  async function handlePress() {
    store.getState().showTooltip(word, await measureWord(viewRef.current));
  }

  return (
    <QuranWord
      ref={viewRef}
      word={word}
      highlight={isRecited || isSelected ? 'active' : verseHighlight}
      onPress={handlePress}
      onLongPress={() => store.getState().openSheet('actions', word.verseKey)}
      onLayout={isOpening ? () => revealWord(viewRef.current, { isOpening }) : undefined}
      {...wordProps}
    />
  );
});
