import path from 'node:path';
import { createSearchText } from '@rehal/domain/shelf/search';
import { GENERATED_ASSETS_DIRECTORY, ROOT_DIRECTORY } from '../../paths.js';
import { countWords, getBlockText } from '../shelf/parseArticle.js';
import { readShelf, SHELF_PATH } from '../shelf/readShelf.js';
import { insertRows, writeDatabaseFile } from '../sqliteFiles.js';

const DATABASE_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'shelf.db');
// The pace of reading aloud.
const WORDS_PER_MINUTE = 130;

export const inputPaths = [
  SHELF_PATH,
  'scripts/content/shelf',
  'domain/shelf',
  'domain/textInput.js',
];
export const outputPaths = [DATABASE_PATH];

// `articles` has one row per language. `position` is the reading order of the whole shelf, and
// `body` is the JSON of `{ blocks, passages, bookTitles }`.
const SCHEMA = `
  CREATE TABLE articles (
    id TEXT, language TEXT, collection_id TEXT, position INTEGER, layout TEXT, is_featured INTEGER,
    title TEXT, summary TEXT, reading_minutes INTEGER, block_count INTEGER, search_text TEXT,
    body TEXT, PRIMARY KEY (id, language)
  );
  CREATE TABLE block_texts (
    article_id TEXT, language TEXT, block_index INTEGER, search_text TEXT, text TEXT,
    PRIMARY KEY (article_id, language, block_index)
  );
  CREATE TABLE illustrations (id TEXT PRIMARY KEY, svg TEXT);`;

function createArticleRows(article, position) {
  // A title in any language finds the article, whichever language is displayed.
  const names = [...article.texts.map(({ title }) => title), ...article.keywords];
  return article.texts.map(({ language, title, summary, blocks, bookTitles }) => ({
    id: article.id,
    language,
    collection_id: article.collectionId,
    position,
    layout: article.layout,
    is_featured: article.isFeatured,
    title,
    summary,
    reading_minutes: Math.ceil(countWords(blocks) / WORDS_PER_MINUTE),
    block_count: blocks.length,
    search_text: createSearchText([...names, summary].join(' ')),
    body: JSON.stringify({ blocks, passages: article.passages, bookTitles }),
  }));
}

function createBlockTextRows(article) {
  return article.texts.flatMap(({ language, blocks }) =>
    blocks.map(getBlockText).map((text, blockIndex) => ({
      article_id: article.id,
      language,
      block_index: blockIndex,
      search_text: createSearchText(text),
      text,
    })),
  );
}

export async function buildTarget() {
  const { articles, illustrations } = readShelf(path.join(ROOT_DIRECTORY, SHELF_PATH));
  await writeDatabaseFile(DATABASE_PATH, (database) => {
    database.run(SCHEMA);
    insertRows(database, 'articles', articles.flatMap(createArticleRows));
    insertRows(database, 'block_texts', articles.flatMap(createBlockTextRows));
    insertRows(database, 'illustrations', illustrations);
  });
}
