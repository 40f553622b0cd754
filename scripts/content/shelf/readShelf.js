import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_LANGUAGE_CODES, DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { COLLECTION_IDS, getIllustrationId, isContentId } from '@rehal/domain/shelf/articles';
import { parse as parseYaml } from 'yaml';
import { parseArticle, parseVerseRange } from './parseArticle.js';

export const SHELF_PATH = 'content/shelf';

const LAYOUTS = ['page', 'steps', 'topics'];
const DIRECTORY_NAME_PATTERN = /^(\d+)-(.+)$/;
const DEFAULT_SETTINGS = {
  layout: 'page',
  isFeatured: false,
  passages: [],
  books: [],
  keywords: [],
};

function readTextFile(directory, fileName) {
  return readFileSync(path.join(directory, fileName), 'utf8');
}

/** Prefixes the message of an error from `readValue` with `location`. */
function readAtLocation(location, readValue) {
  try {
    return readValue();
  } catch (error) {
    throw new Error(`${location}: ${error.message}`, { cause: error });
  }
}

function readIllustrations(directory, ownerId) {
  const illustrations = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.svg'))
    .map((fileName) => ({
      id: getIllustrationId(ownerId, fileName),
      svg: readTextFile(directory, fileName),
    }));
  const coverId = getIllustrationId(ownerId);
  assert(
    illustrations.some(({ id }) => id === coverId),
    `${coverId} is missing`,
  );
  return illustrations;
}

/** Resolves the ids that one language's text refers to. A missing name falls back to English. */
function createResources({ books, supplications }, { articleId, illustrations, language }) {
  const selectText = (texts) => texts[language] ?? texts[DEFAULT_LANGUAGE];

  function getBookTitle(bookId) {
    assert(books[bookId], `books.yaml has no entry "${bookId}"`);
    return selectText(books[bookId]);
  }

  function getSupplication(supplicationId) {
    const entry = supplications[supplicationId];
    assert(entry, `supplications.yaml has no entry "${supplicationId}"`);
    const { title, arabic, transliteration, translation, repeatCount = 1 } = entry;
    return {
      title: selectText(title),
      arabic,
      repeatCount,
      bookTitles: entry.books.map(getBookTitle),
      ...(language !== 'ar' && { transliteration, text: selectText(translation) }),
    };
  }

  function getArticleIllustrationId(fileName) {
    const illustrationId = getIllustrationId(articleId, fileName);
    assert(
      illustrations.some(({ id }) => id === illustrationId),
      `image ${fileName} is missing`,
    );
    return illustrationId;
  }

  return { getBookTitle, getSupplication, getIllustrationId: getArticleIllustrationId };
}

/** Everything about a block that must not depend on its language. */
function describeStructure({ type, range, illustrationId, arabic, items }) {
  return JSON.stringify([type, range, illustrationId, arabic, items?.map(({ id }) => id)]);
}

// A reading position is a block index, which must stay valid when the language changes.
function assertSameStructure(texts) {
  const english = texts.find(({ language }) => language === DEFAULT_LANGUAGE);
  assert(english, `${DEFAULT_LANGUAGE}.md is missing`);
  const expectedBlocks = english.blocks.map(describeStructure);
  for (const { language, blocks } of texts) {
    const message = `${language}.md must have the blocks of ${DEFAULT_LANGUAGE}.md`;
    const blockIndex = blocks.findIndex(
      (block, index) => describeStructure(block) !== expectedBlocks[index],
    );
    assert(blockIndex === -1, `${message}; block ${blockIndex} differs`);
    assert(blocks.length === expectedBlocks.length, `${message}; it has only ${blocks.length}`);
  }
}

function readSettings(directory) {
  const settings = { ...DEFAULT_SETTINGS, ...parseYaml(readTextFile(directory, 'article.yaml')) };
  const unknownKey = Object.keys(settings).find((key) => !(key in DEFAULT_SETTINGS));
  assert(!unknownKey, `unknown key "${unknownKey}"`);
  const { layout, passages } = settings;
  assert(LAYOUTS.includes(layout), `layout must be one of ${LAYOUTS}; received ${layout}`);
  return { ...settings, passages: passages.map(parseVerseRange) };
}

function readArticle(directory, catalogs) {
  const [, position, articleId] = DIRECTORY_NAME_PATTERN.exec(path.basename(directory)) ?? [];
  assert(isContentId(articleId), 'directory name must be <position>-<lowercase id>');
  const { books, ...settings } = readAtLocation('article.yaml', () => readSettings(directory));
  const illustrations = readIllustrations(directory, articleId);
  const fileNames = readdirSync(directory);
  const languages = APP_LANGUAGE_CODES.filter((language) => fileNames.includes(`${language}.md`));
  const texts = languages.map((language) => {
    const resources = createResources(catalogs, { articleId, illustrations, language });
    const markdown = readTextFile(directory, `${language}.md`);
    const text = readAtLocation(`${language}.md`, () => parseArticle(markdown, resources));
    return { language, bookTitles: books.map(resources.getBookTitle), ...text };
  });
  assertSameStructure(texts);
  return { id: articleId, position: Number(position), ...settings, illustrations, texts };
}

function readCollection(directory, collectionId, catalogs) {
  const articles = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => ({
      collectionId,
      ...readAtLocation(`${collectionId}/${name}`, () =>
        readArticle(path.join(directory, name), catalogs),
      ),
    }));
  return articles.sort((first, second) => first.position - second.position);
}

/** Returns `{ articles, illustrations }` in reading order, or throws with the invalid file's path. */
export function readShelf(shelfDirectory) {
  const catalogs = {
    books: parseYaml(readTextFile(shelfDirectory, 'books.yaml')),
    supplications: parseYaml(readTextFile(shelfDirectory, 'supplications.yaml')),
  };
  const articles = COLLECTION_IDS.flatMap((id) =>
    readCollection(path.join(shelfDirectory, id), id, catalogs),
  );
  const ids = [...COLLECTION_IDS, ...articles.map(({ id }) => id)];
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  assert(!duplicateId, `id "${duplicateId}" is used twice`);
  const illustrations = [
    ...COLLECTION_IDS.flatMap((id) => readIllustrations(path.join(shelfDirectory, id), id)),
    ...articles.flatMap((article) => article.illustrations),
  ];
  return { articles, illustrations };
}
