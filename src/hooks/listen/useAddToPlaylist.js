import { MAX_PLAYLIST_ITEM_COUNT } from '@rehal/domain/playlists';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { addPlaylistVerse } from '../../store/listen/playlists';
import { showToast } from '../../store/toast';

/** Returns a function that adds a verse to a playlist and tells the user the outcome. */
export function useAddToPlaylist() {
  const { t } = useTranslation('listen');
  const { haptics } = useServices();
  return (playlist, verseKey) => {
    const errorCode = addPlaylistVerse(playlist, verseKey);
    const values = { name: playlist.name, max: MAX_PLAYLIST_ITEM_COUNT };
    if (!errorCode) haptics.signalSuccess();
    showToast(t(errorCode ? `errors.${errorCode}` : 'playlists.added', values));
  };
}
