import { DAILY_TARGET_RANGE, PLAN_DIRECTIONS, PLAN_SCOPES } from '../hifz/plan.js';
import { JUZ_COUNT } from '../printedPages.js';
import { SURAH_COUNT } from '../verseKeys.js';
import { createDateField, createIdField, createIntegerField } from './fields.js';
import { verseRangeField } from './verseRange.js';
import { array, object, string } from './yup.js';

function createNumberListField(maxNumber) {
  return array(createIntegerField(1, maxNumber).required()).max(maxNumber).required();
}

function createScopeField(scope, maxNumber) {
  return createNumberListField(maxNumber).when('scope', {
    is: scope,
    then: (field) => field.min(1),
  });
}

export const hifzPlanSchema = object({
  scope: string().oneOf(PLAN_SCOPES).required(),
  juzNumbers: createScopeField('juz', JUZ_COUNT),
  surahs: createScopeField('surahs', SURAH_COUNT),
  direction: string().oneOf(PLAN_DIRECTIONS).required(),
  dailyTarget: createIntegerField(DAILY_TARGET_RANGE.min, DAILY_TARGET_RANGE.max).required(),
  startDate: createDateField().required(),
});

export const hifzPlanFormSchema = hifzPlanSchema.shape({
  known: object({
    juzNumbers: createNumberListField(JUZ_COUNT),
    surahs: createNumberListField(SURAH_COUNT),
  }),
});

export const learnerIdSchema = object({ id: createIdField().required() });

export const hifzConfirmationSchema = object({ range: verseRangeField.required() });
