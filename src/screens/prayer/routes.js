import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PrayerLocationScreen } from './PrayerLocationScreen';
import { PrayerSettingsScreen } from './PrayerSettingsScreen';

export const PRAYER_ROUTES = [
  { name: 'PrayerLocation', getComponent: () => PrayerLocationScreen, link: 'prayer/location' },
  { name: 'PrayerSettings', getComponent: () => PrayerSettingsScreen, link: 'prayer/settings' },
  {
    name: 'NotificationSettings',
    getComponent: () => NotificationSettingsScreen,
    link: 'notifications',
  },
];
