import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDivisionStarts } from '../../scripts/content/quran/pageTables.js';
import { verifyText } from '../../scripts/content/quran/verifyText.js';
import { readBundledDatabase } from '../support/bundledDatabases.js';

// Verse, page and juz in the 604-page Madani print.
const PRINTED_LOCATIONS = [
  [1, 1, 1, 1],
  [2, 142, 22, 2],
  [2, 255, 42, 3],
  [36, 1, 440, 22],
  [67, 1, 562, 29],
  [114, 6, 604, 30],
];

for (const [surah, verse, pageNumber, juz] of PRINTED_LOCATIONS) {
  test(`${surah}:${verse} is on page ${pageNumber} in juz ${juz}`, async () => {
    const database = await readBundledDatabase('quran.db');
    const query = 'SELECT page_number, juz FROM verses WHERE surah = ? AND number = ?';
    assert.deepEqual(database.exec(query, [surah, verse])[0].values, [[pageNumber, juz]]);
  });
}

test("the names of surahs 14 and 82 have the print's spelling of the alif", async () => {
  const database = await readBundledDatabase('quran.db');
  const { values } = database.exec('SELECT name_arabic FROM surahs WHERE number IN (14, 82)')[0];
  assert.deepEqual(values.flat(), ['إبراهيم', 'الانفطار']);
});

test('verification names a verse that differs from its source', async () => {
  const database = await readBundledDatabase('quran.db');
  database.run("UPDATE words SET text_uthmani = '' WHERE (surah, verse, position) = (112, 1, 2)");
  assert.throws(() => verifyText(database), /112:1 differs from its source/);
});

test('verification rejects a missing word', async () => {
  const database = await readBundledDatabase('quran.db');
  database.run('DELETE FROM words WHERE surah = 1 AND verse = 1 AND position = 4');
  assert.throws(() => verifyText(database), /words has 77428 of 77429 rows/);
});

// The first verse of each juz in the Madani print.
const JUZ_STARTS = `1:1 2:142 2:253 3:93 4:24 4:148 5:82 6:111 7:88 8:41 9:93 11:6 12:53 15:1 17:1
  18:75 21:1 23:1 25:21 27:56 29:46 33:31 36:28 39:32 41:47 46:1 51:31 58:1 67:1 78:1`;

test('every juz starts at its published verse', async () => {
  const { juz } = listDivisionStarts(await readBundledDatabase('quran.db'));
  assert.deepEqual(juz, JUZ_STARTS.split(/\s+/));
});
