import fc from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RANDOM_VALUE_COUNT = 3;
// Above the limit of every text field, and below that of a request or a socket message.
const LONG_TEXT = 'x'.repeat(31_000);
const NON_SCALAR = { toString: 1, constructor: 1, length: -1 };

const REPLACEMENT_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  1e308,
  '',
  '__proto__',
  '\0',
  '\ud800',
  "'; -- $1 $name :name ? %_\\ {{name}} $t(name)",
  '../absent',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '00000000-0000-4000-8000-000000000000',
  [],
  [null],
  Array(1100).fill(0),
  NON_SCALAR,
  LONG_TEXT,
];

function isContainer(value) {
  return value !== null && typeof value === 'object';
}

function listReplacements(validValue, path) {
  const seed = [...path].reduce((sum, character) => sum + character.codePointAt(0), SEED);
  const randomValues = fc.sample(fc.jsonValue(), { seed, numRuns: RANDOM_VALUE_COUNT });
  // These often pass the schema, and so reach the code behind it.
  const similarValues =
    typeof validValue === 'string' ? [validValue.toUpperCase(), `$${validValue}`] : [];
  return [...REPLACEMENT_VALUES, ...similarValues, ...randomValues];
}

function replaceField(container, key, value) {
  return Array.isArray(container) ? container.with(key, value) : { ...container, [key]: value };
}

/**
 * Returns `{ label, input, mustBeRefused }` for copies of `validInput` in which one field, at any
 * depth, is replaced. Other replacements than those that must be refused are valid for some fields.
 */
export function listMutations(validInput, parentPath = '') {
  return Object.entries(validInput).flatMap(([key, validValue]) => {
    const path = `${parentPath}.${key}`;
    const mutations = listReplacements(validValue, path).map((value) => ({
      label: `${path} = ${JSON.stringify(value)?.slice(0, 50)}`,
      input: value,
      mustBeRefused: !isContainer(validValue) && [NON_SCALAR, LONG_TEXT].includes(value),
    }));
    const nestedMutations = isContainer(validValue) ? listMutations(validValue, path) : [];
    return [...mutations, ...nestedMutations].map((mutation) => ({
      ...mutation,
      input: replaceField(validInput, key, mutation.input),
    }));
  });
}
