import { getVerseKey, isPlayingWholeSurah } from '@rehal/domain/playback/selectors';
import { getNextVerseKey } from '@rehal/domain/verseKeys';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useLastPlayedStore } from '../../store/listen/listenSettings';
import { usePlaybackStore } from '../../store/listen/playback';
import { showErrorToast } from '../../utils/errorMessages';
import { useDownloadQueue } from './useDownloadQueue';
import { usePlayback } from './usePlayback';
import { usePlayerControls } from './usePlayerControls';
import { usePlaylist } from './usePlaylists';

function saveListeningPosition({ playback }) {
  if (!playback?.timeline || !isPlayingWholeSurah(playback)) return;
  const currentKey = getVerseKey(playback);
  const verseKey = playback.phase === 'ended' ? getNextVerseKey(currentKey) : currentKey;
  if (verseKey !== useLastPlayedStore.getState().verseKey)
    useLastPlayedStore.setState({ verseKey });
}

/** Applies edits of the playing playlist, and closes the player when that playlist is gone. */
function usePlaylistUpdates() {
  const { replaceQueue, stopPlayback } = usePlayerControls();
  const playlistId = usePlayback((playback) => playback.playlistId);
  const verseKeys = usePlaylist(playlistId)?.verseKeys;
  useEffect(() => {
    if (playlistId === null) return;
    if (verseKeys?.length > 0) replaceQueue(verseKeys);
    else stopPlayback();
  }, [playlistId, verseKeys, replaceQueue, stopPlayback]);
}

/** Mounted once. */
export function usePlaybackEffects() {
  const { audio } = useServices();
  const { resumeDownloads } = useDownloadQueue();
  useEffect(() => {
    audio.setSessionMode('playback').catch(showErrorToast);
  }, [audio]);
  useEffect(() => {
    resumeDownloads();
  }, [resumeDownloads]);
  useEffect(() => usePlaybackStore.subscribe(saveListeningPosition), []);
  usePlaylistUpdates();
}
