import { createVerseKeyField } from '../../schemas/fields.js';
import { object } from '../../schemas/yup.js';
import { formatVerseKey, isVerseKey } from '../../verseKeys.js';

/** One bookmark per surah: the key is the surah number. */
export const BOOKMARKS_COLLECTION = {
  name: 'bookmarks',
  isKey: (key) => isVerseKey(formatVerseKey({ surah: key, verse: 1 })),
  valueSchema: object({ verseKey: createVerseKeyField().required() }),
};
