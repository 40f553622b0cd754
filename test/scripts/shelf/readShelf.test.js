import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { COLLECTION_IDS } from '@rehal/domain/shelf/articles';
import { readShelf } from '../../../scripts/content/shelf/readShelf.js';
import { createTemporaryDirectory, removeDirectory } from '../../support/temporaryDirectory.js';

const SVG = '<svg viewBox="0 0 320 240"/>';
const OPENING = '# Title\n\nSummary.\n\n## Section\n\n';
const ARTICLE_PATH = 'prayer/01-sample';
const ENGLISH_PATH = `${ARTICLE_PATH}/en.md`;
const SUPPLICATIONS = {
  rain: {
    title: { en: 'Rain', ar: 'المطر' },
    arabic: 'دعاء',
    transliteration: 'Dua',
    translation: { en: 'A prayer' },
    books: ['muslim'],
  },
};

function createArticleFiles(articlePath) {
  return {
    [`${articlePath}/article.yaml`]: 'layout: page',
    [`${articlePath}/cover.svg`]: SVG,
    [`${articlePath}/en.md`]: `${OPENING}Text.`,
  };
}

/** Reads a shelf of one valid article, with `changedFiles` applied. A null value omits a file. */
async function readSampleShelf(changedFiles) {
  const directory = await createTemporaryDirectory();
  const files = {
    'books.yaml': 'muslim: { en: Sahih Muslim }',
    'supplications.yaml': JSON.stringify(SUPPLICATIONS),
    ...Object.fromEntries(COLLECTION_IDS.map((id) => [`${id}/cover.svg`, SVG])),
    ...createArticleFiles(ARTICLE_PATH),
    ...changedFiles,
  };
  for (const [filePath, text] of Object.entries(files)) {
    mkdirSync(path.join(directory, path.dirname(filePath)), { recursive: true });
    if (text !== null) writeFileSync(path.join(directory, filePath), text);
  }
  try {
    return readShelf(directory);
  } finally {
    await removeDirectory(directory);
  }
}

const EXPECTED_BLOCKS = {
  'One line,\nwrapped.': { type: 'paragraph', text: 'One line, wrapped.' },
  '::verse 11:41': { type: 'verse', range: { firstVerseKey: '11:41', lastVerseKey: '11:41' } },
  '::verse 1:1-7': { type: 'verse', range: { firstVerseKey: '1:1', lastVerseKey: '1:7' } },
  '![A mat](cover.svg)': {
    type: 'image',
    illustrationId: 'sample/cover.svg',
    description: 'A mat',
  },
  '> **Note** Text.': { type: 'note', title: 'Note', text: 'Text.' },
  '1. **Safa.** Start.': {
    type: 'list',
    isNumbered: true,
    items: [{ title: 'Safa.', text: 'Start.' }],
  },
  '- [ ] Passport <!-- passport -->': {
    type: 'checklist',
    items: [{ id: 'passport', text: 'Passport' }],
  },
  '| Prayer | Units |\n| - | - |\n| Fajr | 2 |': {
    type: 'table',
    rows: [
      ['Prayer', 'Units'],
      ['Fajr', '2'],
    ],
  },
};

for (const [markdown, expectedBlock] of Object.entries(EXPECTED_BLOCKS)) {
  test(`parses ${JSON.stringify(markdown)}`, async () => {
    const { articles } = await readSampleShelf({ [ENGLISH_PATH]: OPENING + markdown });
    assert.deepEqual(articles[0].texts[0].blocks[1], expectedBlock);
  });
}

const EXPECTED_MARKDOWN_ERRORS = {
  '::verse 1:8': /01-sample: en\.md: .*received 1:8/,
  '::verse 1:5-9': /received 1:9/,
  '::verse 1:5-2': /1:5-2 is reversed/,
  '::vers 1:1': /unknown directive ::vers/,
  '::lesson': /::lesson has no argument/,
  '::supplication snow': /no entry "snow"/,
  '![A mat](mat.svg)': /mat\.svg is missing/,
  '![](cover.svg)': /has no description/,
  'Some *emphasis*.': /unsupported inline markup/,
  '- Outer\n  - Inner': /expected a single paragraph/,
  '- [ ] Passport': /must end with <!-- id -->/,
};

for (const [markdown, expectedError] of Object.entries(EXPECTED_MARKDOWN_ERRORS)) {
  test(`rejects ${JSON.stringify(markdown)}`, async () => {
    await assert.rejects(readSampleShelf({ [ENGLISH_PATH]: OPENING + markdown }), expectedError);
  });
}

const INVALID_FILE_CASES = [
  ['an article without a summary', { [ENGLISH_PATH]: '# Title\n\n## Section' }, /must start with/],
  ['an article without English', { [ENGLISH_PATH]: null }, /en\.md is missing/],
  ['an article without a cover', { [`${ARTICLE_PATH}/cover.svg`]: null }, /cover\.svg is missing/],
  ['a shorter translation', { [`${ARTICLE_PATH}/ar.md`]: OPENING }, /ar\.md .* has only 1/],
  [
    'a translation with another block',
    { [`${ARTICLE_PATH}/ar.md`]: `${OPENING}::verse 1:1` },
    /block 1 differs/,
  ],
  ['an unknown layout', { [`${ARTICLE_PATH}/article.yaml`]: 'layout: grid' }, /received grid/],
  [
    'a misspelt setting',
    { [`${ARTICLE_PATH}/article.yaml`]: 'book: [muslim]' },
    /unknown key "book"/,
  ],
  ['an unknown book', { [`${ARTICLE_PATH}/article.yaml`]: 'books: [other]' }, /no entry "other"/],
  ['a repeated article id', createArticleFiles('hajj/01-sample'), /"sample" is used twice/],
];

for (const [description, changedFiles, expectedError] of INVALID_FILE_CASES) {
  test(`rejects ${description}`, async () => {
    await assert.rejects(readSampleShelf(changedFiles), expectedError);
  });
}

test('finds added articles and orders them by their number', async () => {
  const { articles } = await readSampleShelf({
    ...createArticleFiles('prayer/100-last'),
    ...createArticleFiles('prayer/20-middle'),
  });
  assert.deepEqual(
    articles.map(({ id }) => id),
    ['sample', 'middle', 'last'],
  );
});

test('a supplication has a translation in every language except Arabic', async () => {
  const markdown = `${OPENING}::supplication rain`;
  const { articles } = await readSampleShelf({
    [ENGLISH_PATH]: markdown,
    [`${ARTICLE_PATH}/ar.md`]: markdown,
    [`${ARTICLE_PATH}/fr.md`]: markdown,
  });
  const translations = articles[0].texts.map(({ language, blocks }) => [language, blocks[1].text]);
  assert.deepEqual(Object.fromEntries(translations), {
    en: 'A prayer',
    ar: undefined,
    fr: 'A prayer',
  });
});
