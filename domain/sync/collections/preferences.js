import { APP_LANGUAGE_CODES } from '../../languages.js';
import {
  DEFAULT_READER_PREFERENCES,
  FONT_SIZE_RANGE,
  LAYOUTS,
  SCRIPTS,
  SPACING_RANGE,
} from '../../readerPreferences.js';
import { RECITER_ID_PATTERN } from '../../schemas/audio.js';
import { createNumberField } from '../../schemas/fields.js';
import { boolean, object, string } from '../../schemas/yup.js';

export const SYNCED_PREFERENCE_NAMES = Object.keys(DEFAULT_READER_PREFERENCES);

/** Each preference is its own record: the key is its name, and the value has that one field. */
export const PREFERENCES_COLLECTION = {
  name: 'preferences',
  isKey: (key) => SYNCED_PREFERENCE_NAMES.includes(key),
  valueSchema: object({
    script: string().oneOf(SCRIPTS),
    layout: string().oneOf(LAYOUTS),
    fontSize: createNumberField(FONT_SIZE_RANGE.min, FONT_SIZE_RANGE.max),
    spacing: createNumberField(SPACING_RANGE.min, SPACING_RANGE.max),
    showTranslit: boolean(),
    showTranslation: boolean(),
    showTajweed: boolean(),
    reciterId: string().matches(RECITER_ID_PATTERN),
    appLang: string().oneOf(APP_LANGUAGE_CODES).nullable(),
  }),
};
