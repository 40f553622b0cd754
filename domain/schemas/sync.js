import { MAX_PAGE_RECORD_COUNT } from '../sync/limits.js';
import { createIntegerField } from './fields.js';
import { array, object } from './yup.js';

// Each change is checked by itself with `parseChange`, so that an invalid one blocks no other.
export const syncRequestSchema = object({
  cursor: createIntegerField(0, Number.MAX_SAFE_INTEGER).nullable(),
  changes: array().max(MAX_PAGE_RECORD_COUNT).default([]),
});
