// An item is `{ verseKey, order }`. A playlist holds each verse once.
import { compareVerseKeys } from './verseKeys.js';

export const MAX_PLAYLIST_NAME_LENGTH = 60;
export const MAX_PLAYLIST_ITEM_COUNT = 200;

/** Two phones can assign the same `order`; the verse then decides, so that both show one result. */
export function sortItems(items) {
  return [...items].sort(
    (first, second) =>
      first.order - second.order || compareVerseKeys(first.verseKey, second.verseKey),
  );
}

/** Returns `{ item }` for the end of the playlist, or `{ errorCode }`. */
export function createItem(items, verseKey) {
  if (items.some((item) => item.verseKey === verseKey)) return { errorCode: 'verse_in_playlist' };
  if (items.length >= MAX_PLAYLIST_ITEM_COUNT) return { errorCode: 'playlist_full' };
  return { item: { verseKey, order: Math.max(-1, ...items.map(({ order }) => order)) + 1 } };
}

/** `items` is sorted. Returns only the items whose `order` changes, since each is a synced record. */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = items.filter((_, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, items[fromIndex]);
  return movedItems.flatMap((item, order) => (item.order === order ? [] : [{ ...item, order }]));
}
