// The audio service on HTMLAudioElement. It polls, because `timeupdate` fires only every 250 ms.
import { SECOND_MS } from '@rehal/domain/time';

const POLL_INTERVAL_MS = 25;
const STATUS_EVENT_NAMES = ['playing', 'pause', 'waiting', 'canplay', 'ended'];

/** A media element cannot send headers, so a source that has them is fetched first. */
async function getPlayableUrl({ uri, headers }, signal) {
  if (!headers) return uri;
  const response = await fetch(uri, { headers, signal });
  if (!response.ok) throw new Error(`audio request failed with status ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

function createMediaError({ error }) {
  return new Error(`media error ${error.code}: ${error.message}`);
}

function waitForEvent(element, eventName, signal) {
  return new Promise((resolve, reject) => {
    element.addEventListener(eventName, resolve, { signal });
    element.addEventListener('error', () => reject(createMediaError(element)), { signal });
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** MediaRecorder writes no duration. Chromium works it out after a seek past the end. */
async function measureDuration(element, signal) {
  if (element.duration === Infinity) {
    element.currentTime = Number.MAX_SAFE_INTEGER;
    await waitForEvent(element, 'durationchange', signal);
    element.currentTime = 0;
    await waitForEvent(element, 'seeked', signal);
  }
  return Math.round(element.duration * SECOND_MS);
}

function createPlayer({ onStatus, onError }) {
  const element = new Audio();
  let loadController = null;
  let isLoaded = false;

  function emitStatus(event) {
    if (!isLoaded) return;
    onStatus({
      positionMs: Math.round(element.currentTime * SECOND_MS),
      isPlaying: !element.paused,
      isBuffering: !element.paused && element.readyState < element.HAVE_FUTURE_DATA,
      hasFinished: event?.type === 'ended' && element.ended,
    });
  }

  for (const eventName of STATUS_EVENT_NAMES) element.addEventListener(eventName, emitStatus);
  element.addEventListener('error', () => isLoaded && onError(createMediaError(element)));
  const timer = setInterval(() => !element.paused && emitStatus(), POLL_INTERVAL_MS);

  function unloadSource() {
    isLoaded = false;
    loadController?.abort();
    element.pause();
  }

  return {
    async loadSource(source) {
      unloadSource();
      loadController = new AbortController();
      const { signal } = loadController;
      const url = await getPlayableUrl(source, signal);
      signal.throwIfAborted();
      element.src = url;
      await waitForEvent(element, 'loadedmetadata', signal);
      const durationMs = await measureDuration(element, signal);
      isLoaded = true;
      return { durationMs };
    },

    async seekTo(positionMs) {
      element.currentTime = positionMs / SECOND_MS;
      queueMicrotask(emitStatus);
    },

    startPlayback() {
      // An AbortError only means that a pause or a load followed.
      element.play().catch((error) => error.name !== 'AbortError' && onError(error));
    },

    pausePlayback: () => element.pause(),

    setSpeed(speed) {
      element.playbackRate = speed;
    },

    setMuted(isMuted) {
      element.muted = isMuted;
    },

    showLockScreenControls(metadata) {
      navigator.mediaSession.metadata = new MediaMetadata(metadata);
    },

    hideLockScreenControls() {
      navigator.mediaSession.metadata = null;
    },

    releasePlayer() {
      unloadSource();
      clearInterval(timer);
    },
  };
}

// A browser has no audio session to configure.
export const audio = { setSessionMode: async () => {}, createPlayer };
