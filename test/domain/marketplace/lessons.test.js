import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canCancelLesson, canJoinLesson, isTrialUsed } from '@rehal/domain/marketplace/lessons';
import { determineOutcome } from '@rehal/domain/marketplace/outcomes';
import { calculateRefundAmount } from '@rehal/domain/marketplace/payments';
import { addMinutes, MINUTE_MS } from '@rehal/domain/time';

const LESSON = {
  state: 'booked',
  startAt: '2027-03-03T08:00:00Z',
  durationMin: 30,
  priceMinor: 800,
};

function getInstant(minutesAfterStart) {
  return addMinutes(LESSON.startAt, minutesAfterStart);
}

for (const [state, minutes, expected] of [
  ['booked', -11, false],
  ['booked', -10, true],
  ['live', 44, true],
  ['live', 45, false],
  ['pending_payment', 0, false],
  ['completed', 20, false],
]) {
  test(`canJoinLesson is ${expected} for a ${state} lesson at minute ${minutes}`, () => {
    assert.equal(canJoinLesson({ ...LESSON, state }, getInstant(minutes)), expected);
  });
}

for (const [state, role, minutes, expected] of [
  ['booked', 'student', -1, true],
  ['booked', 'student', 0, false],
  ['booked', 'tutor', 5, true],
  ['live', 'tutor', -5, false],
]) {
  test(`canCancelLesson is ${expected} for the ${role} of a ${state} lesson at minute ${minutes}`, () => {
    assert.equal(canCancelLesson({ ...LESSON, state }, role, getInstant(minutes)), expected);
  });
}

for (const [state, role, minutes, expectedMinor] of [
  ['booked', 'student', -1440, 800],
  ['booked', 'student', -1439, 0],
  ['booked', 'tutor', -1, 800],
  ['pending_payment', 'student', -1440, 0],
]) {
  test(`refunds ${expectedMinor} when the ${role} cancels a ${state} lesson at minute ${minutes}`, () => {
    assert.equal(
      calculateRefundAmount({ ...LESSON, state }, role, getInstant(minutes)),
      expectedMinor,
    );
  });
}

const HALF_MS = 15 * MINUTE_MS;
const NO_ATTENDANCE = {
  tutorFirstJoinedAt: null,
  tutorPresentMs: 0,
  studentPresentMs: 0,
  mediaConnectedMs: 0,
};
const TUTOR_PRESENT = { tutorFirstJoinedAt: getInstant(5), tutorPresentMs: HALF_MS };

for (const [expectedOutcome, description, attendance] of [
  ['attended', 'media was connected for half the duration', { mediaConnectedMs: HALF_MS }],
  ['attended', 'the student agreed to end early', { hasStudentAgreedToEnd: true }],
  ['student_absent', 'only the tutor stayed', { ...TUTOR_PRESENT, studentPresentMs: HALF_MS - 1 }],
  ['missed', 'nobody joined', {}],
  ['missed', 'the tutor joined late', { ...TUTOR_PRESENT, tutorFirstJoinedAt: getInstant(6) }],
  ['missed', 'the tutor left early', { ...TUTOR_PRESENT, tutorPresentMs: HALF_MS - 1 }],
  ['missed', 'both stayed but media failed', { ...TUTOR_PRESENT, studentPresentMs: HALF_MS }],
]) {
  test(`the outcome is ${expectedOutcome} when ${description}`, () => {
    assert.equal(determineOutcome({ ...LESSON, ...NO_ATTENDANCE, ...attendance }), expectedOutcome);
  });
}

for (const [description, changes, expected] of [
  ['attended', { state: 'completed', outcome: 'attended' }, true],
  ['cancelled late', { state: 'cancelled_student', cancelledAt: getInstant(-60) }, true],
  ['cancelled in time', { state: 'cancelled_student', cancelledAt: getInstant(-1440) }, false],
  ['cancelled by the tutor', { state: 'cancelled_tutor' }, false],
  ['missed', { state: 'completed', outcome: 'missed' }, false],
]) {
  test(`isTrialUsed is ${expected} for a trial that was ${description}`, () => {
    assert.equal(isTrialUsed({ ...LESSON, ...changes }), expected);
  });
}
