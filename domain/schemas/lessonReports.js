import { createMultilineField } from './fields.js';
import { homeworkField } from './homework.js';
import { verseRangeField } from './verseRange.js';
import { object, string } from './yup.js';

export const GRADES = ['excellent', 'good', 'pass', 'repeat'];
export const MAX_REPORT_NOTE_LENGTH = 2000;

export const lessonReportSchema = object({
  // A lesson on the letters has no recited range.
  range: verseRangeField.nullable().default(null),
  grade: string().oneOf(GRADES).required({ code: 'grade_required' }),
  tutorNote: createMultilineField(MAX_REPORT_NOTE_LENGTH).nullable(),
  privateNote: createMultilineField(MAX_REPORT_NOTE_LENGTH).nullable(),
  homework: homeworkField,
});
