/** In the order of the Shelf tab. Each is a directory of content/shelf. */
export const COLLECTION_IDS = ['prophets', 'companions', 'prayer', 'hajj'];
const COVER_FILE_NAME = 'cover.svg';
export const MAX_BLOCK_INDEX = 999;

const CONTENT_ID_PATTERN = /^[a-z][a-z0-9-]{0,59}$/;

/** Articles and checklist items have such ids, which are the keys of synchronized records. */
export function isContentId(value) {
  return typeof value === 'string' && CONTENT_ID_PATTERN.test(value);
}

/** `ownerId` is the id of an article or of a collection. */
export function getIllustrationId(ownerId, fileName = COVER_FILE_NAME) {
  return `${ownerId}/${fileName}`;
}

/** Returns the articles after `article` in its collection. `articles` is in reading order. */
export function listFollowingArticles(articles, article) {
  return articles.filter(
    ({ collectionId, position }) =>
      collectionId === article.collectionId && position > article.position,
  );
}

/** Returns `{ title, blockIndex, blocks }` for each heading. `blocks` excludes the heading. */
export function splitIntoSections(blocks) {
  const sections = [];
  blocks.forEach((block, blockIndex) => {
    if (block.type === 'heading') sections.push({ title: block.text, blockIndex, blocks: [] });
    else sections.at(-1).blocks.push(block);
  });
  return sections;
}

export function findSectionIndex(sections, blockIndex) {
  return sections.findLastIndex((section) => section.blockIndex <= blockIndex);
}
