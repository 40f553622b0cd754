import { CORRECTION_CATEGORIES, MISTAKE_CATEGORIES, SEVERITIES } from '../corrections.js';
import { MAX_RECORDING_DURATION_MS } from '../homework/assignments.js';
import { LETTER_IDS } from '../tajweed/alphabet.js';
import { TAJWEED_RULE_IDS, TAJWEED_RULES } from '../tajweed/rules.js';
import {
  createClientIdField,
  createIdField,
  createIntegerField,
  createMultilineField,
  createWordKeyField,
} from './fields.js';
import { pageQuerySchema } from './paging.js';
import { boolean, object, string } from './yup.js';

export const MAX_CORRECTION_NOTE_LENGTH = 300;

function listRuleIds(category) {
  return TAJWEED_RULE_IDS.filter((ruleId) => TAJWEED_RULES[ruleId].category === category);
}

export const correctionIdSchema = object({ id: createClientIdField().required() });

export const correctionNoteSchema = object({
  note: createMultilineField(MAX_CORRECTION_NOTE_LENGTH).nullable(),
});

export const correctionSchema = correctionNoteSchema.shape({
  learnerId: createIdField().required(),
  lessonId: createIdField().nullable().default(null),
  recordingId: createIdField().nullable().default(null),
  positionMs: createIntegerField(0, MAX_RECORDING_DURATION_MS).nullable().default(null),
  wordKey: createWordKeyField().required(),
  category: string().oneOf(CORRECTION_CATEGORIES).required(),
  ruleId: string()
    .nullable()
    .default(null)
    .when('category', ([category], field) => field.oneOf([...listRuleIds(category), null])),
  letterId: string().oneOf(LETTER_IDS).nullable().default(null),
  severity: string().oneOf(SEVERITIES).nullable(),
});

export const resolutionSchema = object({ isResolved: boolean().required() });

export const correctionQuerySchema = pageQuerySchema.shape({
  category: string().oneOf(MISTAKE_CATEGORIES),
});
