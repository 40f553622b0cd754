import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RECITATION_CATEGORIES } from '@rehal/domain/corrections';
import { UNIT_IDS } from '@rehal/domain/courses/catalog';
import {
  getAssignmentStatus,
  listMemorizationRanges,
  suggestAssignment,
} from '@rehal/domain/homework/assignments';
import { getCorrectionUnitId, rankWeakPoints } from '@rehal/domain/homework/weakPoints';
import { lessonReportSchema } from '@rehal/domain/schemas/lessonReports';
import { validateInput } from '@rehal/domain/schemas/validateInput';
import { getSurahRange, QURAN_RANGE } from '@rehal/domain/verseKeys';

const QALQALAH = { category: 'sifah', ruleId: 'qalqalah' };
const IKHFA = { category: 'ghunnah', ruleId: 'ikhfa' };
const LESSON = {
  range: getSurahRange(113),
  corrections: [QALQALAH, IKHFA, IKHFA],
  today: '2027-03-01',
  lessonDates: [],
};

function getRangeErrorCode(range) {
  const homework = [{ id: randomUUID(), ...suggestAssignment('listen', { ...LESSON, range }) }];
  const { fieldErrors } = validateInput(lessonReportSchema, { grade: 'good', homework });
  return fieldErrors?.['homework[0].range'].code;
}

test('the focus rule defaults to the most corrected one', () => {
  assert.equal(suggestAssignment('record', LESSON).focusRuleId, 'ikhfa');
});

test('the unit defaults to the one that teaches the most corrected rule', () => {
  assert.equal(suggestAssignment('unit', LESSON).unitId, 'nun-sakinah');
});

test('homework is due on the first lesson after today', () => {
  const lessonDates = ['2027-03-01', '2027-03-04', '2027-03-11'];
  assert.equal(suggestAssignment('listen', { ...LESSON, lessonDates }).dueDate, '2027-03-04');
});

test('homework is due in a week when no lesson is booked', () => {
  assert.equal(suggestAssignment('listen', LESSON).dueDate, '2027-03-08');
});

test('the latest recording determines the status', () => {
  const recordings = [{ verdict: null }, { verdict: 'repeat' }];
  assert.equal(getAssignmentStatus({ recordings }), 'submitted');
  assert.equal(getAssignmentStatus({ recordings: recordings.slice(1) }), 'repeat');
});

test('an assignment on verses requires a range', () => {
  assert.equal(getRangeErrorCode(null), 'homework_range_required');
});

test('a range can be the last juz', () => {
  assert.equal(getRangeErrorCode({ firstVerseKey: '78:1', lastVerseKey: '114:6' }), undefined);
});

test('a range cannot be the whole Quran', () => {
  assert.equal(getRangeErrorCode(QURAN_RANGE), 'homework_range_too_long');
});

test('an open correction outranks several resolved ones', () => {
  const resolved = { ...IKHFA, resolvedAt: '2027-03-01T08:00:00Z' };
  const weakPoints = rankWeakPoints([resolved, resolved, QALQALAH]);
  assert.deepEqual(
    weakPoints.map(({ ruleId }) => ruleId),
    ['qalqalah', 'ikhfa'],
  );
});

test('praise and hesitation are not weak points', () => {
  assert.deepEqual(rankWeakPoints([{ category: 'praise' }, { category: 'hesitation' }]), []);
});

test('every recitation category has a course unit', () => {
  for (const category of RECITATION_CATEGORIES) {
    assert.ok(UNIT_IDS.includes(getCorrectionUnitId({ category })), category);
  }
});

test('a range to memorize is divided at the end of a surah', () => {
  assert.deepEqual(listMemorizationRanges({ firstVerseKey: '113:1', lastVerseKey: '114:6' }), [
    getSurahRange(113),
    getSurahRange(114),
  ]);
});
