import { compareVerseKeys, isVerseKey } from '../verseKeys.js';
import { createVerseKeyField } from './fields.js';
import { object } from './yup.js';

/** A yup test of a whole range. It skips an invalid key, which its own field reports. */
export function createRangeTest(message, isValid) {
  const hasValidKeys = (range) => isVerseKey(range.firstVerseKey) && isVerseKey(range.lastVerseKey);
  return {
    name: message.code,
    message,
    skipAbsent: true,
    test: (range) => !hasValidKeys(range) || isValid(range),
  };
}

export const verseRangeField = object({
  firstVerseKey: createVerseKeyField().required(),
  lastVerseKey: createVerseKeyField().required(),
}).test(
  createRangeTest(
    { code: 'invalid' },
    ({ firstVerseKey, lastVerseKey }) => compareVerseKeys(firstVerseKey, lastVerseKey) <= 0,
  ),
);
