import { getVerseKey, isPlayingWholeSurah } from '@rehal/domain/playback/selectors';
import { getNextVerseKey } from '@rehal/domain/verseKeys';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useLastPlayedStore } from '../../store/listen/listenSettings';
import { usePlaybackStore } from '../../store/listen/playback';
import { useUserStore } from '../../store/session';
import { showErrorToast } from '../../utils/errorMessages';
import { usePlayerControls } from './usePlayerControls';

function saveListeningPosition({ playback }) {
  if (!playback?.timeline || !isPlayingWholeSurah(playback)) return;
  const currentKey = getVerseKey(playback);
  const verseKey = playback.phase === 'ended' ? getNextVerseKey(currentKey) : currentKey;
  if (verseKey !== useLastPlayedStore.getState().verseKey)
    useLastPlayedStore.setState({ verseKey });
}

/** Mounted once. */
export function usePlaybackEffects() {
  const { audio } = useServices();
  const { stopPlayback } = usePlayerControls();

  useEffect(() => {
    audio.setSessionMode('playback').catch(showErrorToast);
  }, [audio]);

  useEffect(() => usePlaybackStore.subscribe(saveListeningPosition), []);

  // The player can show an account's playlist, so it closes when that account leaves the phone.
  useEffect(
    () =>
      useUserStore.subscribe(({ user }, { user: previousUser }) => {
        if (previousUser && user?.id !== previousUser.id) stopPlayback();
      }),
    [stopPlayback],
  );
}
