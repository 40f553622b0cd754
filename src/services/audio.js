import { SECOND_MS } from '@rehal/domain/time';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

// expo-audio resets every field that a mode omits.
const COMMON_MODE = { playsInSilentMode: true, shouldPlayInBackground: true };
const SESSION_MODES = {
  playback: { ...COMMON_MODE, allowsRecording: false, interruptionMode: 'doNotMix' },
  recording: { ...COMMON_MODE, allowsRecording: true, interruptionMode: 'doNotMix' },
  call: { ...COMMON_MODE, allowsRecording: true, interruptionMode: 'mixWithOthers' },
};

const PLAYER_OPTIONS = {
  // In milliseconds. It bounds the delay of the highlight and the overrun at the end of a verse.
  updateInterval: 50,
  // Otherwise iOS deactivates the shared session at each pause and finish, which silences a call
  // and ends background playback between two surahs.
  keepAudioSessionActive: true,
};

/** `modeName` is "playback", "recording" or "call". */
function setSessionMode(modeName) {
  return setAudioModeAsync(SESSION_MODES[modeName]);
}

function convertStatus({ currentTime, playing, isBuffering, didJustFinish }) {
  return {
    positionMs: Math.round(currentTime * SECOND_MS),
    isPlaying: playing,
    isBuffering,
    hasFinished: didJustFinish,
  };
}

/**
 * `onStatus` receives `{ positionMs, isPlaying, isBuffering, hasFinished }` and `onError` receives
 * an Error. Neither is called while a source is loading.
 */
function createPlayer({ onStatus, onError }) {
  const player = createAudioPlayer(null, PLAYER_OPTIONS);
  let pendingLoad = null;
  let lockScreenMetadata = null;

  function rejectLoad(message) {
    pendingLoad?.reject(new Error(message));
    pendingLoad = null;
  }

  function handleLoadStatus({ error, isLoaded }) {
    if (error) return rejectLoad(error);
    // A queued status can describe the previous source, so the player itself must confirm.
    if (!isLoaded || !player.isLoaded) return;
    pendingLoad.resolve({ durationMs: Math.round(player.duration * SECOND_MS) });
    pendingLoad = null;
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (pendingLoad) handleLoadStatus(status);
    else if (status.error) onError(new Error(status.error));
    else onStatus(convertStatus(status));
  });

  return {
    /** `source` is `{ uri, headers }`. Resolves to `{ durationMs }`, with the player paused. */
    loadSource(source) {
      rejectLoad('source was replaced while loading');
      return new Promise((resolve, reject) => {
        pendingLoad = { resolve, reject };
        player.pause();
        player.replace(source);
      });
    },

    // Without the two tolerances, iOS seeks to any nearby position.
    seekTo: (positionMs) => player.seekTo(positionMs / SECOND_MS, 0, 0),
    startPlayback: () => player.play(),
    pausePlayback: () => player.pause(),
    setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),

    setMuted(isMuted) {
      player.muted = isMuted;
    },

    /** `metadata` is `{ title, artist }`. Android needs the controls for background playback. */
    showLockScreenControls(metadata) {
      if (!lockScreenMetadata) player.setActiveForLockScreen(true, metadata);
      else if (metadata !== lockScreenMetadata) player.updateLockScreenMetadata(metadata);
      lockScreenMetadata = metadata;
    },

    hideLockScreenControls() {
      if (lockScreenMetadata) player.setActiveForLockScreen(false);
      lockScreenMetadata = null;
    },

    releasePlayer() {
      rejectLoad('player was released while loading');
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const audio = { setSessionMode, createPlayer };
