import { createIntegerField } from './fields.js';
import { object } from './yup.js';

const MAX_CURSOR = 2 ** 31 - 1;

export const pageQuerySchema = object({ cursor: createIntegerField(0, MAX_CURSOR) });
