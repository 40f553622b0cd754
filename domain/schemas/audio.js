import { SURAH_COUNT } from '../verseKeys.js';
import { createIntegerField, createWordKeyField } from './fields.js';
import { object, string } from './yup.js';

// A reciter id is also a directory name, on the server and on the phone.
export const RECITER_ID_PATTERN = /^[a-z0-9_]{1,60}$/;

export const recitationKeySchema = object({
  reciterId: string().required().matches(RECITER_ID_PATTERN),
  surah: createIntegerField(1, SURAH_COUNT).required(),
});

export const wordClipSchema = object({ wordKey: createWordKeyField().required() });
