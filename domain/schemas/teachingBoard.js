import { UNIT_IDS } from '../courses/catalog.js';
import { MAX_PAGE_INDEX } from '../courses/progress.js';
import { createIntegerField } from './fields.js';
import { object, string } from './yup.js';

// Such as "letter:qaf", "syllable:ba", "point:5" or "example:2".
const POINTED_ITEM_PATTERN = /^(letter|syllable|point|example):[a-z0-9]{1,6}$/;

function requireForUnit(field) {
  return field.when('kind', {
    is: 'unit',
    then: (schema) => schema.required(),
    otherwise: (schema) => schema.strip(),
  });
}

/** What a tutor shows on both screens in a lesson, and the item that they point at. */
export const teachingBoardSchema = object({
  kind: string().oneOf(['letters', 'mouth', 'unit']).required(),
  unitId: requireForUnit(string().oneOf(UNIT_IDS)),
  pageIndex: requireForUnit(createIntegerField(0, MAX_PAGE_INDEX)),
  pointedItem: string().matches(POINTED_ITEM_PATTERN).nullable().default(null),
});
