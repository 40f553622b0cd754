import { AudioDownloadsScreen } from './AudioDownloadsScreen';
import { PlayerScreen } from './PlayerScreen';
import { PlaylistScreen } from './PlaylistScreen';

// Not a native modal, which on iOS would cover the sheets and toasts at the root of the app.
const PLAYER_OPTIONS = { animation: 'slide_from_bottom', gestureDirection: 'vertical' };

export const LISTEN_ROUTES = [
  { name: 'Player', getComponent: () => PlayerScreen, options: PLAYER_OPTIONS },
  { name: 'Playlist', getComponent: () => PlaylistScreen, link: 'playlists/:playlistId' },
  { name: 'AudioDownloads', getComponent: () => AudioDownloadsScreen, link: 'audio-downloads' },
];
