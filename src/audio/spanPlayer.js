/** Plays one span of one source at a time, on a player that is created at first use. */
export function createSpanPlayer(audio) {
  let player = null;
  // `{ endMs, hasStarted, resolve, reject }` while a span is playing.
  let activeSpan = null;

  function handleStatus({ positionMs, isPlaying, isBuffering, hasFinished }) {
    if (!activeSpan) return;
    const hasReachedEnd = hasFinished || positionMs >= activeSpan.endMs;
    // A phone call or an unplugged headset pauses the player.
    const isInterrupted = activeSpan.hasStarted && !isPlaying && !isBuffering;
    activeSpan.hasStarted ||= isPlaying;
    if (hasReachedEnd || isInterrupted) endSpan(hasReachedEnd);
  }

  function handleError(error) {
    activeSpan?.reject(error);
    activeSpan = null;
  }

  function endSpan(hasReachedEnd) {
    player?.pausePlayback();
    activeSpan?.resolve(hasReachedEnd);
    activeSpan = null;
  }

  return {
    stopSpan: () => endSpan(false),

    /**
     * `getSpan(durationMs)` returns `{ startMs, endMs }`. Resolves to whether the span played to
     * its end. Aborting `signal` prevents a span that is still loading from starting.
     */
    async playSpan(source, getSpan, signal) {
      if (signal.aborted) return false;
      player ??= audio.createPlayer({ onStatus: handleStatus, onError: handleError });
      const { durationMs } = await player.loadSource(source);
      const { startMs, endMs } = getSpan(durationMs);
      if (startMs > 0 && !signal.aborted) await player.seekTo(startMs);
      if (signal.aborted) return false;
      return new Promise((resolve, reject) => {
        activeSpan = { endMs, hasStarted: false, resolve, reject };
        player.startPlayback();
      });
    },
  };
}
