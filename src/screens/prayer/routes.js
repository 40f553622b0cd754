import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PrayerLocationScreen } from './PrayerLocationScreen';
import { PrayerSettingsScreen } from './PrayerSettingsScreen';

export const PRAYER_ROUTES = [
  { name: 'PrayerLocation', component: PrayerLocationScreen, link: 'prayer/location' },
  { name: 'PrayerSettings', component: PrayerSettingsScreen, link: 'prayer/settings' },
  { name: 'NotificationSettings', component: NotificationSettingsScreen, link: 'notifications' },
];
