import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNIT_IDS } from '@rehal/domain/courses/catalog';
import { EXERCISE_COUNT } from '@rehal/domain/courses/progress';
import {
  hasSign,
  listLetterSigns,
  NO_SIGN,
  spellSyllable,
} from '@rehal/domain/courses/readingSigns';
import { LETTER_IDS } from '@rehal/domain/tajweed/alphabet';
import { TAJWEED_RULES } from '@rehal/domain/tajweed/rules';
import { readCourseFile, selectLanguage } from '../../scripts/content/courses/courseFiles.js';
import { createExampleResolver } from '../../scripts/content/courses/examples.js';
import { readBundledDatabase } from '../support/bundledDatabases.js';
import { getVerseOfWord, getWordText, listWordSpans } from '../support/tajweedText.js';

const UNITS = UNIT_IDS.map((id) => ({ id, ...readCourseFile(`units/${id}`) }));
const EXAMPLES = UNITS.flatMap(({ id, pages }) =>
  pages.flatMap(({ examples = [] }) => examples.map((example) => ({ ...example, unitId: id }))),
);
const CHECKS_BY_FIELD = {
  rule: ({ word, rule }) => listWordSpans(word).some(({ ruleId }) => ruleId === rule),
  sign: ({ word, sign }) => hasSign(getWordText(word), sign),
  mark: ({ word, mark }) => getWordText(word).includes(mark),
};

for (const [field, isIllustrated] of Object.entries(CHECKS_BY_FIELD)) {
  test(`every example of a ${field} has that ${field}`, () => {
    const examples = EXAMPLES.filter((example) => field in example);
    assert.notEqual(examples.length, 0);
    assert.deepEqual(
      examples.filter((example) => !isIllustrated(example)),
      [],
    );
  });
}

test('every rule has an example in the unit that it links to', () => {
  const untaughtRules = Object.entries(TAJWEED_RULES).filter(
    ([ruleId, { unitId }]) =>
      !EXAMPLES.some((example) => example.rule === ruleId && example.unitId === unitId),
  );
  assert.deepEqual(untaughtRules, []);
});

test('every unit has the number of exercises that a score counts', () => {
  assert.deepEqual(
    UNITS.filter(({ exercises }) => exercises.length !== EXERCISE_COUNT),
    [],
  );
});

test('pages and exercises name only existing letters', () => {
  const letterIds = UNITS.flatMap(({ pages, exercises }) => [...pages, ...exercises]).flatMap(
    ({ letters }) => (Array.isArray(letters) ? letters : []),
  );
  assert.deepEqual([...new Set(letterIds)].sort(), LETTER_IDS.toSorted());
});

test('every sign that a page drills has its own syllable', () => {
  const signIds = UNITS.flatMap(({ pages }) => pages.flatMap(({ sign }) => sign ?? []));
  const syllables = signIds.map((signId) => spellSyllable('ba', signId).text);
  assert.equal(new Set(syllables).size, signIds.length);
});

test('every letter has a hint', () => {
  assert.deepEqual(Object.keys(readCourseFile('letterHints')), LETTER_IDS);
});

test('every letter has a sample word that contains it', async () => {
  const database = await readBundledDatabase('courses.db');
  const query = "SELECT letter_id, word ->> 'wordKey' FROM sample_words WHERE sign_id = ?";
  const sampledIds = database
    .exec(query, [NO_SIGN])[0]
    .values.filter(([letterId, wordKey]) =>
      listLetterSigns(getWordText(wordKey)).some(({ id }) => id === letterId),
    )
    .map(([letterId]) => letterId);
  assert.deepEqual(sampledIds.sort(), LETTER_IDS.toSorted());
});

test('the build rejects an example that lacks its rule', () => {
  const resolveExample = createExampleResolver([getVerseOfWord('112:1:1')]);
  assert.throws(
    () => resolveExample({ word: '112:1:1', rule: 'ikhfa' }),
    /112:1:1 does not have the rule ikhfa/,
  );
});

test('the build rejects a text that lacks a language', () => {
  assert.throws(() => selectLanguage({ title: { en: 'Madd' } }, 'ar'), /"Madd" has no "ar" text/);
});
