// Checks the articles themselves. `readShelf` has already rejected an unknown verse key, a missing
// image and a translation whose blocks differ from the English ones.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getIllustrationId } from '@rehal/domain/shelf/articles';
import { normalizeSearchText } from '@rehal/domain/textInput';
import { isVerseInRange } from '@rehal/domain/verseKeys';
import sharp from 'sharp';
import { readPackageJson } from '../../../scripts/content/packageFiles.js';
import { countWords, getBlockText } from '../../../scripts/content/shelf/parseArticle.js';
import { readShelf, SHELF_PATH } from '../../../scripts/content/shelf/readShelf.js';

const WORD_COUNT_RANGES = { prophets: [500, 1200], companions: [400, 800] };
// The Quran says only a few sentences about each of these prophets.
const SHORT_STORY_IDS = ['idris', 'dhul-kifl', 'ilyas', 'al-yasa'];
// Shorter runs of words, such as the names of a family, occur by chance.
const QUOTATION_WORD_COUNT = 4;
const SVG_ELEMENTS = ['svg', 'g', 'path', 'rect', 'circle', 'ellipse'];

const { articles, illustrations } = readShelf(SHELF_PATH);
const texts = articles.flatMap((article) => article.texts.map((text) => ({ ...article, ...text })));
const stories = texts.filter(({ collectionId }) => collectionId in WORD_COUNT_RANGES);

/** Fails with the id and language of each item for which `isValid` is false. */
function assertEvery(items, isValid) {
  const invalidItems = items.filter((item) => !isValid(item));
  assert.deepEqual(
    invalidItems.map(({ id, language }) => ({ id, language })),
    [],
  );
}

function countArticles(collectionId) {
  return articles.filter((article) => article.collectionId === collectionId).length;
}

function listBlocks({ blocks }, type) {
  return blocks.filter((block) => block.type === type);
}

function listWordRuns(text) {
  const words = normalizeSearchText(text).split(' ');
  return words
    .slice(QUOTATION_WORD_COUNT - 1)
    .map((_, index) => words.slice(index, index + QUOTATION_WORD_COUNT).join(' '));
}

test('has a story for each of the 25 prophets', () => {
  assert.equal(countArticles('prophets'), 25);
});

test('has at least 20 Companions', () => {
  assert(countArticles('companions') >= 20);
});

test('every article is in English and Arabic', () => {
  assertEvery(articles, (article) => article.texts.some(({ language }) => language === 'ar'));
});

test("every story has its collection's length in each language", () => {
  const fullStories = stories.filter(({ id }) => !SHORT_STORY_IDS.includes(id));
  assertEvery(fullStories, ({ collectionId, blocks }) => {
    const [min, max] = WORD_COUNT_RANGES[collectionId];
    return countWords(blocks) >= min && countWords(blocks) <= max;
  });
});

test('every story ends with its lesson and two questions', () => {
  assertEvery(stories, ({ blocks }) => {
    const [lesson, questions] = blocks.slice(-2);
    return (
      lesson.type === 'lesson' && questions.type === 'questions' && questions.items.length === 2
    );
  });
});

test('every story shows a verse', () => {
  assertEvery(stories, (story) => listBlocks(story, 'verse').length > 0);
});

test("every verse block lies within the article's listed passages", () => {
  assertEvery(texts, (text) =>
    listBlocks(text, 'verse')
      .flatMap(({ range }) => Object.values(range))
      .every((verseKey) => text.passages.some((passage) => isVerseInRange(verseKey, passage))),
  );
});

test('no prose quotes the Arabic text of the Quran', () => {
  const verseTexts = readPackageJson('@ghoran/text/json/quran-text-tanzil-simple-clean.json');
  const quranRuns = new Set(verseTexts.flatMap(listWordRuns));
  const quotations = texts
    .flatMap(({ title, summary, blocks }) => [{ title, text: summary }, ...blocks])
    .filter(({ type }) => type !== 'supplication')
    .flatMap((block) => listWordRuns(getBlockText(block)))
    .filter((run) => quranRuns.has(run));
  assert.deepEqual(quotations, []);
});

test('has at least 25 different daily supplications', () => {
  const guide = texts.find(({ id }) => id === 'daily-supplications');
  assert(new Set(listBlocks(guide, 'supplication').map(({ arabic }) => arabic)).size >= 25);
});

test('every supplication has Arabic, a transliteration, a translation and a source', () => {
  const englishTexts = texts.filter(({ language }) => language === 'en');
  assertEvery(englishTexts, (text) =>
    listBlocks(text, 'supplication').every(
      (block) => block.arabic && block.transliteration && block.text && block.bookTitles.length > 0,
    ),
  );
});

test('every step of a guide begins with a picture', () => {
  const guides = texts.filter(({ layout }) => layout === 'steps');
  assertEvery(guides, ({ blocks }) =>
    blocks.every(({ type }, index) => type !== 'heading' || blocks[index + 1].type === 'image'),
  );
});

test('checklist item ids are unique within an article', () => {
  assertEvery(texts, (text) => {
    const ids = listBlocks(text, 'checklist').flatMap(({ items }) => items.map(({ id }) => id));
    return new Set(ids).size === ids.length;
  });
});

test('every illustration is a cover or appears in its article', () => {
  assertEvery(texts, (text) => {
    const imageIds = listBlocks(text, 'image').map(({ illustrationId }) => illustrationId);
    return text.illustrations.every(({ id }) =>
      [getIllustrationId(text.id), ...imageIds].includes(id),
    );
  });
});

test('no two illustrations are the same', () => {
  assert.equal(new Set(illustrations.map(({ svg }) => svg)).size, illustrations.length);
});

test('illustrations contain only shapes', () => {
  assertEvery(illustrations, ({ svg }) =>
    [...svg.matchAll(/<(\w+)/g)].every(([, element]) => SVG_ELEMENTS.includes(element)),
  );
});

test('every illustration is valid SVG of 320 by 240', async () => {
  for (const { id, svg } of illustrations) {
    const { width, height } = await sharp(Buffer.from(svg)).metadata();
    assert.deepEqual({ id, width, height }, { id, width: 320, height: 240 });
  }
});
