import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addAttendance, getEndOptions } from '@rehal/domain/liveLessons/attendance';
import { addMinutes } from '@rehal/domain/time';

const LESSON = { startAt: '2027-03-01T10:00:00Z', durationMin: 30 };
const NO_ATTENDANCE = {
  tutorFirstJoinedAt: null,
  tutorPresentMs: 0,
  studentPresentMs: 0,
  mediaConnectedMs: 0,
};
const WAITING = { isMediaConnected: false };
const CONNECTED = { isMediaConnected: true };

// An interval is its first and last minute since the start, and the statuses of those in the room.
const CASES = [
  [
    'attended',
    'the student alone denies the media',
    [[0, 30, { tutor: CONNECTED, student: WAITING }]],
  ],
  ['attended', 'a late call runs over', [[20, 35, { tutor: CONNECTED, student: CONNECTED }]]],
  ['missed', 'neither reports media', [[0, 30, { tutor: WAITING, student: WAITING }]]],
  ['missed', 'the student reports media in an empty room', [[0, 30, { student: CONNECTED }]]],
  ['missed', 'a late tutor reports media in an empty room', [[6, 30, { tutor: CONNECTED }]]],
  [
    'missed',
    'the tutor leaves before the start and returns late',
    [
      [-10, -9, { tutor: WAITING }],
      [14, 30, { tutor: WAITING }],
    ],
  ],
  [
    'missed',
    'the tutor waits after the end',
    [
      [0, 1, { tutor: WAITING }],
      [30, 45, { tutor: WAITING }],
    ],
  ],
  ['student_absent', 'the tutor waits from before the start', [[-10, 15, { tutor: WAITING }]]],
  [
    'student_absent',
    'the student waits before the start',
    [
      [-10, 5, { student: WAITING }],
      [5, 30, { tutor: WAITING }],
    ],
  ],
  [
    'student_absent',
    'the student waits after the end',
    [
      [0, 30, { tutor: WAITING }],
      [30, 45, { student: WAITING }],
    ],
  ],
];

function getInstantMs(minute) {
  return addMinutes(LESSON.startAt, minute).getTime();
}

function addInterval(attendance, [fromMinute, toMinute, statuses]) {
  const bounds = { fromMs: getInstantMs(fromMinute), toMs: getInstantMs(toMinute) };
  return addAttendance(LESSON, attendance, { ...bounds, ...statuses });
}

for (const [expectedOutcome, description, intervals] of CASES) {
  test(`the outcome is ${expectedOutcome} when ${description}`, () => {
    const lesson = { ...LESSON, ...intervals.reduce(addInterval, NO_ATTENDANCE) };
    assert.equal(getEndOptions(lesson, getInstantMs(45)).outcome, expectedOutcome);
  });
}
