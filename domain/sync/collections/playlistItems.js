import { createIntegerField } from '../../schemas/fields.js';
import { object } from '../../schemas/yup.js';
import { isVerseKey } from '../../verseKeys.js';
import { PLAYLISTS_COLLECTION } from './playlists.js';

export function formatItemKey({ playlistId, verseKey }) {
  return `${playlistId}/${verseKey}`;
}

export function parseItemKey(key) {
  const [playlistId, ...otherSegments] = key.split('/');
  return { playlistId, verseKey: otherSegments.join('/') };
}

export const PLAYLIST_ITEMS_COLLECTION = {
  name: 'playlistItems',
  isKey(key) {
    const { playlistId, verseKey } = parseItemKey(key);
    return PLAYLISTS_COLLECTION.isKey(playlistId) && isVerseKey(verseKey);
  },
  valueSchema: object({ order: createIntegerField(0, Number.MAX_SAFE_INTEGER).required() }),
};
