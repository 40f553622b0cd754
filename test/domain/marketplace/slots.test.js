import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasLearnerConflict, isWithinSchedule } from '@rehal/domain/marketplace/schedule';
import { groupSlotRuns, listSlots, SLOT_STEP_MS } from '@rehal/domain/marketplace/slots';

const MONDAY = 1;
const MONDAY_MORNING = { weekday: MONDAY, startMin: 9 * 60, endMin: 11 * 60 };
const SCHEDULE = { tz: 'UTC', rules: [MONDAY_MORNING], bufferMinutes: 0, minNoticeMinutes: 0 };

/** Returns ISO strings. `now` defaults to the start of a Monday. */
function listInstants({
  now = '2027-03-01T00:00Z',
  durationMin = 30,
  busyLessons = [],
  dayCount = 3,
  ...schedule
}) {
  const slots = listSlots({
    schedule: { ...SCHEDULE, ...schedule },
    busyLessons,
    durationMin,
    now,
    dayCount,
  });
  return slots.map((slotMs) => new Date(slotMs).toISOString());
}

function listTimes(options) {
  return listInstants(options).map((instant) => instant.slice(11, 16));
}

test('keeps 17:00 in Cairo across the start of summer time', () => {
  const rules = [4, 5].map((weekday) => ({ weekday, startMin: 17 * 60, endMin: 17 * 60 + 30 }));
  assert.deepEqual(listInstants({ tz: 'Africa/Cairo', rules, now: '2027-04-29T00:00Z' }), [
    '2027-04-29T15:00:00.000Z',
    '2027-04-30T14:00:00.000Z',
  ]);
});

for (const [description, now, expectedTimes] of [
  ['skips the hour that does not exist', '2027-03-27T00:00Z', ['00:00', '01:00']],
  [
    'offers both occurrences of a repeated hour',
    '2027-10-30T00:00Z',
    ['23:00', '00:00', '01:00', '02:00'],
  ],
]) {
  test(`${description} when London changes its clocks`, () => {
    const rules = [{ weekday: 0, startMin: 0, endMin: 3 * 60 }];
    const times = listTimes({ tz: 'Europe/London', rules, now, durationMin: 60 });
    assert.deepEqual(
      times.filter((time) => time.endsWith(':00')),
      expectedTimes,
    );
  });
}

for (const [description, rules] of [
  ['an overnight rule', [{ weekday: MONDAY, startMin: 1350, endMin: 120 }]],
  [
    'two rules that meet at midnight',
    [
      { weekday: MONDAY, startMin: 1350, endMin: 1440 },
      { weekday: MONDAY + 1, startMin: 0, endMin: 120 },
    ],
  ],
]) {
  test(`offers 60 minutes at 23:30 for 22:30–02:00 as ${description}`, () => {
    assert.ok(listTimes({ rules, durationMin: 60 }).includes('23:30'));
  });
}

test('offers no 45-minute start after 17:15 when the hours end at 18:00', () => {
  const rules = [{ weekday: MONDAY, startMin: 16 * 60, endMin: 18 * 60 }];
  assert.equal(listTimes({ rules, durationMin: 45 }).at(-1), '17:15');
});

test('counts starts from the start of a range that began on the previous day', () => {
  const rules = [{ weekday: 0, startMin: 23 * 60 + 50, endMin: 60 }];
  assert.deepEqual(listTimes({ rules }), ['00:05', '00:20']);
});

test('lists a start once when rules overlap', () => {
  const rules = [MONDAY_MORNING, { ...MONDAY_MORNING, startMin: 10 * 60 }];
  assert.deepEqual(listTimes({ rules }), listTimes({}));
});

test('offers the starts that touch a lesson without overlapping it', () => {
  const busyLessons = [{ startAt: '2027-03-01T09:30Z', durationMin: 60 }];
  assert.deepEqual(listTimes({ busyLessons }), ['09:00', '10:30']);
});

test('keeps the buffer free on both sides of a lesson', () => {
  const busyLessons = [{ startAt: '2027-03-01T09:45Z', durationMin: 30 }];
  assert.deepEqual(listTimes({ busyLessons, bufferMinutes: 10 }), ['09:00', '10:30']);
});

test('offers no start within the minimum notice', () => {
  assert.equal(listTimes({ now: '2027-03-01T08:01Z', minNoticeMinutes: 120 })[0], '10:15');
});

test('removes the blocked local date from an overnight rule', () => {
  const rules = [{ weekday: MONDAY, startMin: 23 * 60, endMin: 120 }];
  const schedule = { tz: 'Asia/Karachi', rules, blockedDates: ['2027-03-02'] };
  assert.deepEqual(listTimes({ ...schedule, durationMin: 60 }), ['18:00']);
});

test('offers no start at or after the end of dayCount', () => {
  const instants = listInstants({ now: '2027-03-01T09:30Z', dayCount: 14 });
  assert.equal(instants.at(-1), '2027-03-15T09:15:00.000Z');
});

test('groups consecutive slots into runs', () => {
  assert.deepEqual(groupSlotRuns([0, SLOT_STEP_MS, 3 * SLOT_STEP_MS]), [
    { firstStartMs: 0, lastStartMs: SLOT_STEP_MS },
    { firstStartMs: 3 * SLOT_STEP_MS, lastStartMs: 3 * SLOT_STEP_MS },
  ]);
});

test('a lesson is within a schedule only when all of it is', () => {
  const startAt = '2027-03-01T10:30Z';
  assert.equal(isWithinSchedule(SCHEDULE, { startAt, durationMin: 30 }), true);
  assert.equal(isWithinSchedule(SCHEDULE, { startAt, durationMin: 45 }), false);
});

for (const [description, draft, expected] of [
  ['an overlapping lesson', { learnerId: 'maryam', startAt: '2027-03-01T09:45Z' }, true],
  ['a lesson that the learner teaches', { learnerId: 'amina', startAt: '2027-03-01T10:00Z' }, true],
  ['an adjacent lesson', { learnerId: 'maryam', startAt: '2027-03-01T10:30Z' }, false],
  ["another learner's lesson", { learnerId: 'yusuf', startAt: '2027-03-01T10:00Z' }, false],
]) {
  test(`hasLearnerConflict is ${expected} for ${description}`, () => {
    const lessons = [
      { learnerId: 'maryam', tutorId: 'amina', startAt: '2027-03-01T10:00Z', durationMin: 30 },
    ];
    assert.equal(hasLearnerConflict({ ...draft, durationMin: 30 }, lessons), expected);
  });
}
