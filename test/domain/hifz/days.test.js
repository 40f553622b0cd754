import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDayNumber, getIsoDate, summarizePracticeDays } from '@rehal/domain/hifz/days';

const DATES = new Set(['2027-01-01', '2027-01-03', '2027-01-04']);

test("a day follows the account's time zone", () => {
  const getDate = (tz) => getIsoDate(getDayNumber('2027-01-01T20:00:00Z', tz));
  assert.deepEqual(['America/New_York', 'Asia/Jakarta'].map(getDate), ['2027-01-01', '2027-01-02']);
});

for (const [date, expectedCount] of [
  ['2027-01-04', 2],
  ['2027-01-05', 2],
  ['2027-01-06', 0],
]) {
  test(`a streak last extended on 2027-01-04 has ${expectedCount} days on ${date}`, () => {
    const { streakDayCount } = summarizePracticeDays(DATES, getDayNumber(date, 'UTC'));
    assert.equal(streakDayCount, expectedCount);
  });
}
