import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAYMENT_TIMEOUT_MINUTES, UPCOMING_STATES } from '@rehal/domain/marketplace/lessons';
import { addMinutes } from '@rehal/domain/time';
import fc from 'fast-check';
import { injectPaymentFaults, PAYMENT_FAULTS } from '../../fakes/paymentFaults.js';
import {
  createStudent,
  createTutor,
  payBooking,
  requestBooking,
} from '../../support/marketplace.js';
import { startTestServer, TEST_START_INSTANT } from '../../support/testServer.js';

const BUFFER_MINUTES = 10;
const MAX_RETRY_DELAY_MINUTES = 60;
const OUTAGE_REQUEST_COUNT = 4;

// Starts are close together, so that requests conflict, and near the free-cancellation deadline.
function getStartAt({ slotIndex }) {
  return addMinutes(TEST_START_INSTANT, 25 * 60 + slotIndex * 15);
}

/** Picks one of the newest bookings, with its student, tutor and one of its lessons. */
function pickTarget({ holds }, { targetIndex }) {
  const hold = holds.at(-1 - (targetIndex % holds.length));
  return { ...hold, lesson: hold.booking.lessons[targetIndex % hold.booking.lessons.length] };
}

const COMMANDS = {
  async book({ server, students, tutors, holds }, command) {
    const student = students[command.studentIndex];
    const tutor = tutors[command.tutorIndex];
    const { durationMin, weekCount } = command;
    const reply = await requestBooking(server, student, tutor, {
      startAt: getStartAt(command),
      durationMin,
      weekCount,
    });
    if (reply.ok) holds.push({ student, tutor, booking: reply.body.booking });
    return reply;
  },
  pay: ({ server }, command, { student, booking }) => payBooking(server, student, booking),
  // The processor sends no reply until the hold has expired.
  async payDuringOutage({ server, faults }, command, { student, booking }) {
    faults.unshift(...Array(OUTAGE_REQUEST_COUNT).fill(PAYMENT_FAULTS.lostReply));
    const reply = await payBooking(server, student, booking);
    await server.advanceClock(PAYMENT_TIMEOUT_MINUTES);
    return reply;
  },
  decline: ({ server }, command, { student, booking }) =>
    payBooking(server, student, booking, 'decline'),
  expire: ({ server }, { elapsedMinutes }) => server.advanceClock(elapsedMinutes),
  reschedule: (fixture, command, { student, lesson }) =>
    student.api.post(`/lessons/${lesson.id}/reschedule`).send({ startAt: getStartAt(command) }),
  cancel: (fixture, { role }, target) =>
    target[role].api.post(`/lessons/${target.lesson.id}/cancel`),
};

const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMANDS), 'book', 'pay', 'pay'),
  faultName: fc.constantFrom(...Object.keys(PAYMENT_FAULTS), 'none', 'none'),
  // Sending a command twice at once makes the processor reply twice to one operation.
  sendCount: fc.constantFrom(1, 2),
  studentIndex: fc.nat(2),
  tutorIndex: fc.nat(1),
  targetIndex: fc.nat(2),
  slotIndex: fc.nat(12),
  durationMin: fc.constantFrom(30, 45, 60),
  weekCount: fc.constantFrom(1, 2),
  role: fc.constantFrom('student', 'tutor'),
  elapsedMinutes: fc.constantFrom(1, 16, 70),
});
// The commands of one step run concurrently.
const stepsArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 3 }), {
  minLength: 15,
  maxLength: 25,
});

async function runCommand(fixture, command) {
  const hasTarget = fixture.holds.length > 0;
  const sendCommand = COMMANDS[hasTarget ? command.name : 'book'];
  const target = hasTarget && pickTarget(fixture, command);
  fixture.faults.push(PAYMENT_FAULTS[command.faultName]);
  const replies = await Promise.all(
    Array.from({ length: command.sendCount }, () => sendCommand(fixture, command, target)),
  );
  for (const reply of replies) assert.notEqual(reply?.status, 500);
}

async function assertNoOverlap({ models }) {
  const lessons = await models.Lesson.findAll({
    where: { state: UPCOMING_STATES },
    order: ['startAt'],
  });
  const freeAtByPerson = new Map();
  for (const { tutorId, learnerId, startAt, durationMin } of lessons) {
    for (const personId of [tutorId, learnerId]) {
      assert.ok(startAt >= (freeAtByPerson.get(personId) ?? 0), `lessons overlap at ${startAt}`);
      freeAtByPerson.set(personId, addMinutes(startAt, durationMin + BUFFER_MINUTES));
    }
  }
}

function sumAmounts(rows, attribute) {
  return rows.reduce((sum, row) => sum + row[attribute], 0);
}

function isPriceOwed({ state, startAt, cancelledAt }) {
  return (
    state === 'booked' ||
    (state === 'cancelled_student' && cancelledAt > addMinutes(startAt, -24 * 60))
  );
}

async function assertMoneyBalances({ models, context }) {
  for (const { bookingId, capturedMinor, refundedMinor } of context.paymentService.listPayments()) {
    const lessons = await models.Lesson.findAll({ where: { bookingId } });
    const entries = await models.LedgerEntry.findAll({
      where: { lessonId: lessons.map(({ id }) => id) },
    });
    const sumLedger = (kind) =>
      sumAmounts(
        entries.filter((entry) => entry.kind === kind),
        'amountMinor',
      );
    assert.deepEqual([sumLedger('charge'), sumLedger('refund')], [capturedMinor, refundedMinor]);
    assert.equal(
      capturedMinor - refundedMinor,
      sumAmounts(lessons.filter(isPriceOwed), 'priceMinor'),
    );
  }
  // The processor rejects a refund above the charge, which would leave its operation pending.
  assert.equal(await models.PaymentOperation.count({ where: { status: 'pending' } }), 0);
}

test('no sequence of commands and processor faults overlaps lessons or loses money', async (t) => {
  const reachedStates = new Set();

  async function checkSteps(steps) {
    const server = await startTestServer(t);
    const availability = { bufferMinutes: BUFFER_MINUTES };
    const fixture = {
      server,
      tutors: await Promise.all([1, 2].map(() => createTutor(server, { availability }))),
      students: await Promise.all([1, 2, 3].map(() => createStudent(server))),
      faults: injectPaymentFaults(server),
      holds: [],
    };
    for (const commands of steps) {
      await Promise.all(commands.map((command) => runCommand(fixture, command)));
      fixture.faults.length = 0;
      await assertNoOverlap(server);
    }
    await server.advanceClock(MAX_RETRY_DELAY_MINUTES);
    await assertMoneyBalances(server);
    for (const { state, refundedMinor } of await server.models.Lesson.findAll()) {
      reachedStates.add(refundedMinor > 0 ? `${state}, refunded` : state);
    }
  }

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), {
    seed: 114,
    numRuns: 12,
    endOnFailure: true,
  });
  // Guards against a generator that no longer reaches the cases that matter.
  for (const state of [
    'booked',
    'cancelled_student, refunded',
    'cancelled_tutor, refunded',
    'expired, refunded',
  ]) {
    assert.ok(reachedStates.has(state), `no sequence reached the state "${state}"`);
  }
});
