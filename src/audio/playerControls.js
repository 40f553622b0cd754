import * as machine from '@rehal/domain/playback/machine';
import { NO_REPEAT } from '@rehal/domain/playback/repeat';
import { getVerseKey, hasNextVerse } from '@rehal/domain/playback/selectors';
import { getSurahRange, listVerseKeys } from '@rehal/domain/verseKeys';
import { useListenSettingsStore } from '../store/listen/listenSettings';
import { getPlayback, setPlayback, usePlaybackStore } from '../store/listen/playback';
import { updatePreferences, usePreferencesStore } from '../store/preferences';
import { createPlaybackDriver } from './playbackDriver';

function getDefaultRepeat() {
  return usePlaybackStore.getState().defaultRepeat;
}

export function createPlayerControls(context) {
  // Created by the first playback, so that a screen which only offers audio starts no player.
  let driver = null;

  function startPlayback(queue, reciterId = usePreferencesStore.getState().reciterId) {
    driver ??= createPlaybackDriver(context, { onEnd: continueToNextSurah });
    const isSameReciter = reciterId === usePlaybackStore.getState().reciterId;
    const pausesToReciteBack = useListenSettingsStore.getState().pauseRatio > 0;
    const playback = machine.createPlayback({ ...queue, pausesToReciteBack }, getPlayback());
    usePlaybackStore.setState({ reciterId });
    driver.applyState(isSameReciter ? playback : machine.reloadRecording(playback));
  }

  /** Applies one of the machine's transitions, unless the player is closed. */
  function applyTransition(transition, ...values) {
    if (getPlayback()) driver.applyState(transition(getPlayback(), ...values));
  }

  function continueToNextSurah() {
    const playback = getPlayback();
    const { continuesToNextSurah } = useListenSettingsStore.getState();
    if (continuesToNextSurah && playback.repeat.mode === 'off' && hasNextVerse(playback)) {
      applyTransition(machine.skipToNextVerse);
    }
  }

  /** Applies to the current playback only. */
  function substituteReciter(reciterId) {
    usePlaybackStore.setState({ reciterId });
    applyTransition(machine.reloadRecording);
  }

  return {
    substituteReciter,

    playFromVerse(verseKey) {
      startPlayback({ ...machine.getSurahQueue(verseKey), repeat: getDefaultRepeat() });
    },

    playSurah({ reciter, surah }) {
      const queue = machine.getSurahQueue(getSurahRange(surah).firstVerseKey);
      startPlayback({ ...queue, repeat: getDefaultRepeat() }, reciter.id);
    },

    repeatVerse(verseKey) {
      const repeat = { ...getDefaultRepeat(), mode: 'verse' };
      startPlayback({ ...machine.getSurahQueue(verseKey), repeat });
    },

    /** Each count is the total number of plays, and can be Infinity. */
    playRange({ verseRepeatCount = 1, rangeRepeatCount = 1, ...range }) {
      const repeat = { mode: 'range', count: rangeRepeatCount, verseCount: verseRepeatCount };
      startPlayback({ verseKeys: listVerseKeys(range), repeat });
    },

    playPlaylist({ id, verseKeys }, index = 0) {
      startPlayback({ verseKeys, index, playlistId: id, repeat: getDefaultRepeat() });
    },

    togglePlayback: () => applyTransition(machine.setPlaying, !getPlayback()?.isPlaying),
    skipToPreviousVerse: () => applyTransition(machine.skipToPreviousVerse),
    skipToNextVerse: () => applyTransition(machine.skipToNextVerse),
    replaceQueue: (verseKeys) => applyTransition(machine.replaceQueue, verseKeys),
    moveToIndex: (index) => applyTransition(machine.moveToIndex, index),

    /** `range` is required for the mode "range". */
    changeRepeat(repeat, range) {
      const isRange = repeat.mode === 'range';
      const playback = getPlayback();
      const { verseKeys } =
        playback.playlistId === null ? machine.getSurahQueue(getVerseKey(playback)) : playback;
      usePlaybackStore.setState({ defaultRepeat: isRange ? NO_REPEAT : repeat });
      applyTransition(machine.changeRepeat, repeat, isRange ? listVerseKeys(range) : verseKeys);
    },

    changeSettings(changes) {
      useListenSettingsStore.setState(changes);
      applyTransition(machine.setReciteBackPause, useListenSettingsStore.getState().pauseRatio > 0);
    },

    selectReciter(reciterId) {
      updatePreferences({ reciterId });
      if (reciterId !== usePlaybackStore.getState().reciterId) substituteReciter(reciterId);
    },

    stopPlayback() {
      driver?.stopOutput();
      setPlayback(null);
      usePlaybackStore.setState(usePlaybackStore.getInitialState());
    },

    hideLockScreenControls: () => driver?.hideLockScreenControls(),
  };
}
