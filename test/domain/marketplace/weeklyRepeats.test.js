import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isMovedByClockChange, listWeeklyStarts } from '@rehal/domain/marketplace/weeklyRepeats';

// Cairo starts summer time on 2027-04-30, and London on 2027-03-28.

test("keeps the tutor's local time when the tutor's clocks change", () => {
  const starts = listWeeklyStarts({
    startAt: '2027-04-26T15:00Z',
    weekCount: 2,
    tutorTz: 'Africa/Cairo',
  });
  assert.deepEqual(starts, [new Date('2027-04-26T15:00Z'), new Date('2027-05-03T14:00Z')]);
});

test("marks the repeats that a change of the viewer's clocks moves", () => {
  const starts = listWeeklyStarts({
    startAt: '2027-03-15T17:00Z',
    weekCount: 4,
    tutorTz: 'Africa/Cairo',
  });
  const flags = starts.map((startAt) => isMovedByClockChange(starts[0], startAt, 'Europe/London'));
  assert.deepEqual(flags, [false, false, true, true]);
});
