import { MINUTE_MS } from '@rehal/domain/time';
import { scanCatalog } from './library.js';

/** Returns a function that gives the catalog. It scans the library at most once per minute. */
export function createCatalogReader(context) {
  let cache = null;
  return function readCatalog() {
    const epochMinute = Math.floor(context.clock.getNow().getTime() / MINUTE_MS);
    if (cache?.epochMinute !== epochMinute) cache = { epochMinute, catalog: scanCatalog(context) };
    return cache.catalog;
  };
}
