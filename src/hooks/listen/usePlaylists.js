import { sortItems } from '@rehal/domain/playlists';
import {
  parseItemKey,
  PLAYLIST_ITEMS_COLLECTION,
} from '@rehal/domain/sync/collections/playlistItems';
import { PLAYLISTS_COLLECTION } from '@rehal/domain/sync/collections/playlists';
import { useMemo } from 'react';
import { useCollectionRecords } from '../useRecords';

function joinPlaylists(playlistRecords, itemRecords) {
  const itemsByPlaylistId = new Map(playlistRecords.map(({ key }) => [key, []]));
  for (const { key, value } of itemRecords) {
    const { playlistId, verseKey } = parseItemKey(key);
    // Another phone can add an item to a playlist that this one has deleted.
    itemsByPlaylistId.get(playlistId)?.push({ verseKey, order: value.order });
  }
  return playlistRecords
    .map(({ key: id, value: { name } }) => {
      const items = sortItems(itemsByPlaylistId.get(id));
      return { id, name, items, verseKeys: items.map(({ verseKey }) => verseKey) };
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns `{ id, name, items, verseKeys }` for each playlist, in order of name. */
export function usePlaylists() {
  const playlistRecords = useCollectionRecords(PLAYLISTS_COLLECTION.name);
  const itemRecords = useCollectionRecords(PLAYLIST_ITEMS_COLLECTION.name);
  return useMemo(() => joinPlaylists(playlistRecords, itemRecords), [playlistRecords, itemRecords]);
}

export function usePlaylist(playlistId) {
  return usePlaylists().find(({ id }) => id === playlistId) ?? null;
}
