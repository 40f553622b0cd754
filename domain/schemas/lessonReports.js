import { compareVerseKeys, isVerseKey } from '../verseKeys.js';
import { createMultilineField, createVerseKeyField } from './fields.js';
import { object, string } from './yup.js';

export const GRADES = ['excellent', 'good', 'pass', 'repeat'];
export const MAX_REPORT_NOTE_LENGTH = 2000;

// An invalid key is reported by its own field.
function isRangeOrdered({ firstVerseKey, lastVerseKey }) {
  if (!isVerseKey(firstVerseKey) || !isVerseKey(lastVerseKey)) return true;
  return compareVerseKeys(firstVerseKey, lastVerseKey) <= 0;
}

const verseRangeField = object({
  firstVerseKey: createVerseKeyField().required(),
  lastVerseKey: createVerseKeyField().required(),
}).test({ name: 'ordered', message: { code: 'invalid' }, skipAbsent: true, test: isRangeOrdered });

export const lessonReportSchema = object({
  // A lesson on the letters has no recited range.
  range: verseRangeField.nullable().default(null),
  grade: string().oneOf(GRADES).required({ code: 'grade_required' }),
  tutorNote: createMultilineField(MAX_REPORT_NOTE_LENGTH).nullable(),
  privateNote: createMultilineField(MAX_REPORT_NOTE_LENGTH).nullable(),
});
