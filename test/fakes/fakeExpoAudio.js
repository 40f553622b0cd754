// expo-audio as its native modules behave, with the stricter rule where iOS and Android differ.
// Time passes only in `advancePlayers`.
import { setImmediate } from 'node:timers/promises';

const STEP_MS = 50;
const DURATION_SECONDS = 30;
const INEXACT_SEEK_ERROR_SECONDS = 0.7;

/** What a test can inspect and arrange. */
export const nativeAudio = {};

export function resetNativeAudio() {
  Object.assign(nativeAudio, {
    players: [],
    mode: null,
    isSessionActive: false,
    isInPhoneCall: false,
    canLoad: () => true,
  });
}

resetNativeAudio();

export async function setAudioModeAsync(mode) {
  if (!mode.playsInSilentMode && (mode.shouldPlayInBackground || mode.allowsRecording)) {
    throw new Error('playsInSilentMode is required for background playback and for recording');
  }
  nativeAudio.mode = mode;
}

class FakeAudioPlayer {
  source = null;
  isLoaded = false;
  isReleased = false;
  playing = false;
  muted = false;
  rate = 1;
  positionMs = 0;
  lockScreenMetadata = null;
  listeners = new Set();

  constructor({ updateInterval = 500, keepAudioSessionActive = false }) {
    Object.assign(this, { updateInterval, keepAudioSessionActive });
  }

  get duration() {
    return this.isLoaded ? DURATION_SECONDS : 0;
  }

  addListener(eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** The status is captured now and delivered later, as an event from another thread is. */
  emitStatus(overrides) {
    const { isLoaded, playing, positionMs } = this;
    const flags = { isLoaded, playing, isBuffering: false, didJustFinish: false };
    const status = { ...flags, currentTime: positionMs / 1000, error: null, ...overrides };
    Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  replace({ uri, headers }) {
    Object.assign(this, { source: { uri, headers }, isLoaded: false, positionMs: 0 });
    Promise.resolve().then(() => {
      this.isLoaded = nativeAudio.canLoad(uri);
      this.emitStatus({ error: this.isLoaded ? null : 'Source error' });
    });
  }

  async seekTo(seconds, toleranceBeforeMs = Infinity) {
    const errorSeconds = toleranceBeforeMs === 0 ? 0 : INEXACT_SEEK_ERROR_SECONDS;
    this.positionMs = Math.round((seconds - errorSeconds) * 1000);
    this.emitStatus();
  }

  play() {
    if (nativeAudio.isInPhoneCall) throw new Error('Session activation failed');
    nativeAudio.isSessionActive = true;
    this.setPlaying(true);
  }

  pause() {
    if (!this.keepAudioSessionActive) nativeAudio.isSessionActive = false;
    this.setPlaying(false);
  }

  setPlaying(playing) {
    if (playing === this.playing) return;
    this.playing = playing;
    this.emitStatus();
  }

  setPlaybackRate(rate) {
    this.rate = Math.min(rate, 2);
  }

  setActiveForLockScreen(isActive, metadata) {
    this.lockScreenMetadata = isActive ? metadata : null;
  }

  updateLockScreenMetadata(metadata) {
    this.lockScreenMetadata &&= metadata;
  }

  // Only unregisters the player, which keeps playing.
  remove() {}

  release() {
    this.isReleased = true;
  }

  advancePosition() {
    if (!this.playing) return;
    this.positionMs += STEP_MS;
    const didJustFinish = this.positionMs >= DURATION_SECONDS * 1000;
    if (didJustFinish) this.playing = false;
    if (didJustFinish || this.positionMs % this.updateInterval === 0) {
      this.emitStatus({ didJustFinish });
    }
  }
}

export function createAudioPlayer(source, options) {
  nativeAudio.players.push(new FakeAudioPlayer(options));
  return nativeAudio.players.at(-1);
}

/** Lets pending work finish, then plays `durationMs` of each playing source. */
export async function advancePlayers(durationMs = 0) {
  await setImmediate();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    for (const player of nativeAudio.players) player.advancePosition();
    await setImmediate();
  }
}
