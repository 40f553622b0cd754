import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addRule,
  copyDayRules,
  countWeeklyMinutes,
  groupConsecutiveDates,
  setRangeEnd,
  setRangeStart,
  suggestRule,
} from '@rehal/domain/marketplace/scheduleEditing';
import { MINUTES_PER_HOUR } from '@rehal/domain/time';
import fc from 'fast-check';

const [SUNDAY, MONDAY, TUESDAY, SATURDAY] = [0, 1, 2, 6];

function createRule(startHour, endHour, weekday = MONDAY) {
  return { weekday, startMin: startHour * MINUTES_PER_HOUR, endMin: endHour * MINUTES_PER_HOUR };
}

test('keeps separate ranges of one day in order', () => {
  assert.deepEqual(addRule([createRule(16, 20)], createRule(9, 12)), [
    createRule(9, 12),
    createRule(16, 20),
  ]);
});

test('merges the ranges that a new range overlaps or touches', () => {
  assert.deepEqual(addRule([createRule(9, 12), createRule(14, 18)], createRule(11, 14)), [
    createRule(9, 18),
  ]);
});

test('merges an evening range with an overnight range', () => {
  assert.deepEqual(addRule([createRule(18, 23)], createRule(22, 2)), [createRule(18, 2)]);
});

test('keeps two ranges that together cover 24 hours from noon', () => {
  assert.deepEqual(addRule([createRule(12, 22)], createRule(22, 12)), [
    createRule(12, 22),
    createRule(22, 12),
  ]);
});

test('covers the same time after merging as before', () => {
  const ruleArbitrary = fc
    .tuple(fc.nat(23), fc.integer({ min: 1, max: 24 }), fc.nat(MONDAY))
    .filter(([startHour, endHour]) => startHour !== endHour)
    .map((values) => createRule(...values));
  const property = fc.property(fc.array(ruleArbitrary), (rules) => {
    assert.equal(countWeeklyMinutes(rules.reduce(addRule, [])), countWeeklyMinutes(rules));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('replaces only the target days when copying a day', () => {
  const keptRules = [createRule(9, 12), createRule(7, 8, SUNDAY)];
  const rules = copyDayRules([...keptRules, createRule(18, 20, TUESDAY)], MONDAY, [TUESDAY]);
  assert.deepEqual(rules, [...keptRules, createRule(9, 12, TUESDAY)]);
});

test('counts the overlap of Saturday night and Sunday morning once', () => {
  const rules = [createRule(22, 2, SATURDAY), createRule(1, 3, SUNDAY)];
  assert.equal(countWeeklyMinutes(rules), 5 * MINUTES_PER_HOUR);
});

test('stores an end at midnight as the end of the same day', () => {
  assert.deepEqual(setRangeEnd(createRule(20, 22), 0), createRule(20, 24));
});

test('keeps the end when the start moves to before it', () => {
  assert.deepEqual(setRangeStart(createRule(9, 12), 10 * MINUTES_PER_HOUR), createRule(10, 12));
});

test('keeps the duration when the start moves past the end', () => {
  assert.deepEqual(setRangeStart(createRule(9, 12), 22 * MINUTES_PER_HOUR), createRule(22, 1));
});

test("suggests a range after the day's last one", () => {
  assert.deepEqual(suggestRule([createRule(9, 12)], MONDAY), createRule(13, 16));
});

test('suggests the morning when the day ends with an overnight range', () => {
  assert.deepEqual(suggestRule([createRule(22, 2)], MONDAY), createRule(9, 12));
});

test('groups consecutive dates across the end of a month', () => {
  assert.deepEqual(groupConsecutiveDates(['2027-02-03', '2027-02-01', '2027-01-31']), [
    ['2027-01-31', '2027-02-01'],
    ['2027-02-03'],
  ]);
});
