// Angles are degrees of the sun below the horizon. Most timetables list Dhuhr one minute after
// the transit, when the sun has left the meridian.
export const METHODS = {
  MWL: { fajrAngle: 18, ishaAngle: 17, dhuhrDelayMin: 1 },
  ISNA: { fajrAngle: 15, ishaAngle: 15, dhuhrDelayMin: 1 },
  Egypt: { fajrAngle: 19.5, ishaAngle: 17.5, dhuhrDelayMin: 1 },
  Makkah: { fajrAngle: 18.5, ishaDelayMin: 90, ramadanIshaDelayMin: 120, dhuhrDelayMin: 0 },
  Karachi: { fajrAngle: 18, ishaAngle: 18, dhuhrDelayMin: 1 },
  Tehran: { fajrAngle: 17.7, ishaAngle: 14, maghribAngle: 4.5, dhuhrDelayMin: 0 },
};
export const METHOD_IDS = Object.keys(METHODS);
export const ASR_SCHOOLS = ['standard', 'hanafi'];
export const HIGH_LATITUDE_RULES = ['oneSeventh', 'angleBased'];
export const DEFAULT_HIGH_LATITUDE_RULE = 'oneSeventh';
const HIGH_LATITUDE_DEGREES = 48;

const DEFAULT_METHOD = 'MWL';
// ISO 3166-1 codes. A country with a method of its own is listed under the closest of the six.
const COUNTRIES_BY_METHOD = {
  ISNA: ['CA', 'US'],
  Egypt: ['BN', 'EG', 'ID', 'LB', 'LY', 'MY', 'SD', 'SG', 'SS', 'SY'],
  Makkah: ['AE', 'BH', 'QA', 'SA', 'YE'],
  Karachi: ['AF', 'BD', 'IN', 'JO', 'LK', 'NP', 'OM', 'PK', 'TN'],
  Tehran: ['IR'],
};
// Turkey is absent because its official timetable lists the standard Asr.
const HANAFI_ASR_COUNTRIES = ['AF', 'BD', 'IN', 'KG', 'KZ', 'NP', 'PK', 'TJ', 'TM', 'UZ'];

export function isHighLatitude(lat) {
  return Math.abs(lat) > HIGH_LATITUDE_DEGREES;
}

export function suggestMethod(countryCode) {
  return METHOD_IDS.find((id) => COUNTRIES_BY_METHOD[id]?.includes(countryCode)) ?? DEFAULT_METHOD;
}

export function suggestAsrSchool(countryCode) {
  return HANAFI_ASR_COUNTRIES.includes(countryCode) ? 'hanafi' : 'standard';
}

/** Replaces a null `method` or `asrSchool` with the one that is usual in `countryCode`. */
export function applyCountryDefaults(settings) {
  return {
    ...settings,
    method: settings.method ?? suggestMethod(settings.countryCode),
    asrSchool: settings.asrSchool ?? suggestAsrSchool(settings.countryCode),
  };
}
