import { usePassagePlayer } from '../tajweed/usePassagePlayer';

/** Plays the word or the verse of `pointer` on both phones. Each phone plays its own copy. */
export function useSharedPlayer(call, pointer) {
  const player = usePassagePlayer();
  const { verseKey, wordKey } = pointer;
  const passage = wordKey ? { wordKey } : { firstVerseKey: verseKey };
  const isPlaying = player.isPlaying(passage);

  function togglePlayback() {
    call.sendClip(isPlaying ? null : pointer);
    player.togglePassage(passage);
  }

  return { isPlaying, togglePlayback };
}
