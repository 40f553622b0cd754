import { validateInput } from '@rehal/domain/schemas/validateInput';
import { ApiError } from './errors.js';

// Keeps the reply small when every item of a long array is invalid.
const MAX_REPORTED_FIELD_COUNT = 20;

function describeFieldError([path, { code, ...values }]) {
  const details = Object.entries(values).map(([name, value]) => ` (${name}: ${value})`);
  return `${path}: ${code}${details.join('')}`;
}

/** Returns the normalized `input` without unknown keys, or throws 400 `invalid_input`. */
export function parseInput(schema, input) {
  const { value, fieldErrors } = validateInput(schema, input ?? {});
  if (!fieldErrors) return value;
  const entries = Object.entries(fieldErrors).slice(0, MAX_REPORTED_FIELD_COUNT);
  const message = entries.map(describeFieldError).join('; ');
  throw new ApiError(400, 'invalid_input', message, Object.fromEntries(entries));
}
