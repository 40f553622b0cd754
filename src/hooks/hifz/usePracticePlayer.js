import { useEffect, useRef } from 'react';
import { usePlayerControls } from '../listen/usePlayerControls';

/** Playback that was started here stops on unmount. Any other playback continues. */
export function usePracticePlayer(range) {
  const controls = usePlayerControls();
  const hasPlayedRef = useRef(false);
  useEffect(
    () => () => {
      if (hasPlayedRef.current) controls.stopPlayback();
    },
    [controls],
  );

  function playVerses(repeatCounts) {
    hasPlayedRef.current = true;
    controls.playRange({ ...range, ...repeatCounts });
  }

  return { playVerses, stopPlayback: controls.stopPlayback };
}
