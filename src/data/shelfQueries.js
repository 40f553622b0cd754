import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';

const SUMMARY_COLUMNS = `
  a.id, a.language, a.collection_id AS collectionId, a.position, a.layout, a.title, a.summary,
  a.is_featured AS isFeatured, a.reading_minutes AS readingMinutes, a.block_count AS blockCount`;

// ?1 is the app language. An article that lacks it is selected in English.
const LANGUAGE_CONDITION = `a.language = coalesce(
  (SELECT language FROM articles WHERE id = a.id AND language = ?1), '${DEFAULT_LANGUAGE}')`;

/** ?2 is a JSON array of search terms. */
function createMatchCondition(searchText) {
  return `NOT EXISTS (SELECT 1 FROM json_each(?2) WHERE instr(${searchText}, value) = 0)`;
}

const LIST_QUERY = `
  SELECT ${SUMMARY_COLUMNS} FROM articles a WHERE ${LANGUAGE_CONDITION} ORDER BY a.position`;

const ARTICLE_QUERY = `
  SELECT ${SUMMARY_COLUMNS}, a.body FROM articles a WHERE ${LANGUAGE_CONDITION} AND a.id = ?2`;

// With min(), SQLite takes `b.text` from the row of the first matching block.
const SEARCH_QUERY = `
  SELECT ${SUMMARY_COLUMNS}, min(b.block_index) AS blockIndex, b.text AS blockText,
    ${createMatchCondition('a.search_text')} AS isTitleMatch
  FROM articles a JOIN block_texts b ON b.article_id = a.id AND b.language = a.language
  WHERE ${LANGUAGE_CONDITION} AND ${createMatchCondition('a.search_text || b.search_text')}
  GROUP BY a.id ORDER BY isTitleMatch DESC, count(*) DESC, a.position`;

/** Returns every article in reading order, without its blocks. */
export function listArticles(database, language) {
  return database.getRows(LIST_QUERY, [language]);
}

/** Returns null for an unknown `articleId`. */
export async function findArticle(database, language, articleId) {
  const [row] = await database.getRows(ARTICLE_QUERY, [language, articleId]);
  if (!row) return null;
  const { body, ...article } = row;
  return { ...article, ...JSON.parse(body) };
}

/** Returns `{ article, match }`. `match` is `{ blockIndex, blockText }`, or null for a title match. */
export async function searchArticles(database, language, terms) {
  const rows = await database.getRows(SEARCH_QUERY, [language, JSON.stringify(terms)]);
  return rows.map(({ isTitleMatch, blockIndex, blockText, ...article }) => ({
    article,
    match: isTitleMatch ? null : { blockIndex, blockText },
  }));
}

export async function getIllustration(database, illustrationId) {
  const [row] = await database.getRows('SELECT svg FROM illustrations WHERE id = ?', [
    illustrationId,
  ]);
  return row.svg;
}
