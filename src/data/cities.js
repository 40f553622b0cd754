import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { createPointLocation } from '@rehal/domain/prayer/locations';
import { getZoneCityName } from '@rehal/domain/time';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import CITY_DATABASE from '../../assets/generated/cities.db';
import {
  findNearestCity,
  findZoneCity,
  listLargestCityPerZone,
  listZoneCities,
  searchCities,
} from './cityQueries';
import { useContentQuery, useDatabaseOpener } from './useContentQuery';

/** While `searchText` is empty, suggests cities in `suggestionTz`, or else one city per zone. */
export function useCitiesQuery(searchText, suggestionTz) {
  function readCities(database) {
    if (searchText !== '') return searchCities(database, searchText);
    return suggestionTz ? listZoneCities(database, suggestionTz) : listLargestCityPerZone(database);
  }
  return useContentQuery(CITY_DATABASE, ['cities', searchText, suggestionTz], readCities, {
    placeholderData: keepPreviousData,
  });
}

/** "Africa/Cairo" gives "Cairo", in the app language where the list has a translation. */
export function useZoneCityName(tz) {
  const { language } = useTranslation().i18n;
  const { data: city } = useContentQuery(
    CITY_DATABASE,
    ['zoneCity', tz],
    (database) => findZoneCity(database, tz),
    { enabled: language !== DEFAULT_LANGUAGE },
  );
  return city?.translatedNames[language] ?? getZoneCityName(tz);
}

/** Returns an async function that gives the location of `{ lat, lng }` with an optional `tz`. */
export function usePointLocator() {
  const openDatabase = useDatabaseOpener(CITY_DATABASE);
  return async (point) =>
    createPointLocation(point, await findNearestCity(await openDatabase(), point));
}
