// Connects the playback machine to one long-lived player: statuses go in, and loads, seeks and
// output settings come out. It uses no timer, so it also works in the background.
import { applyStatus } from '@rehal/domain/playback/applyStatus';
import { attachTimeline, failPlayback, setPlaying } from '@rehal/domain/playback/machine';
import { chooseReciter } from '@rehal/domain/playback/reciters';
import { getVerseKey } from '@rehal/domain/playback/selectors';
import { createTimeline } from '@rehal/domain/playback/timeline';
import { parseVerseKey } from '@rehal/domain/verseKeys';
import { acquireAudioFocus } from '../store/listen/audioFocus';
import { useListenSettingsStore } from '../store/listen/listenSettings';
import { getPlayback, setPlayback, usePlaybackStore } from '../store/listen/playback';
import { AUDIO_OFFLINE_CODE, classifyPlayerError, createAudioError, isStream } from './audioErrors';
import { getLockScreenMetadata } from './lockScreen';
import { locateRecitation, requireReciter } from './recitations';

/** `onEnd()` is called when the last play has finished. */
export function createPlaybackDriver(context, { onEnd }) {
  const player = context.audio.createPlayer({ onStatus: handleStatus, onError: handleFailure });
  let sourceUri = '';
  let metadata = null;
  // Identifies the load or seek in progress. A newer one, or a failure, makes it obsolete.
  let currentRequest = null;

  function stopOutput() {
    currentRequest = null;
    player.pausePlayback();
    player.hideLockScreenControls();
  }

  async function handleFailure(cause) {
    const request = currentRequest;
    const error = await classifyPlayerError(context, cause, sourceUri);
    if (!request || request !== currentRequest) return;
    stopOutput();
    setPlayback(failPlayback(getPlayback()));
    usePlaybackStore.setState({ error, isBuffering: false });
  }

  /** Speed and muting also apply to a paused player, which the lock screen can resume. */
  function updateOutput() {
    const { phase, timeline, isPlaying, isRecitingBack } = getPlayback();
    if (phase === 'loading') return;
    if (!timeline) {
      stopOutput();
      return;
    }
    if (!isPlaying) player.pausePlayback();
    const { speed, pauseRatio } = useListenSettingsStore.getState();
    player.setSpeed(isRecitingBack ? speed / Math.max(pauseRatio, 1) : speed);
    player.setMuted(isRecitingBack);
    if (!isPlaying) return;
    player.showLockScreenControls(metadata);
    player.startPlayback();
  }

  async function loadRecording(request) {
    const { surah } = parseVerseKey(getVerseKey(request));
    const { reciterId } = usePlaybackStore.getState();
    player.pausePlayback();
    const reciter = await requireReciter(context, surah, (reciters) =>
      chooseReciter(reciters, reciterId),
    );
    const { uri, readTimings } = await locateRecitation(context, { reciter, surah });
    if (request !== currentRequest) return;
    sourceUri = uri;
    metadata = getLockScreenMetadata({ reciter, surah });
    const timingsPromise = readTimings();
    // When both fail, the error of the timings request is reported, because it names the cause.
    const sourcePromise = player.loadSource({ uri }).finally(() => timingsPromise);
    const [recitation, { durationMs }] = await Promise.all([timingsPromise, sourcePromise]);
    if (request !== currentRequest) return;
    applyState(attachTimeline(getPlayback(), createTimeline(recitation, durationMs)));
  }

  async function seekRecording(request) {
    const { positionMs, timeline, isRecitingBack } = request;
    if (positionMs >= timeline.durationMs) {
      throw new RangeError(`positionMs ${positionMs} exceeds durationMs ${timeline.durationMs}`);
    }
    if (isRecitingBack) player.setMuted(true);
    await player.seekTo(positionMs);
    if (request === currentRequest) updateOutput();
  }

  async function runRequest(request) {
    currentRequest = request;
    usePlaybackStore.setState({ error: null, isBuffering: false });
    try {
      await (request.phase === 'loading' ? loadRecording(request) : seekRecording(request));
    } catch (error) {
      if (request === currentRequest) await handleFailure(error);
    }
  }

  /** Stores `playback`. Returns whether it started a load or a seek. */
  function storeState(playback) {
    const hasRequest = playback.requestId !== getPlayback()?.requestId;
    if (playback.isPlaying) acquireAudioFocus(pausePlayback);
    setPlayback(playback);
    if (hasRequest) runRequest(playback);
    return hasRequest;
  }

  function applyState(playback) {
    try {
      if (!storeState(playback)) updateOutput();
    } catch (error) {
      // iOS refuses to start during a phone call.
      handleFailure(error);
    }
  }

  function pausePlayback() {
    if (getPlayback()) applyState(setPlaying(getPlayback(), false));
  }

  /** iOS waits without end for a stream whose connection is gone. */
  async function handleBufferingChange(isBuffering) {
    usePlaybackStore.setState({ isBuffering });
    if (!isBuffering || !isStream(sourceUri) || (await context.network.isOnline())) return;
    await handleFailure(createAudioError(AUDIO_OFFLINE_CODE, 'stream stalled while offline'));
  }

  // A status describes what the player already does, so it is stored without `updateOutput`.
  function handleStatus(status) {
    const previous = getPlayback();
    if (!previous?.timeline) return;
    if (status.isBuffering !== usePlaybackStore.getState().isBuffering) {
      handleBufferingChange(status.isBuffering);
    }
    const playback = applyStatus(previous, status);
    storeState(playback);
    if (playback.phase === 'ended' && previous.phase !== 'ended') {
      player.pausePlayback();
      onEnd();
    }
  }

  return {
    applyState,
    stopOutput,
    hideLockScreenControls: player.hideLockScreenControls,
  };
}
