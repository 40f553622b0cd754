import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatUtcOffset, getHijriDate, listMonthWeeks } from '@rehal/domain/prayer/calendar';

// From the timetable of ummulqura.org.sa.
for (const [date, expectedDate] of Object.entries({
  '2016-01-05': { year: 1437, month: 3, day: 25 },
  '2016-07-08': { year: 1437, month: 10, day: 3 },
})) {
  test(`converts ${date} to its Umm al-Qura date`, () => {
    assert.deepEqual(getHijriDate(date), expectedDate);
  });
}

test('has a Hijri date exactly within the range of the table', () => {
  const dates = ['1924-07-31', '1924-08-01', '2077-11-16', '2077-11-17'];
  const years = dates.map((date) => getHijriDate(date)?.year);
  assert.deepEqual(years, [undefined, 1343, 1500, undefined]);
});

test('lays a month out in weeks that start on Monday', () => {
  const weeks = listMonthWeeks('2027-01-08');
  assert.deepEqual(weeks[0], [null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
  assert.equal(weeks.at(-1).at(-1), '2027-01-31');
});

test('formats the UTC offset in force at an instant', () => {
  assert.equal(formatUtcOffset(Date.parse('2027-01-08'), 'Africa/Cairo'), 'UTC+2');
  assert.equal(formatUtcOffset(Date.parse('2027-07-08'), 'Africa/Cairo'), 'UTC+3');
  assert.equal(formatUtcOffset(Date.parse('2027-07-08'), 'Asia/Kolkata'), 'UTC+5:30');
});
