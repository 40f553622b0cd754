// Every key starts with "<learner id or self>/". See domain/hifz/records.js.
import { decodeVerseState } from '../../hifz/records.js';
import { isKnown } from '../../hifz/scheduling.js';
import { createDateField } from '../../schemas/fields.js';
import { hifzPlanSchema } from '../../schemas/hifz.js';
import { boolean, mixed, object, string } from '../../schemas/yup.js';
import { formatVerseKey, isVerseKey } from '../../verseKeys.js';

const LEARNER_KEY_PATTERN = /^(self|[0-9a-f-]{36})$/;
const KNOWN_VALUE_LENGTH = 6;
// In the year 2243.
const MAX_DAY = 99_999;
// The bounds of an FSRS memory state.
const STABILITY_RANGE = { min: 0.001, max: 36_500 };
const DIFFICULTY_RANGE = { min: 1, max: 10 };

const dateSchema = createDateField().required();

function createKeyTest(partCount, isValid) {
  return (key) => {
    const [learnerKey, ...parts] = key.split('/');
    return LEARNER_KEY_PATTERN.test(learnerKey) && parts.length === partCount && isValid(...parts);
  };
}

function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}

function isDay(value) {
  return Number.isInteger(value) && isInRange(value, { min: 0, max: MAX_DAY });
}

function isEncodedVerseState(value) {
  if (!Array.isArray(value) || !value.every(Number.isFinite)) return false;
  const state = decodeVerseState(value);
  if (!isKnown(state)) return state.status === 'learning' && value.length === 1;
  return (
    value.length === KNOWN_VALUE_LENGTH &&
    [state.learnedDay, state.reviewedDay, state.dueDay].every(isDay) &&
    isInRange(state.stability, STABILITY_RANGE) &&
    isInRange(state.difficulty, DIFFICULTY_RANGE)
  );
}

export const HIFZ_PLANS_COLLECTION = {
  name: 'hifzPlans',
  isKey: createKeyTest(1, (name) => name === 'plan'),
  valueSchema: hifzPlanSchema,
};

export const HIFZ_VERSES_COLLECTION = {
  name: 'hifzVerses',
  isKey: createKeyTest(2, (surah, verse) => isVerseKey(formatVerseKey({ surah, verse }))),
  valueSchema: mixed(isEncodedVerseState).required(),
};

export const HIFZ_MILESTONES_COLLECTION = {
  name: 'hifzMilestones',
  isKey: createKeyTest(1, (surah) => isVerseKey(formatVerseKey({ surah, verse: 1 }))),
  valueSchema: object({
    achievedAt: string()
      .datetime()
      .test((text) => !Number.isNaN(Date.parse(text)))
      .required(),
  }),
  isWriteOnce: true,
};

export const HIFZ_DAYS_COLLECTION = {
  name: 'hifzDays',
  isKey: createKeyTest(1, (date) => dateSchema.isValidSync(date)),
  valueSchema: boolean().oneOf([true]).required(),
};
