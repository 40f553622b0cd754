import { useState } from 'react';
import { useClipPlayer } from '../listen/useClipPlayer';

function playClip(clipPlayer, passage) {
  if (passage.uri) return clipPlayer.playSource({ uri: passage.uri });
  if (passage.wordKey) return clipPlayer.playWord(passage.wordKey);
  if (passage.firstWordKey) return clipPlayer.playWords(passage.firstWordKey, passage.lastWordKey);
  return clipPlayer.playVerses(passage);
}

/**
 * A passage is `{ wordKey }`, `{ firstWordKey, lastWordKey }`, `{ firstVerseKey, lastVerseKey }` or
 * a recording's `{ uri }`. `playPassage` resolves to whether it played to the end.
 */
export function usePassagePlayer() {
  const clipPlayer = useClipPlayer();
  const [playback, setPlayback] = useState(null);
  const isPlaying = (passage) => playback?.passageJson === JSON.stringify(passage);

  async function playPassage(passage) {
    const ownPlayback = { passageJson: JSON.stringify(passage) };
    setPlayback(ownPlayback);
    const hasFinished = await playClip(clipPlayer, passage);
    setPlayback((current) => (current === ownPlayback ? null : current));
    return hasFinished;
  }

  function togglePassage(passage) {
    if (isPlaying(passage)) clipPlayer.stopClip();
    else playPassage(passage);
  }

  return { isPlaying, playPassage, togglePassage };
}
