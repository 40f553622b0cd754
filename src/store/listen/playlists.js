// A playlist is `{ id, name, items, verseKeys }`, as `usePlaylists` returns it.
import { createItem, moveItem } from '@rehal/domain/playlists';
import {
  formatItemKey,
  PLAYLIST_ITEMS_COLLECTION,
} from '@rehal/domain/sync/collections/playlistItems';
import { PLAYLISTS_COLLECTION } from '@rehal/domain/sync/collections/playlists';
import { saveValues } from '../records';

function saveItemValues({ id: playlistId }, items, getValue) {
  const entries = items.map((item) => [formatItemKey({ ...item, playlistId }), getValue(item)]);
  return saveValues(PLAYLIST_ITEMS_COLLECTION.name, Object.fromEntries(entries));
}

export function savePlaylistItems(playlist, items) {
  return saveItemValues(playlist, items, ({ order }) => ({ order }));
}

export function removePlaylistItems(playlist, items) {
  return saveItemValues(playlist, items, () => null);
}

export function savePlaylist({ id, name }) {
  return saveValues(PLAYLISTS_COLLECTION.name, { [id]: { name } });
}

export function deletePlaylist(playlist) {
  saveValues(PLAYLISTS_COLLECTION.name, { [playlist.id]: null });
  removePlaylistItems(playlist, playlist.items);
}

/** Returns the code of the error that prevented it, or undefined. */
export function addPlaylistVerse(playlist, verseKey) {
  const { item, errorCode } = createItem(playlist.items, verseKey);
  if (item) savePlaylistItems(playlist, [item]);
  return errorCode;
}

export function movePlaylistItem(playlist, fromIndex, toIndex) {
  return savePlaylistItems(playlist, moveItem(playlist.items, fromIndex, toIndex));
}
