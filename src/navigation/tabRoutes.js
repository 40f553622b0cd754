import { LearnScreen } from '../screens/lessons/LearnScreen';
import { ListenScreen } from '../screens/listen/ListenScreen';
import { PrayerScreen } from '../screens/prayer/PrayerScreen';
import { ReadScreen } from '../screens/reader/ReadScreen';
import { ShelfScreen } from '../screens/shelf/ShelfScreen';

export const TAB_ROUTES = [
  { name: 'Read', component: ReadScreen, icon: 'book', link: 'read' },
  { name: 'Listen', component: ListenScreen, icon: 'headset', link: 'listen' },
  { name: 'Prayer', component: PrayerScreen, icon: 'time', link: 'prayer' },
  { name: 'Shelf', component: ShelfScreen, icon: 'library', link: 'shelf' },
  { name: 'Learn', component: LearnScreen, icon: 'school', link: 'learn' },
];
