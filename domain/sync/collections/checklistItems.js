import { boolean, object } from '../../schemas/yup.js';
import { isContentId } from '../../shelf/articles.js';

export function formatChecklistKey({ articleId, itemId }) {
  return `${articleId}/${itemId}`;
}

/** Each item is its own record, so two phones can tick different items of one list. */
export const CHECKLIST_ITEMS_COLLECTION = {
  name: 'checklistItems',
  isKey(key) {
    const segments = key.split('/');
    return segments.length === 2 && segments.every(isContentId);
  },
  valueSchema: object({ isChecked: boolean().required() }),
};
