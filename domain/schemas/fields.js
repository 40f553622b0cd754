import { DateTime, IANAZone } from 'luxon';
import {
  normalizeMultilineText,
  normalizeNumberText,
  normalizeSingleLineText,
} from '../textInput.js';
import { isVerseKey, isWordKey } from '../verseKeys.js';
import { mixed, number, string } from './yup.js';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
// The offset is mandatory: without one the instant would depend on the server's zone.
const ISO_INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T[\d:.]+(Z|[+-]\d{2}:\d{2})$/;

/** Each factory returns an optional field; chain `.required()` or `.nullable()` onto it. */
export function createNormalizedStringField(normalizeText) {
  return string().transform((value) => (typeof value === 'string' ? normalizeText(value) : value));
}

export function createSingleLineField(maxLength) {
  return createNormalizedStringField(normalizeSingleLineText).max(maxLength);
}

export function createMultilineField(maxLength) {
  return createNormalizedStringField(normalizeMultilineText).max(maxLength);
}

function parseNumberInput(castValue, input) {
  if (typeof input !== 'string') return input;
  const text = normalizeNumberText(input);
  if (text === '') return undefined;
  return DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
}

export function createNumberField(min, max) {
  return number().transform(parseNumberInput).typeError({ code: 'not_number' }).min(min).max(max);
}

export function createIntegerField(min, max) {
  return createNumberField(min, max).integer();
}

export function createIdField() {
  return string().uuid();
}

/** An id that the client chooses. yup's own `lowercase` throws for a value that is not a string. */
export function createClientIdField() {
  return createNormalizedStringField((text) => text.toLowerCase()).uuid();
}

function createTestedStringField(code, isValid) {
  return string().test({ name: code, message: { code }, skipAbsent: true, test: isValid });
}

export function createVerseKeyField() {
  return createTestedStringField('invalid_verse', isVerseKey);
}

export function createWordKeyField() {
  return createTestedStringField('invalid_word', isWordKey);
}

export function createTimeZoneField() {
  return createTestedStringField('invalid_time_zone', (tz) => IANAZone.isValidZone(tz));
}

/** A calendar date, kept as the string YYYY-MM-DD. */
export function createDateField() {
  return createTestedStringField(
    'invalid_date',
    (date) => ISO_DATE_PATTERN.test(date) && DateTime.fromISO(date, { zone: 'utc' }).isValid,
  );
}

function parseInstantInput(input) {
  const isInstantText = typeof input === 'string' && ISO_INSTANT_PATTERN.test(input);
  return isInstantText ? DateTime.fromISO(input, { zone: 'utc' }).toJSDate() : input;
}

/** An ISO 8601 instant, cast to a Date. */
export function createInstantField() {
  return mixed((value) => value instanceof Date && !Number.isNaN(value.getTime()))
    .transform(parseInstantInput)
    .typeError({ code: 'invalid_date' });
}
