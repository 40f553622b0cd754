import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, MINUTE_MS } from '@rehal/domain/time';
import { previewFutureCancellations } from '../../../server/services/marketplace/cancellations.js';
import {
  completeLesson,
  markLessonLive,
} from '../../../server/services/marketplace/lessonCompletion.js';
import {
  assertApiError,
  attendLesson,
  bookLesson,
  createBooking,
  createStudent,
  findPayment,
  getLesson,
  getStartAfterHours,
  listTutorSlots,
  openThread,
  sendMessage,
} from '../../support/marketplace.js';
import { startMarketplace, startWithLesson } from '../../support/marketplaceServer.js';

const NEW_START_AT = '2027-03-25T10:00:00.000Z';

function rescheduleLesson(student, lesson, startAt = NEW_START_AT) {
  return student.api.post(`/lessons/${lesson.id}/reschedule`).send({ startAt });
}

function rateLesson(student, lesson, body) {
  return student.api.post(`/lessons/${lesson.id}/rating`).send(body);
}

for (const [role, hoursBefore, expectedRefundMinor] of [
  ['student', 30, 800],
  ['student', 23, 0],
  ['tutor', 1, 800],
]) {
  test(`refunds ${expectedRefundMinor} when the ${role} cancels ${hoursBefore} hours before`, async (t) => {
    const { server, lesson, ...people } = await startWithLesson(t);
    await server.setClock(addMinutes(lesson.startAt, -hoursBefore * 60));
    const { body } = await people[role].api.post(`/lessons/${lesson.id}/cancel`);
    assert.equal(body.lesson.state, `cancelled_${role}`);
    assert.equal(findPayment(server, lesson.bookingId).refundedMinor, expectedRefundMinor);
  });
}

test('one week of a repeat is cancelled and refunded by itself', async (t) => {
  const { server, student, lesson } = await startWithLesson(t, { bookingFields: { weekCount: 3 } });
  await student.api.post(`/lessons/${lesson.id}/cancel`);
  assert.equal((await student.api.get('/lessons?period=upcoming')).body.lessons.length, 2);
  assert.equal(findPayment(server, lesson.bookingId).refundedMinor, 800);
});

test("previews the refund of each of a user's future lessons", async (t) => {
  const { server, student, lesson } = await startWithLesson(t, { bookingFields: { weekCount: 2 } });
  await server.setClock(addMinutes(lesson.startAt, -60));
  const previews = await previewFutureCancellations(server.context, { userId: student.user.id });
  assert.deepEqual(
    previews.map(({ refundMinor }) => refundMinor),
    [0, 800],
  );
});

test('rescheduling frees the old slot and takes no second payment', async (t) => {
  const { server, tutor, student, lesson } = await startWithLesson(t);
  assert.equal((await rescheduleLesson(student, lesson)).body.lesson.startAt, NEW_START_AT);
  assert.ok((await listTutorSlots(server, tutor)).includes(lesson.startAt));
  assert.deepEqual(
    server.context.paymentService.listPayments().map(({ capturedMinor }) => capturedMinor),
    [800],
  );
});

test('a lesson can move to a start that overlaps its current time', async (t) => {
  const { student, lesson } = await startWithLesson(t);
  await rescheduleLesson(student, lesson, addMinutes(lesson.startAt, 15)).expect(200);
});

test("a lesson cannot move onto another student's hold", async (t) => {
  const { server, tutor, student, lesson } = await startWithLesson(t);
  const startAt = getStartAfterHours(server, 60);
  await createBooking(server, await createStudent(server), tutor, { startAt });
  await assertApiError(rescheduleLesson(student, lesson, startAt), 409, 'slot_unavailable');
});

test('a lesson cannot move within 24 hours of its start', async (t) => {
  const { server, student, lesson } = await startWithLesson(t);
  await server.setClock(addMinutes(lesson.freeCancellationUntil, 1));
  await assertApiError(rescheduleLesson(student, lesson), 409, 'lesson_not_reschedulable');
});

test('a lesson that nobody joined is missed and refunded 15 minutes after its end', async (t) => {
  const { server, student, lesson } = await startWithLesson(t);
  await server.setClock(addMinutes(lesson.endAt, 14));
  assert.equal((await getLesson(student, lesson.id)).state, 'booked');
  await server.advanceClock(1);
  assert.equal((await getLesson(student, lesson.id)).outcome, 'missed');
  assert.equal(findPayment(server, lesson.bookingId).refundedMinor, 800);
});

test('the tutor earns once from a live lesson whose student was absent', async (t) => {
  const { server, tutor, lesson } = await startWithLesson(t);
  const { context } = server;
  const attendance = { tutorFirstJoinedAt: lesson.startAt, tutorPresentMs: 20 * MINUTE_MS };
  await context.database.runTransaction(async (transaction) => {
    await markLessonLive(context, lesson.id, transaction);
    await completeLesson(context, { lessonId: lesson.id, attendance }, transaction);
    await completeLesson(context, { lessonId: lesson.id, attendance }, transaction);
  });
  assert.equal((await tutor.api.get('/me/earnings')).body.totals[0].earnedMinor, 800);
});

test("each rating recomputes the tutor's average and count", async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  for (const rating of [5, 2]) {
    const lesson = await bookLesson(server, student, tutor);
    await attendLesson(server, lesson);
    await rateLesson(student, lesson, { rating }).expect(200);
  }
  const { ratingAvg, ratingCount, lessonCount } = (
    await server.guest.get(`/tutors/${tutor.user.id}`)
  ).body.tutor;
  assert.deepEqual([ratingAvg, ratingCount, lessonCount], [3.5, 2, 2]);
});

test('a lesson can be rated once, after it is attended', async (t) => {
  const { server, student, lesson } = await startWithLesson(t);
  await assertApiError(rateLesson(student, lesson, { rating: 5 }), 409, 'lesson_not_attended');
  await attendLesson(server, lesson);
  await rateLesson(student, lesson, { rating: 5 }).expect(200);
  await assertApiError(rateLesson(student, lesson, { rating: 1 }), 409, 'already_rated');
});

test("a review shows the account holder's first name and not the child's", async (t) => {
  const { server, student, lesson } = await startWithLesson(t, {
    bookingFields: { learnerLabel: 'Maryam' },
  });
  await attendLesson(server, lesson);
  await rateLesson(student, lesson, { rating: 5, comment: 'Very patient.' });
  const { body } = await server.guest.get(`/tutors/${lesson.tutorId}/reviews`);
  assert.deepEqual(body.reviews, [
    {
      id: lesson.id,
      authorName: 'Layla',
      rating: 5,
      comment: 'Very patient.',
      createdAt: lesson.endAt,
    },
  ]);
});

test('only the tutor reads the private note', async (t) => {
  const { server, tutor, student, lesson } = await startWithLesson(t);
  await server.context.database.runTransaction((transaction) =>
    server.models.Lesson.update({ privateNote: 'Shy' }, { where: { id: lesson.id }, transaction }),
  );
  assert.equal((await getLesson(tutor, lesson.id)).privateNote, 'Shy');
  assert.doesNotMatch((await student.api.get('/lessons')).text, /Shy/);
});

test("the tutor's replies contain no email address", async (t) => {
  const { tutor, student } = await startWithLesson(t);
  await sendMessage(student, await openThread(student, tutor), 'Hello');
  for (const path of ['/lessons', '/me/dashboard', '/me/students', '/threads']) {
    assert.doesNotMatch((await tutor.api.get(path).expect(200, /Layla/)).text, /@/);
  }
});

test('the calendar event of a moved lesson supersedes the earlier one', async (t) => {
  const { student, lesson } = await startWithLesson(t);
  await rescheduleLesson(student, lesson);
  const { text } = await student.api
    .get(`/lessons/${lesson.id}/calendar.ics`)
    .expect('Content-Type', /text\/calendar/);
  const lines = text.split('\r\n').filter((line) => /^(UID|SEQUENCE|DTSTART|DTEND)/.test(line));
  assert.deepEqual(lines, [
    `UID:${lesson.id}`,
    'SEQUENCE:1',
    'DTSTART:20270325T100000Z',
    'DTEND:20270325T103000Z',
  ]);
});

test('the calendar of a weekly booking has an event for each week', async (t) => {
  const { student, lesson } = await startWithLesson(t, { bookingFields: { weekCount: 2 } });
  const { text } = await student.api.get(`/bookings/${lesson.bookingId}/calendar.ics`);
  assert.deepEqual(text.match(/DTSTART:\w+/g), [
    'DTSTART:20270303T080000Z',
    'DTSTART:20270310T080000Z',
  ]);
});

test('returns 404 for an id that is not a UUID', async (t) => {
  const { student } = await startMarketplace(t);
  await student.api.get("/lessons/%00'").expect(404);
});
