import { createPointLocation } from '@rehal/domain/prayer/locations';
import { keepPreviousData } from '@tanstack/react-query';
import CITY_DATABASE from '../../assets/generated/cities.db';
import {
  findNearestCity,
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

/** Returns an async function that gives the location of `{ lat, lng }` with an optional `tz`. */
export function usePointLocator() {
  const openDatabase = useDatabaseOpener(CITY_DATABASE);
  return async (point) =>
    createPointLocation(point, await findNearestCity(await openDatabase(), point));
}
