import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findNearestSlot,
  findSlotAtSameTime,
  groupSlotsByDay,
  groupSlotsByTimeOfDay,
  listSpacedSlots,
  planWeeklyLessons,
  suggestRepeatSlot,
} from '@rehal/domain/marketplace/slotCalendar';

const createSlot = (dateTime) => `2027-${dateTime}:00.000Z`;
const createSlots = (...dateTimes) => dateTimes.map(createSlot);
const countSlots = (days) => days.map(({ slots }) => slots.length);

test("groups slots by the viewer's date, in whole weeks", () => {
  const slots = createSlots('01-11T18:45', '01-11T19:00');
  const days = groupSlotsByDay(slots, createSlot('01-11T08:00'), 'Asia/Karachi');
  assert.deepEqual(countSlots(days), [1, 1, 0, 0, 0, 0, 0]);
});

test('starts the day after a skipped midnight at midnight', () => {
  // Cairo's clocks go from 00:00 to 01:00 on 30 April, so this slot is at 00:30 on 1 May.
  const days = groupSlotsByDay(
    createSlots('04-30T21:30'),
    createSlot('04-29T08:00'),
    'Africa/Cairo',
  );
  assert.deepEqual(countSlots(days), [0, 0, 1, 0, 0, 0, 0]);
});

test('groups slots by local time of day', () => {
  const slots = createSlots('07-01T10:45', '07-01T11:00', '07-01T16:00');
  const groups = groupSlotsByTimeOfDay(slots, 'Europe/London');
  assert.deepEqual(
    groups.map(({ timeOfDay }) => timeOfDay),
    ['morning', 'afternoon', 'evening'],
  );
});

test('spaces slots by 30 minutes', () => {
  const slots = createSlots('01-11T09:00', '01-11T09:15', '01-11T09:30');
  assert.deepEqual(listSpacedSlots(slots), createSlots('01-11T09:00', '01-11T09:30'));
});

test('keeps the first slot after a gap', () => {
  const slots = createSlots('01-11T09:30', '01-11T14:45');
  assert.deepEqual(listSpacedSlots(slots), slots);
});

test('finds the nearest slot to a start that is not listed', () => {
  const slots = createSlots('01-11T09:00', '01-11T17:00', '01-12T09:00');
  assert.equal(findNearestSlot(slots, createSlot('01-11T17:30')), slots[1]);
});

test('suggests the same local time of a later week across a clock change', () => {
  const slots = createSlots('03-25T17:00', '03-31T16:00', '03-31T17:00');
  assert.equal(suggestRepeatSlot(slots, createSlot('03-24T17:00'), 'Europe/London'), slots[1]);
});

test('suggests the first slot when the same time is not free', () => {
  const slots = createSlots('01-12T09:00', '01-18T17:30');
  assert.equal(suggestRepeatSlot(slots, createSlot('01-11T17:00'), 'Europe/London'), slots[0]);
});

test('marks the weeks that are unavailable or moved by a clock change', () => {
  const weeks = planWeeklyLessons({
    startAt: createSlot('03-17T17:00'),
    weekCount: 3,
    tutorTz: 'Africa/Cairo',
    viewerTz: 'Europe/London',
    slots: createSlots('03-17T17:00', '03-31T17:00'),
  });
  assert.deepEqual(weeks, [
    { startAt: createSlot('03-17T17:00'), isAvailable: true, isMoved: false },
    { startAt: createSlot('03-24T17:00'), isAvailable: false, isMoved: false },
    { startAt: createSlot('03-31T17:00'), isAvailable: true, isMoved: true },
  ]);
});

test('keeps the local time of a slot on a day when the clocks change', () => {
  const slots = ['2027-03-28T09:00:00Z', '2027-03-28T16:00:00Z', '2027-03-28T17:00:00Z'];
  const [day] = groupSlotsByDay(slots, '2027-03-28T00:00:00Z', 'Europe/London');
  assert.equal(findSlotAtSameTime(day, '2027-03-26T17:00:00Z', 'Europe/London'), slots[1]);
});
