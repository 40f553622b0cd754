export const PRAYER_ICONS = {
  imsak: 'hourglass-outline',
  fajr: 'cloudy-night-outline',
  sunrise: 'sunny-outline',
  dhuhr: 'sunny',
  asr: 'partly-sunny-outline',
  maghrib: 'cloud-outline',
  isha: 'moon',
  midnight: 'moon-outline',
  lastThird: 'star-outline',
};
