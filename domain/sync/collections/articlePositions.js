import { createIntegerField } from '../../schemas/fields.js';
import { boolean, object } from '../../schemas/yup.js';
import { isContentId, MAX_BLOCK_INDEX } from '../../shelf/articles.js';

/** The key is an article id. An article has the same blocks in every language. */
export const ARTICLE_POSITIONS_COLLECTION = {
  name: 'articlePositions',
  isKey: isContentId,
  valueSchema: object({
    blockIndex: createIntegerField(0, MAX_BLOCK_INDEX).required(),
    isFinished: boolean().required(),
  }),
};
