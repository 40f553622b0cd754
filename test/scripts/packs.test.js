import assert from 'node:assert/strict';
import { test } from 'node:test';
import initSqlJs from 'sql.js';
import { writeLanguageTable } from '../../scripts/content/packs/languageTable.js';
import { parseTafsirBlocks } from '../../scripts/content/packs/tafsirBlocks.js';
import { readTafsirTexts, writeTafsirTable } from '../../scripts/content/packs/tafsirWorks.js';

const { Database } = await initSqlJs();
const readMissingSource = async () => null;

test('keeps the headings and paragraphs of HTML', () => {
  assert.deepEqual(
    parseTafsirBlocks('<div><h2>Title</h2></div><p>One <span>&amp; two</span></p><p>Three</p>'),
    [
      { type: 'heading', text: 'Title' },
      { type: 'paragraph', text: 'One & two' },
      { type: 'paragraph', text: 'Three' },
    ],
  );
});

test('splits plain text at its line breaks', () => {
  assert.deepEqual(
    parseTafsirBlocks('One\n\nTwo').map(({ text }) => text),
    ['One', 'Two'],
  );
});

test('groups consecutive verses that share a text, within one surah', () => {
  const database = new Database();
  writeTafsirTable(database, ['first', ...Array(8).fill('second')]);
  assert.deepEqual(database.exec('SELECT surah, first_verse, last_verse FROM tafsir')[0].values, [
    [1, 1, 1],
    [1, 2, 7],
    [2, 1, 2],
  ]);
});

test('a work whose pinned file is missing has no texts', async () => {
  assert.equal(await readTafsirTexts('en-ibn-kathir', readMissingSource), null);
});

test('a language whose word meanings are missing still gets its translation', async () => {
  const database = new Database();
  await writeLanguageTable(database, 'fr', readMissingSource);
  const query = 'SELECT count(text), count(word_meanings) FROM translations';
  assert.deepEqual(database.exec(query)[0].values, [[6236, 0]]);
});
