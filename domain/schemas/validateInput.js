import { ValidationError } from './yup.js';

const VALIDATION_OPTIONS = { abortEarly: false, disableStackTrace: true };
// yup validates every element before it checks an array's length, which would let one request block
// the server for seconds. This is one more than any schema allows, so a longer array still fails.
const MAX_VALIDATED_ITEM_COUNT = 1001;

// yup looks each input key up in a plain object and converts objects with their own `toString`,
// so input such as `{ "constructor": 1 }` makes it throw a TypeError instead of a ValidationError.
function removeUnknownKeys(schema, input) {
  if (input === null || typeof input !== 'object') return input;
  if (Array.isArray(input)) {
    return schema.innerType
      ? input
          .slice(0, MAX_VALIDATED_ITEM_COUNT)
          .map((item) => removeUnknownKeys(schema.innerType, item))
      : replaceNonScalar(schema, input);
  }
  if (!schema.fields) return replaceNonScalar(schema, input);
  return Object.fromEntries(
    Object.entries(schema.fields)
      .filter(([name]) => name in input)
      .map(([name, field]) => [name, removeUnknownKeys(field, input[name])]),
  );
}

function replaceNonScalar(schema, input) {
  return ['string', 'number', 'boolean'].includes(schema.type) ? {} : input;
}

/**
 * Returns `{ value }` with the normalized input, or `{ fieldErrors }`, which maps each invalid
 * path to `{ code, ...values }`.
 */
export function validateInput(schema, input) {
  try {
    return { value: schema.validateSync(removeUnknownKeys(schema, input), VALIDATION_OPTIONS) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fieldErrors = {};
    for (const { path, errors } of error.inner) fieldErrors[path || 'input'] ??= errors[0];
    return { fieldErrors };
  }
}
