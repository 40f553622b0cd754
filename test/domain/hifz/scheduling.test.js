import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeVerseState, isSurahComplete } from '@rehal/domain/hifz/records';
import {
  applyGrade,
  applyStatus,
  GRADES,
  limitGrade,
  VERSE_STATUSES,
} from '@rehal/domain/hifz/scheduling';
import { HIFZ_VERSES_COLLECTION } from '@rehal/domain/sync/collections/hifz';
import fc from 'fast-check';
import { createHifzLearner, FIRST_DAY } from '../../support/hifzLearner.js';

const NEW_STATE = { status: 'new' };
const { valueSchema } = HIFZ_VERSES_COLLECTION;

// The rounded initial stabilities of FSRS-6: 1.2931, 2.3065 and 8.2956.
for (const [grade, intervalDays] of Object.entries({ hard: 1, good: 2, easy: 8 })) {
  test(`a new verse graded ${grade} has a ${intervalDays}-day interval`, () => {
    assert.equal(applyGrade(NEW_STATE, grade, FIRST_DAY).dueDay, FIRST_DAY + intervalDays);
  });
}

test('a failed new verse is still being learned', () => {
  assert.deepEqual(applyGrade(NEW_STATE, 'again', FIRST_DAY), { status: 'learning' });
});

test('intervals grow to 60 days and no further', () => {
  let state = applyGrade(NEW_STATE, 'good', FIRST_DAY);
  for (let index = 0; index < 8; index += 1) state = applyGrade(state, 'good', state.dueDay);
  assert.equal(state.dueDay - state.reviewedDay, 60);
});

test('repeating a verse on the same day does not postpone its revision', () => {
  const state = applyGrade(NEW_STATE, 'good', FIRST_DAY);
  assert.equal(applyGrade(state, 'easy', FIRST_DAY).dueDay, state.dueDay);
});

test('a hint limits a passing grade to hard', () => {
  assert.deepEqual(
    GRADES.map((grade) => limitGrade(grade, true)),
    ['again', 'hard', 'hard', 'hard'],
  );
});

test('a verse needs revision from the day after it is due', () => {
  const learner = createHifzLearner();
  learner.gradeRange('114:1');
  learner.source.today = learner.getState('114:1').dueDay;
  assert.equal(learner.getState('114:1').status, 'memorized');
  learner.source.today += 1;
  assert.equal(learner.getState('114:1').status, 'revision');
});

test('marking a surah as known keeps the history of its learned verses', () => {
  const learner = createHifzLearner();
  learner.gradeRange('114:1', 'hard');
  const expectedState = learner.getState('114:1');
  learner.markKnown({ surahs: [114] });
  assert.deepEqual(learner.getState('114:1'), expectedState);
});

test('the last verse completes a surah whose first verses are overdue', () => {
  const learner = createHifzLearner();
  learner.gradeRange('114:1-114:5');
  learner.source.today += 30;
  assert.equal(isSurahComplete(learner.source, 114), false);
  learner.gradeRange('114:6');
  assert.equal(isSurahComplete(learner.source, 114), true);
});

test('any sequence of grades and statuses gives a value that syncs', () => {
  const step = fc.tuple(
    fc.constantFrom(...GRADES, ...VERSE_STATUSES),
    fc.integer({ min: -2, max: 400 }),
  );
  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    let state = NEW_STATE;
    let today = FIRST_DAY;
    for (const [value, elapsedDays] of steps) {
      today += elapsedDays;
      state = (GRADES.includes(value) ? applyGrade : applyStatus)(state, value, today);
      assert.ok(state.status === 'new' || valueSchema.isValidSync(encodeVerseState(state)));
    }
  });
  fc.assert(property, { seed: 1 });
});

for (const value of [
  [],
  [9],
  [2],
  [2, 0, 1, 2, 0, 5],
  [2, 0, 1, 1e12, 3, 5],
  ['1'],
  { length: 1 },
]) {
  test(`rejects the verse value ${JSON.stringify(value)}`, () => {
    assert.equal(valueSchema.isValidSync(value), false);
  });
}
