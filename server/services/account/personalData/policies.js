import { ACCOUNT_POLICIES } from './accountPolicies.js';
import { CONTACT_POLICIES } from './contactPolicies.js';
import { LEARNING_POLICIES } from './learningPolicies.js';
import { LESSON_POLICIES } from './lessonPolicies.js';

/**
 * What happens to a user's data in each model, keyed by model name and applied in this order.
 * A policy takes the result of `describeSubject` and returns any of:
 *
 * - `exported`: the `findAll` options for the user's export.
 * - `erasedOnDeletion`: erasures that apply at once, and again at the purge.
 * - `erasedOnPurge`: erasures that apply at the purge.
 *
 * An erasure is `{ where }`, which deletes rows, or `{ where, values }`, which overwrites columns.
 * With `getFileKey(row)` it also deletes the stored file of each row. `{ where, redactedAttribute }`
 * keeps that column's text without the user's name and contact details.
 */
export const PERSONAL_DATA_POLICIES = {
  ...CONTACT_POLICIES,
  ...LEARNING_POLICIES,
  ...LESSON_POLICIES,
  ...ACCOUNT_POLICIES,
};
