import { UNIT_IDS } from '../courses/catalog.js';
import {
  ASSIGNMENT_KINDS,
  MAX_ASSIGNMENT_COUNT,
  MAX_RECORDING_DURATION_MS,
  MAX_REPLY_DURATION_MS,
  VERDICTS,
} from '../homework/assignments.js';
import { TAJWEED_RULE_IDS } from '../tajweed/rules.js';
import { listVerseKeys } from '../verseKeys.js';
import {
  createClientIdField,
  createDateField,
  createIdField,
  createIntegerField,
  createMultilineField,
} from './fields.js';
import { createRangeTest, verseRangeField } from './verseRange.js';
import { array, boolean, object, string } from './yup.js';

export const MAX_REPLY_LENGTH = 2000;
// Enough for the juz with the most verses.
const MAX_VERSE_COUNT = 600;

const rangeLengthTest = createRangeTest(
  { code: 'homework_range_too_long', max: MAX_VERSE_COUNT },
  (range) => listVerseKeys(range).length <= MAX_VERSE_COUNT,
);

function clearField(field) {
  return field
    .nullable()
    .default(null)
    .transform(() => null);
}

const assignmentSchema = object({
  id: createClientIdField().required(),
  kind: string().oneOf(ASSIGNMENT_KINDS).required(),
  range: verseRangeField
    .default(undefined)
    .required({ code: 'homework_range_required' })
    .test(rangeLengthTest)
    .when('kind', { is: 'unit', then: clearField }),
  focusRuleId: string()
    .oneOf(TAJWEED_RULE_IDS)
    .nullable()
    .default(null)
    .when('kind', { is: 'unit', then: clearField }),
  unitId: string().oneOf(UNIT_IDS).required().when('kind', { is: 'unit', otherwise: clearField }),
  dueDate: createDateField().required(),
});

export const homeworkField = array(assignmentSchema.required())
  .max(MAX_ASSIGNMENT_COUNT)
  .test({
    name: 'unique',
    message: { code: 'invalid' },
    skipAbsent: true,
    test: (assignments) => new Set(assignments.map((item) => item?.id)).size === assignments.length,
  });

export const completionSchema = object({ isCompleted: boolean().required() });

export const recordingSchema = object({
  id: createClientIdField().required(),
  assignmentId: createIdField().required(),
  durationMs: createIntegerField(1, MAX_RECORDING_DURATION_MS).required(),
});

export const reviewSchema = object({
  verdict: string().oneOf(VERDICTS).required({ code: 'verdict_required' }),
  replyText: createMultilineField(MAX_REPLY_LENGTH),
});

export const voiceReviewSchema = reviewSchema.shape({
  replyDurationMs: createIntegerField(1, MAX_REPLY_DURATION_MS).required(),
});
