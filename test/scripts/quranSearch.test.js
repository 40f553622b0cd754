import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchLocations } from '@rehal/domain/search/locationSearch';
import { createSearchIndex } from '@rehal/domain/search/searchIndex';
import {
  findMatchingWordIndexes,
  normalizeVerseText,
  parseVerseQuery,
  searchVerses,
} from '@rehal/domain/search/verseSearch';
import fc from 'fast-check';
import { readPackageJson } from '../../scripts/content/packageFiles.js';
import { openBundledDatabase } from '../support/bundledDatabases.js';
import { listWordRows, quranDatabase } from '../support/quranContent.js';

const searchDatabase = await openBundledDatabase('search.db');
const surahNames = await searchDatabase.getRows(
  'SELECT surah, name_key AS nameKey FROM surah_names',
);
const { verseKeys, editions } = createSearchIndex(
  await searchDatabase.getRows('SELECT * FROM verse_search'),
);
const modernTexts = readPackageJson('@ghoran/text/json/quran-text-tanzil-simple-clean.json');

function findVerseKeys(queryText) {
  return searchVerses(parseVerseQuery(queryText), editions).map(
    ({ verseIndex }) => verseKeys[verseIndex],
  );
}

function getModernPhrase(verseKey, startIndex, endIndex) {
  return modernTexts[verseKeys.indexOf(verseKey)].split(/\s/).slice(startIndex, endIndex).join(' ');
}

const SURAH_SPELLINGS = {
  1: ['fateha', 'alfatiha', ' AL-FATIHAH '],
  2: ['bakara', 'the cow', 'la vache', 'بقره'],
  3: ['aal e imran'],
  17: ['bani israil'],
  18: ['kahaf', 'سورة الكهف'],
  36: ['36', 'yasin', 'يس', '٣٦', 'Surah Yaseen', 'یٰسین'],
  55: ['rehman', 'arrahman'],
  91: ['asy syams', 'chams'],
  108: ['kausar', 'kautsar'],
};

for (const [surah, spellings] of Object.entries(SURAH_SPELLINGS)) {
  for (const spelling of spellings) {
    test(`"${spelling}" finds surah ${surah} first`, () => {
      assert.deepEqual(searchLocations(spelling, surahNames)[0], {
        kind: 'surah',
        number: Number(surah),
      });
    });
  }
}

test('every surah is found by both of its displayed names', async () => {
  const missedSurahs = (await quranDatabase.getRows('SELECT * FROM surahs')).filter((surah) =>
    [surah.name_arabic, surah.name_translit].some(
      (name) => !searchLocations(name, surahNames).some(({ number }) => number === surah.number),
    ),
  );
  assert.deepEqual(missedSurahs, []);
});

for (const text of [
  '2:255',
  '٢:٢٥٥',
  '2 255',
  'Baqarah 255',
  'surah 2 verse 255',
  'ayatul kursi',
  '2:255-257',
  'Al-Baqarah 255–257',
]) {
  test(`"${text}" finds verse 2:255`, () => {
    assert.deepEqual(searchLocations(text, surahNames), [{ kind: 'verse', verseKey: '2:255' }]);
  });
}

test('a number finds the surah, the juz and the page', () => {
  assert.deepEqual(
    searchLocations('30', surahNames).map(({ kind }) => kind),
    ['surah', 'juz', 'page'],
  );
});

test('a word before a number selects its kind', () => {
  assert.deepEqual(searchLocations('page 30', surahNames), [{ kind: 'page', number: 30 }]);
});

test('the last juz is found by its name', () => {
  assert.deepEqual(searchLocations("Juz 'Amma", surahNames), [{ kind: 'juz', number: 30 }]);
});

test('a verse past the end of its surah is reported', () => {
  assert.deepEqual(searchLocations('2:287', surahNames), [{ kind: 'missingVerse', surah: 2 }]);
});

test('finds a verse by its vowelled Uthmani words', async () => {
  const words = await listWordRows('113:4');
  assert.deepEqual(findVerseKeys(words.map((word) => word.text_uthmani).join(' ')), ['113:4']);
});

test('finds a verse by its modern spelling', () => {
  assert.deepEqual(findVerseKeys(getModernPhrase('113:4', 2, 3)), ['113:4']);
});

test('marks the one Uthmani word that modern spelling writes as two', () => {
  const query = parseVerseQuery(getModernPhrase('2:21', 0, 3));
  const words = editions[0].searchTexts[verseKeys.indexOf('2:21')].split(' ');
  assert.deepEqual(findMatchingWordIndexes(query, words), [0, 1]);
});

test('finds translated words in any order and case', () => {
  assert.ok(findVerseKeys('SLEEP drowsiness').includes('2:255'));
});

test('lists the exact phrase before an earlier verse that has its words apart', () => {
  const edition = { isArabicScript: false, searchTexts: ['rain and heavy cloud', 'a heavy rain'] };
  const matches = searchVerses(parseVerseQuery('heavy rain'), [edition]);
  assert.deepEqual(
    matches.map(({ verseIndex }) => verseIndex),
    [1, 0],
  );
});

test('a Latin term does not match inside a word', () => {
  const edition = { isArabicScript: false, searchTexts: ['their hearts'] };
  assert.deepEqual(searchVerses(parseVerseQuery('art'), [edition]), []);
});

test('separates an elided French article from its noun', () => {
  assert.equal(normalizeVerseText('L’été'), 'l ete');
});

test('no input makes a search throw', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
    const query = parseVerseQuery(text);
    assert.ok(Array.isArray(searchLocations(text, surahNames)));
    assert.ok(query === null || Array.isArray(searchVerses(query, editions)));
  });
  fc.assert(property, { seed: 1 });
});
