import { createCityLocation } from '@rehal/domain/prayer/locations';

function createLocation(name, arabicName, countryCode, lat, lng, tz) {
  return createCityLocation({
    name,
    translatedNames: { ar: arabicName },
    countryCode,
    lat,
    lng,
    tz,
  });
}

export const CAIRO = createLocation('Cairo', 'القاهرة', 'EG', 30.04, 31.24, 'Africa/Cairo');
export const LONDON = createLocation('London', 'لندن', 'GB', 51.5074, -0.1278, 'Europe/London');
export const MAKKAH = createLocation('Makkah', 'مكة المكرمة', 'SA', 21.42, 39.83, 'Asia/Riyadh');
export const TROMSO = createLocation('Tromsø', 'ترومسو', 'NO', 69.65, 18.96, 'Europe/Oslo');
export const ZURICH = createLocation('Zurich', 'زيورخ', 'CH', 47.38, 8.55, 'Europe/Zurich');
