import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getIsoDate } from '@rehal/domain/hifz/days';
import { STREAM_NAMES } from '@rehal/domain/hifz/streams';
import { listVerseKeys } from '@rehal/domain/verseKeys';
import { createHifzLearner, parseRange } from '../../support/hifzLearner.js';

function countPendingVerses(learner, streamName) {
  return learner.listPendingRanges(streamName).map(parseRange).flatMap(listVerseKeys).length;
}

/** Surah 78 is known, was revised yesterday, and is not due. */
function createRevisedLearner() {
  const learner = createHifzLearner();
  learner.markKnown({ surahs: [78] });
  learner.gradeRange('78:1-78:40');
  learner.source.today += 1;
  return learner;
}

function correctVerse({ source }, verseKey) {
  source.correctedAtByVerseKey[verseKey] = `${getIsoDate(source.today)}T10:00:00Z`;
}

test('the new stream is done once the daily target is met', () => {
  const learner = createHifzLearner();
  learner.gradeRange('114:1-114:3');
  assert.deepEqual(learner.getProgress().streams.new, {
    pendingRanges: [],
    doneRanges: [parseRange('114:1-114:3')],
  });
});

test("verses already known do not count towards today's target", () => {
  const learner = createHifzLearner();
  learner.markKnown({ surahs: [114] });
  assert.deepEqual(learner.listPendingRanges('new'), ['113:1-113:3']);
});

test('a surah that is being learned comes first', () => {
  const learner = createHifzLearner();
  learner.setStatus('97:1', 'learning');
  assert.deepEqual(learner.listPendingRanges('new'), ['97:1-97:3']);
});

test('a long portion is split into even runs', () => {
  const learner = createHifzLearner({ scope: 'surahs', surahs: [2], dailyTarget: 21 });
  assert.deepEqual(learner.listPendingRanges('new'), ['2:1-2:11', '2:12-2:21']);
});

for (const [elapsedDays, streamName] of [
  [1, 'recent'],
  [7, 'recent'],
  [8, 'older'],
]) {
  test(`learned verses are in the ${streamName} stream on day ${elapsedDays}`, () => {
    const learner = createHifzLearner();
    learner.gradeRange('114:1-114:3');
    learner.source.today += elapsedDays;
    assert.deepEqual(learner.listPendingRanges(streamName), ['114:1-114:3']);
  });
}

test('due verses that are close together form one run', () => {
  const learner = createRevisedLearner();
  for (const verseKey of ['78:6', '78:7', '78:10', '78:30'])
    learner.setStatus(verseKey, 'revision');
  assert.deepEqual(learner.listPendingRanges('older'), ['78:6-78:10', '78:30-78:30']);
});

test('a short surah with one due verse is revised whole', () => {
  const learner = createHifzLearner();
  learner.markKnown({ surahs: [78, 95] });
  learner.gradeRange('78:1-78:20');
  learner.setStatus('95:4', 'revision');
  assert.deepEqual(learner.listPendingRanges('older'), ['95:1-95:8']);
});

test("a failed revision stays in today's work", () => {
  const learner = createRevisedLearner();
  learner.gradeRange('78:1-78:5', 'again');
  assert.deepEqual(learner.listPendingRanges('older'), ['78:1-78:5']);
});

test('a long absence does not make the whole backlog due at once', () => {
  const learner = createHifzLearner();
  learner.markKnown({ juzNumbers: [30] });
  learner.source.today += 100;
  assert.deepEqual(learner.listPendingRanges('older'), ['78:1-78:20', '78:21-78:40']);
  learner.gradeRange('78:1-78:40');
  assert.deepEqual(learner.listPendingRanges('older'), []);
});

test('a juz already known is revised once within 30 days', () => {
  const learner = createHifzLearner();
  learner.markKnown({ juzNumbers: [30] });
  let revisedCount = 0;
  for (let day = 0; day < 30; day += 1) {
    revisedCount += countPendingVerses(learner, 'older');
    for (const rangeText of learner.listPendingRanges('older')) learner.gradeRange(rangeText);
    learner.source.today += 1;
  }
  assert.equal(revisedCount, 564);
});

test('daily practice finishes the plan on the predicted day', () => {
  const learner = createHifzLearner({ dailyTarget: 17 });
  const expectedDay = learner.getProgress().finishDay;
  learner.source.today -= 1;
  while (learner.getProgress().finishDay !== null) {
    learner.source.today += 1;
    for (const rangeText of STREAM_NAMES.flatMap(learner.listPendingRanges))
      learner.gradeRange(rangeText);
  }
  assert.equal(learner.source.today, expectedDay);
});

test("a correction brings a verse's revision forward to today", () => {
  const learner = createRevisedLearner();
  correctVerse(learner, '78:12');
  assert.deepEqual(learner.listPendingRanges('older'), ['78:12-78:12']);
});

test('a later revision clears a correction', () => {
  const learner = createRevisedLearner();
  correctVerse(learner, '78:12');
  learner.source.today += 1;
  learner.gradeRange('78:12');
  assert.equal(learner.getState('78:12').status, 'memorized');
});

test('a correction does not make a new verse known', () => {
  const learner = createHifzLearner();
  correctVerse(learner, '114:1');
  assert.equal(learner.getState('114:1').status, 'new');
});

test('a known surah outside the plan is still revised', () => {
  const learner = createHifzLearner({ juzNumbers: [29] });
  learner.markKnown({ surahs: [114] });
  assert.deepEqual(learner.listPendingRanges('older'), ['114:1-114:6']);
});

test('recent verses stay in revision when the plan moves on', () => {
  const learner = createHifzLearner();
  learner.gradeRange('78:1-78:3');
  learner.source.today += 1;
  learner.plan.juzNumbers = [29];
  assert.deepEqual(learner.listPendingRanges('recent'), ['78:1-78:3']);
});

test('a surah outside the plan offers no new verses', () => {
  const learner = createHifzLearner();
  learner.setStatus('67:1', 'learning');
  assert.deepEqual(learner.listPendingRanges('new'), ['114:1-114:3']);
});
