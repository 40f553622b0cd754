import { setLocale } from 'yup';

// Schemas import yup through this module, so that every error is `{ code, ...values }`.
// The app translates `validation:<code>`, and the server returns the same object in `error.fields`.
const INVALID = { code: 'invalid' };
const REQUIRED = { code: 'required' };

setLocale({
  mixed: {
    default: INVALID,
    notType: INVALID,
    required: REQUIRED,
    defined: REQUIRED,
    notNull: REQUIRED,
    oneOf: ({ values }) => ({ code: 'not_allowed', allowedValues: values }),
  },
  string: {
    email: { code: 'invalid_email' },
    matches: INVALID,
    uuid: INVALID,
    min: ({ min }) => ({ code: 'too_short', min }),
    max: ({ max }) => ({ code: 'too_long', max }),
  },
  number: {
    integer: { code: 'not_integer' },
    min: ({ min }) => ({ code: 'too_small', min }),
    max: ({ max }) => ({ code: 'too_large', max }),
  },
  array: {
    min: ({ min }) => ({ code: 'too_few_items', min }),
    max: ({ max }) => ({ code: 'too_many_items', max }),
  },
});

export { array, boolean, mixed, number, object, string, ValidationError } from 'yup';
