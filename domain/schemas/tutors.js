import { TIMES_OF_DAY, WEEKDAYS } from '../marketplace/timesOfDay.js';
import { GENDERS, SPECIALITIES, TUTOR_SORTS } from '../marketplace/tutors.js';
import { CURRENCIES } from '../money.js';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../time.js';
import { MAX_DISPLAY_NAME_LENGTH } from './account.js';
import {
  createDateField,
  createIntegerField,
  createMultilineField,
  createNormalizedStringField,
  createSingleLineField,
  createTimeZoneField,
} from './fields.js';
import { pageQuerySchema } from './paging.js';
import { array, boolean, object, string } from './yup.js';

export const MAX_BIO_LENGTH = 1000;
const MAX_IJAZAH_LENGTH = 80;
export const MAX_RATE_MINOR = 1_000_000_000;
const MAX_PAYOUT_ACCOUNT_LENGTH = 120;
export const MAX_LANGUAGE_COUNT = 12;
const MAX_RULE_COUNT = 70;
const MAX_BLOCKED_DATE_COUNT = 366;
const MAX_BUFFER_MINUTES = 120;
const MAX_NOTICE_MINUTES = DAYS_PER_WEEK * MINUTES_PER_DAY;
const LANGUAGE_CODE_PATTERN = /^[a-z]{2}$/;

/** Takes an array or, as in a query string, comma-separated text. Duplicates are removed. */
function createSetField(itemField) {
  return array(itemField.required()).transform((value) => {
    if (value === '') return undefined;
    const items = typeof value === 'string' ? value.split(',') : value;
    return Array.isArray(items) ? [...new Set(items)] : items;
  });
}

const languageField = createNormalizedStringField((text) => text.trim().toLowerCase());
const languagesField = createSetField(languageField.matches(LANGUAGE_CODE_PATTERN)).max(
  MAX_LANGUAGE_COUNT,
);
const specialitiesField = createSetField(string().oneOf(SPECIALITIES));
const genderField = string().oneOf(GENDERS);
const rateField = createIntegerField(0, MAX_RATE_MINOR);
const weekdayField = createIntegerField(WEEKDAYS[0], WEEKDAYS.at(-1));

export const ijazahField = createSingleLineField(MAX_IJAZAH_LENGTH);
export const currencyField = createNormalizedStringField((text) => text.trim().toUpperCase()).oneOf(
  CURRENCIES,
);

export const tutorProfileSchema = object({
  bio: createMultilineField(MAX_BIO_LENGTH).required(),
  gender: genderField.required(),
  languages: languagesField.required().min(1),
  specialities: specialitiesField.required().min(1),
  rate30Minor: rateField.required(),
  rate45Minor: rateField.required(),
  rate60Minor: rateField.required(),
  currency: currencyField.required(),
  active: boolean(),
  offersTrial: boolean(),
  ijazah: ijazahField,
  payoutAccountId: createSingleLineField(MAX_PAYOUT_ACCOUNT_LENGTH),
});

const availabilityRuleSchema = object({
  weekday: weekdayField.required(),
  startMin: createIntegerField(0, MINUTES_PER_DAY - 1).required(),
  endMin: createIntegerField(0, MINUTES_PER_DAY)
    .required()
    .test('non_empty_range', (endMin, { parent }) => endMin !== parent.startMin),
});

export const availabilitySchema = object({
  tz: createTimeZoneField().required(),
  rules: array(availabilityRuleSchema).required().max(MAX_RULE_COUNT),
  blockedDates: createSetField(createDateField()).max(MAX_BLOCKED_DATE_COUNT),
  bufferMinutes: createIntegerField(0, MAX_BUFFER_MINUTES),
  minNoticeMinutes: createIntegerField(0, MAX_NOTICE_MINUTES),
});

export const nameSearchSchema = pageQuerySchema.shape({
  search: createSingleLineField(MAX_DISPLAY_NAME_LENGTH),
});

export const tutorSearchSchema = nameSearchSchema.shape({
  language: languagesField,
  speciality: specialitiesField,
  gender: genderField,
  verified: boolean(),
  offersTrial: boolean(),
  minPriceMinor: rateField,
  maxPriceMinor: rateField,
  currency: currencyField.when(['minPriceMinor', 'maxPriceMinor'], (prices, field) =>
    prices.some((price) => price !== undefined) ? field.required() : field,
  ),
  weekday: createSetField(weekdayField).max(WEEKDAYS.length),
  timeOfDay: createSetField(string().oneOf(TIMES_OF_DAY)),
  tz: createTimeZoneField(),
  sort: string().oneOf(TUTOR_SORTS).default('soonest'),
});
