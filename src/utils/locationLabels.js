import i18next from 'i18next';

/** "London" or "Near London", in the app language. */
export function getLocationLabel({ cityLabel, translatedCityLabels, isOutsideCity }) {
  const city = translatedCityLabels[i18next.language] ?? cityLabel;
  return isOutsideCity ? i18next.t('prayer:location.near', { city }) : city;
}
