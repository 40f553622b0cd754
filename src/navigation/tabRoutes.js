import { LearnScreen } from '../screens/lessons/LearnScreen';
import { ListenScreen } from '../screens/listen/ListenScreen';
import { PrayerScreen } from '../screens/prayer/PrayerScreen';
import { ReadScreen } from '../screens/reader/ReadScreen';
import { ShelfScreen } from '../screens/shelf/ShelfScreen';

export const TAB_ROUTES = [
  { name: 'Read', getComponent: () => ReadScreen, icon: 'book', link: 'read' },
  { name: 'Listen', getComponent: () => ListenScreen, icon: 'headset', link: 'listen' },
  { name: 'Prayer', getComponent: () => PrayerScreen, icon: 'time', link: 'prayer' },
  { name: 'Shelf', getComponent: () => ShelfScreen, icon: 'library', link: 'shelf' },
  { name: 'Learn', getComponent: () => LearnScreen, icon: 'school', link: 'learn' },
];
