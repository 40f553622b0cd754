import { BookmarksScreen } from './BookmarksScreen';
import { PackDownloadsScreen } from './PackDownloadsScreen';
import { QuranSearchScreen } from './QuranSearchScreen';
import { ReaderScreen } from './ReaderScreen';
import { ReaderSettingsScreen } from './ReaderSettingsScreen';

// On iOS 26 a swipe anywhere goes back by default, which would take over page turns and sliders.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export const READER_ROUTES = [
  {
    name: 'Reader',
    getComponent: () => ReaderScreen,
    link: 'reader/:verseKey',
    options: EDGE_SWIPE_ONLY,
  },
  {
    name: 'ReaderSettings',
    getComponent: () => ReaderSettingsScreen,
    link: 'reader-settings',
    options: EDGE_SWIPE_ONLY,
  },
  { name: 'QuranSearch', getComponent: () => QuranSearchScreen, link: 'search' },
  { name: 'Bookmarks', getComponent: () => BookmarksScreen, link: 'bookmarks' },
  { name: 'PackDownloads', getComponent: () => PackDownloadsScreen, link: 'packs' },
];
