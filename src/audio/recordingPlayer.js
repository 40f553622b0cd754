import { createStore } from 'zustand';
import { acquireAudioFocus } from '../store/listen/audioFocus';
import { showErrorToast } from '../utils/errorMessages';
import { classifyPlayerError } from './audioErrors';

const INITIAL_STATE = { isPlaying: false, isLoading: false, positionMs: 0, durationMs: 0 };

/** Holds a native player only from the first play until another sound starts, so lists stay light. */
export function createRecordingPlayer(services, source) {
  const store = createStore(() => INITIAL_STATE);
  let player = null;

  function releasePlayer() {
    player?.releasePlayer();
    player = null;
    store.setState({ isPlaying: false, isLoading: false });
  }

  async function handleError(error) {
    releasePlayer();
    showErrorToast(await classifyPlayerError(services, error, source.uri));
  }

  function handleStatus({ positionMs, isPlaying, isBuffering, hasFinished }) {
    if (store.getState().isLoading || isBuffering) return;
    if (hasFinished) releasePlayer();
    store.setState(hasFinished ? { positionMs: 0 } : { positionMs, isPlaying });
  }

  async function loadRecording() {
    store.setState({ isLoading: true });
    const { durationMs } = await player.loadSource(source);
    await player.seekTo(store.getState().positionMs);
    store.setState({ durationMs, isLoading: false });
  }

  async function startPlayback() {
    acquireAudioFocus(releasePlayer);
    const isLoaded = player !== null;
    player ??= services.audio.createPlayer({ onStatus: handleStatus, onError: handleError });
    const startedPlayer = player;
    try {
      if (!isLoaded) await loadRecording();
      if (player === startedPlayer) player.startPlayback();
    } catch (error) {
      if (player === startedPlayer) await handleError(error);
    }
  }

  return {
    store,
    releasePlayer,

    togglePlayback() {
      const { isPlaying, isLoading } = store.getState();
      if (isLoading) releasePlayer();
      else if (isPlaying) player.pausePlayback();
      else startPlayback();
    },

    seekTo(positionMs) {
      store.setState({ positionMs });
      if (!store.getState().isLoading) player?.seekTo(positionMs);
    },
  };
}
