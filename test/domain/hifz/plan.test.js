import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DEFAULT_PLAN, JUZ_NUMBERS, listSelectedSegments } from '@rehal/domain/hifz/plan';
import {
  createProgressCalculator,
  estimatePlan,
  groupSegmentsByJuz,
} from '@rehal/domain/hifz/progress';
import { hifzPlanSchema } from '@rehal/domain/schemas/hifz';
import { validateInput } from '@rehal/domain/schemas/validateInput';
import { createHifzLearner, FIRST_DAY } from '../../support/hifzLearner.js';

test('each juz starts where the Quran database starts it', () => {
  const firstVerseKeys = JUZ_NUMBERS.map((juz) => {
    const [{ surah, firstVerse }] = listSelectedSegments({ juzNumbers: [juz], surahs: [] });
    return `${surah}:${firstVerse}`;
  });
  assert.deepEqual(firstVerseKeys, JSON.parse(readFileSync('assets/generated/divisions.json')).juz);
});

for (const [planFields, verseCount] of [
  [{ scope: 'quran' }, 6236],
  [{ juzNumbers: [1] }, 148],
  [{ juzNumbers: [30] }, 564],
  [{ scope: 'surahs', surahs: [36, 67] }, 113],
]) {
  test(`the plan ${JSON.stringify(planFields)} has ${verseCount} verses`, () => {
    assert.equal(createHifzLearner(planFields).getProgress().verseCount, verseCount);
  });
}

for (const [fields, fieldName] of [
  [{ dailyTarget: 0 }, 'dailyTarget'],
  [{ dailyTarget: 51 }, 'dailyTarget'],
  [{ juzNumbers: [] }, 'juzNumbers'],
  [{ scope: 'surahs' }, 'surahs'],
]) {
  test(`rejects the plan ${JSON.stringify(fields)}`, () => {
    const plan = { ...DEFAULT_PLAN, startDate: '2027-01-01', ...fields };
    assert.deepEqual(Object.keys(validateInput(hifzPlanSchema, plan).fieldErrors), [fieldName]);
  });
}

test('a backward plan learns each surah from its first verse', () => {
  const learner = createHifzLearner({ scope: 'quran', dailyTarget: 8 });
  assert.deepEqual(learner.listPendingRanges('new'), ['114:1-114:6', '113:1-113:2']);
});

test('a forward plan starts with surah 1', () => {
  const learner = createHifzLearner({ scope: 'quran', direction: 'forward', dailyTarget: 8 });
  assert.deepEqual(learner.listPendingRanges('new'), ['1:1-1:7', '2:1-2:1']);
});

test("meeting today's target keeps the finish day", () => {
  const learner = createHifzLearner();
  assert.equal(learner.getProgress().finishDay, FIRST_DAY + 187);
  learner.gradeRange('114:1-114:3');
  assert.equal(learner.getProgress().finishDay, FIRST_DAY + 187);
});

test('missed days move the finish day and add no new verses', () => {
  const learner = createHifzLearner();
  learner.source.today += 10;
  assert.equal(learner.getProgress().finishDay, FIRST_DAY + 197);
  assert.deepEqual(learner.listPendingRanges('new'), ['114:1-114:3']);
});

test('a completed plan has no finish day', () => {
  const learner = createHifzLearner();
  learner.markKnown({ juzNumbers: [30] });
  assert.equal(learner.getProgress().finishDay, null);
});

test('an estimate excludes learned verses and those about to be marked as known', () => {
  const learner = createHifzLearner({ scope: 'quran' });
  learner.markKnown({ surahs: [114, 113] });
  const values = { ...DEFAULT_PLAN, known: { juzNumbers: [1], surahs: [113, 112] } };
  const { remainingCount } = estimatePlan(learner.getProgress().segments, values, FIRST_DAY);
  assert.equal(remainingCount, 564 - 6 - 5 - 4);
});

test('a surah that spans several juz counts towards each', () => {
  const { segments } = createHifzLearner({ scope: 'surahs', surahs: [2] }).getProgress();
  const verseCounts = groupSegmentsByJuz(segments, 'forward').map(({ verseCount }) => verseCount);
  assert.deepEqual(verseCounts, [141, 111, 34]);
});

test('marking a verse recalculates only its surah', () => {
  const { plan, source, gradeRange } = createHifzLearner({ scope: 'quran' });
  const calculateProgress = createProgressCalculator(plan, source);
  const previousSegments = calculateProgress(source.partitions).segments;
  gradeRange('67:1');
  const { segments } = calculateProgress(source.partitions);
  const changedSegments = segments.filter((segment) => !previousSegments.includes(segment));
  assert.deepEqual(
    changedSegments.map(({ surah }) => surah),
    [67],
  );
});
