import { UNIT_IDS } from '@rehal/domain/courses/catalog';
import { generateExercises, isSearch } from '@rehal/domain/courses/exercises';
import COURSES_DATABASE from '../../../assets/generated/courses.db';
import { listExerciseVerses } from '../../../src/data/courses';
import { QURAN_DATABASE } from '../../../src/data/verses';
import { createFakeServices } from '../support/fakeServices';

const SEEDS = Array.from({ length: 40 }, (_, index) => index);
const { openBundledDatabase } = createFakeServices().databases;
let verses;

beforeAll(async () => {
  verses = await listExerciseVerses(await openBundledDatabase(QURAN_DATABASE));
});

async function readDefinitions(unitId) {
  const database = await openBundledDatabase(COURSES_DATABASE);
  const [row] = await database.getRows('SELECT exercises FROM units WHERE id = ?', [unitId]);
  return JSON.parse(row.exercises);
}

function generateFromVerse(verseKey, definition) {
  const ownVerses = verses.filter((verse) => verse.verseKey === verseKey);
  return generateExercises({ definitions: [definition], verses: ownVerses, seed: 1 })[0];
}

function isAnswerable(exercise) {
  return (
    isSearch(exercise) ||
    exercise.options.filter((option) => option === exercise.answer).length === 1
  );
}

test.each(UNIT_IDS)('every exercise of %s has an answer', async (unitId) => {
  const definitions = await readDefinitions(unitId);
  const exercises = SEEDS.flatMap((seed) => generateExercises({ definitions, verses, seed }));
  expect(exercises.filter((exercise) => !isAnswerable(exercise))).toEqual([]);
});

test('the seed alone decides the exercises', async () => {
  const definitions = await readDefinitions('madd');
  const listVerseKeys = (seed) =>
    generateExercises({ definitions, verses, seed }).map(({ verse }) => verse.verseKey);
  expect(listVerseKeys(7)).toEqual(listVerseKeys(7));
  expect(listVerseKeys(7)).not.toEqual(listVerseKeys(8));
});

test('a search asks for every word that has the rule', () => {
  const exercise = generateFromVerse('112:3', { type: 'findRule', rules: ['qalqalah'] });
  expect(exercise.answerWordKeys).toEqual(['112:3:2', '112:3:4']);
});

test.each([
  [
    'a merged article with one written lam',
    '114:5',
    { type: 'findRule', rules: ['lam_shamsiyyah'] },
  ],
  ['a small alif on an alif maqsurah', '87:19', { type: 'findSign', signs: ['smallAlif'] }],
  ['a tanwin written with a small mim', '85:22', { type: 'findSign', signs: ['kasratan'] }],
])('a search rejects a verse that has %s', (spelling, verseKey, definition) => {
  expect(() => generateFromVerse(verseKey, definition)).toThrow(/no verse/);
});

test('madd muttasil is counted as 4 or 5', () => {
  const exercise = generateFromVerse('110:1', { type: 'countMadd', rules: ['madd_muttasil'] });
  expect(exercise.answer).toEqual([4, 5]);
});

test('the word whose madd is counted has no second madd', () => {
  const definitions = [{ type: 'countMadd', rules: ['madd_arid'] }];
  const maddCounts = SEEDS.map((seed) => {
    const [{ verse, span }] = generateExercises({ definitions, verses, seed });
    const isOwnMadd = ({ wordKey, ruleId }) =>
      wordKey === span.wordKey && ruleId.startsWith('madd');
    return verse.spans.filter(isOwnMadd).length;
  });
  expect(new Set(maddCounts)).toEqual(new Set([1]));
});
