import { ARTICLE_POSITIONS_COLLECTION } from './collections/articlePositions.js';
import { BOOKMARKS_COLLECTION } from './collections/bookmarks.js';
import { CHECKLIST_ITEMS_COLLECTION } from './collections/checklistItems.js';
import { COURSE_PROGRESS_COLLECTION } from './collections/courseProgress.js';
import {
  HIFZ_DAYS_COLLECTION,
  HIFZ_MILESTONES_COLLECTION,
  HIFZ_PLANS_COLLECTION,
  HIFZ_VERSES_COLLECTION,
} from './collections/hifz.js';
import { PLAYLIST_ITEMS_COLLECTION } from './collections/playlistItems.js';
import { PLAYLISTS_COLLECTION } from './collections/playlists.js';
import { PREFERENCES_COLLECTION } from './collections/preferences.js';

// A collection is `{ name, isKey(key), valueSchema }`. With `isDeletionFinal`, a tombstone wins
// over every other write, earlier or later. With `isWriteOnce`, the first stored value does.
// With `mergeValues(winningValue, losingValue)`, a part of the losing write is kept.
const COLLECTIONS = [
  ARTICLE_POSITIONS_COLLECTION,
  BOOKMARKS_COLLECTION,
  CHECKLIST_ITEMS_COLLECTION,
  COURSE_PROGRESS_COLLECTION,
  HIFZ_DAYS_COLLECTION,
  HIFZ_MILESTONES_COLLECTION,
  HIFZ_PLANS_COLLECTION,
  HIFZ_VERSES_COLLECTION,
  PLAYLIST_ITEMS_COLLECTION,
  PLAYLISTS_COLLECTION,
  PREFERENCES_COLLECTION,
];

export function findCollection(name) {
  return COLLECTIONS.find((collection) => collection.name === name);
}
