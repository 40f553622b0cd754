import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getVerseKeyOfWord, parseWordKey } from '@rehal/domain/verseKeys';
import { listWordRows, quranDatabase } from '../support/quranContent.js';

const CASES = [
  ['assimilates the article to a sun letter', '1:3:1', 'ar-raḥmāni'],
  ['keeps the article before a moon letter', '1:2:1', 'al-ḥamdu'],
  ["drops the article's vowel inside a verse", '1:2:4', 'l-ʿālamīna'],
  ['doubles a consonant that has shaddah', '113:4:3', 'n-naffāthāti'],
  ['does not double a first letter that merges with the previous word', '2:5:5', 'rabbihim'],
  ['writes a hamza after a long vowel', '2:5:1', 'ulāʾika'],
  ['writes a hamza after a diphthong', '2:20:24', 'shayʾin'],
  ['lengthens the unwritten vowel in the name of Allah', '1:2:2', 'lillāhi'],
  ['reads a waw under a dagger alif as a long a', '2:3:5', 'ṣ-ṣalāta'],
  ['omits the silent alif of a plural verb', '2:6:3', 'kafarū'],
  ['opens an imperative with i', '1:6:1', 'ihdinā'],
  ['opens an imperative with u before a stem in u', '33:5:1', 'udʿūhum'],
  ['reads the opening letters by name', '2:1:1', 'alif-lām-mīm'],
];

for (const [title, wordKey, expectedText] of CASES) {
  test(`${title} (${wordKey})`, async () => {
    const words = await listWordRows(getVerseKeyOfWord(wordKey));
    assert.equal(words[parseWordKey(wordKey).position - 1].transliteration, expectedText);
  });
}

test('no word has two vowels or three consonants in a row', async () => {
  const rows = await quranDatabase.getRows('SELECT DISTINCT transliteration FROM words');
  const unpronounceableWords = rows
    .map(({ transliteration }) => transliteration.replace(/([dgkst])h/g, '$1'))
    .filter((text) => /[aiuāīūē]{2}|[^aiuāīūē -]{3}/.test(text));
  assert.deepEqual(unpronounceableWords, []);
});
