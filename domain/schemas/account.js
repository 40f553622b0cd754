import { APP_LANGUAGE_CODES } from '../languages.js';
import { normalizeDigits, normalizeSingleLineText } from '../textInput.js';
import {
  createNormalizedStringField,
  createSingleLineField,
  createTimeZoneField,
} from './fields.js';
import { object, string } from './yup.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_DISPLAY_NAME_LENGTH = 60;
// RFC 5321's limit.
const MAX_EMAIL_LENGTH = 254;
// yup's own check accepts "name@host", which is a typing mistake on a phone.
const DOMAIN_SUFFIX_PATTERN = /\.[a-z0-9-]{2,}$/;
const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
const SHA_256_PATTERN = /^[0-9a-f]{64}$/;

export function normalizeEmail(text) {
  return normalizeDigits(normalizeSingleLineText(text)).toLowerCase();
}

function normalizeSignInCode(text) {
  return normalizeDigits(normalizeSingleLineText(text)).replace(/[ -]/g, '');
}

const emailField = createNormalizedStringField(normalizeEmail)
  .required()
  .max(MAX_EMAIL_LENGTH)
  .email()
  .matches(DOMAIN_SUFFIX_PATTERN, { message: { code: 'invalid_email' } });
const appLangField = string().oneOf(APP_LANGUAGE_CODES);

export const requestCodeSchema = object({ email: emailField, appLang: appLangField });

export const verifyCodeSchema = requestCodeSchema.shape({
  code: createNormalizedStringField(normalizeSignInCode)
    .required()
    .matches(SIGN_IN_CODE_PATTERN, { message: { code: 'invalid_sign_in_code' } }),
  tz: createTimeZoneField(),
});

export const revokeSessionSchema = object({
  tokenHash: string().required().matches(SHA_256_PATTERN),
});

export const userChangesSchema = object({
  displayName: createSingleLineField(MAX_DISPLAY_NAME_LENGTH).min(1, { code: 'required' }),
  tz: createTimeZoneField(),
  appLang: appLangField,
});
