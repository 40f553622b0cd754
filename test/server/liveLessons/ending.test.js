import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createLiveLesson,
  createStartingLesson,
  createStatus,
  joinRoom,
  waitForEvent,
} from '../../support/calls.js';
import { findPayment, getLesson } from '../../support/marketplace.js';
import { startTestServer } from '../../support/testServer.js';

async function postAction(participant, lesson, action, body) {
  return (await participant.api.post(`/lessons/${lesson.id}/${action}`).send(body)).body;
}

test('the lesson is attended after media was connected for half its duration', async (t) => {
  const { server, tutor, lesson } = await createLiveLesson(await startTestServer(t));
  await server.advanceClock(15);
  assert.equal((await postAction(tutor, lesson, 'end')).lesson.outcome, 'attended');
});

test("ending before half the duration needs the student's agreement", async (t) => {
  const { server, tutor, lesson } = await createLiveLesson(await startTestServer(t));
  await server.advanceClock(14);
  assert.equal((await postAction(tutor, lesson, 'end')).error.code, 'agreement_required');
});

test("the student's agreement completes the lesson as attended", async (t) => {
  const { tutor, student, lesson, tutorSocket } = await createLiveLesson(await startTestServer(t));
  const ended = waitForEvent(tutorSocket, 'ended');
  await postAction(tutor, lesson, 'end-request');
  await postAction(student, lesson, 'end-response', { isAgreed: true });
  await ended;
  assert.equal((await getLesson(tutor, lesson.id)).outcome, 'attended');
});

test('a declined request leaves the lesson live', async (t) => {
  const { tutor, student, lesson } = await createLiveLesson(await startTestServer(t));
  await postAction(tutor, lesson, 'end-request');
  await postAction(student, lesson, 'end-response', { isAgreed: false });
  assert.equal((await postAction(tutor, lesson, 'end')).error.code, 'agreement_required');
});

test('the student cannot end a lesson without a request', async (t) => {
  const { student, lesson } = await createLiveLesson(await startTestServer(t));
  const { error } = await postAction(student, lesson, 'end-response', { isAgreed: true });
  assert.equal(error.code, 'end_not_requested');
});

test('an end request needs the student in the room', async (t) => {
  const { server, tutor, lesson } = await createStartingLesson(await startTestServer(t));
  await joinRoom(server, tutor, lesson);
  assert.equal((await postAction(tutor, lesson, 'end-request')).error.code, 'student_not_present');
});

test('ending twice records one earning', async (t) => {
  const { server, tutor, lesson } = await createLiveLesson(await startTestServer(t));
  await server.advanceClock(15);
  await Promise.all([postAction(tutor, lesson, 'end'), postAction(tutor, lesson, 'end')]);
  const { body } = await tutor.api.get('/me/earnings');
  assert.equal(body.totals[0].earnedMinor, lesson.priceMinor);
});

test('leaving does not complete the lesson', async (t) => {
  const call = await createLiveLesson(await startTestServer(t));
  await call.server.advanceClock(20);
  call.tutorSocket.disconnect();
  await waitForEvent(call.studentSocket, 'peerDisconnected');
  await call.server.runDueJobs();
  assert.equal((await getLesson(call.student, call.lesson.id)).state, 'live');
});

test('the student is absent after the tutor waits for half the duration', async (t) => {
  const { server, tutor, lesson } = await createStartingLesson(await startTestServer(t));
  await joinRoom(server, tutor, lesson);
  await server.advanceClock(15);
  assert.equal((await postAction(tutor, lesson, 'end')).lesson.outcome, 'student_absent');
});

test("the tutor's wait before the start does not count against the student", async (t) => {
  const { server, tutor, lesson } = await createStartingLesson(await startTestServer(t));
  await server.advanceClock(-10);
  await joinRoom(server, tutor, lesson);
  await server.advanceClock(16);
  const { body } = await tutor.api.get(`/lessons/${lesson.id}/end-options`);
  assert.deepEqual([body.outcome, body.canEnd], ['missed', false]);
});

test('a lesson whose media never connected is refunded', async (t) => {
  const { server, tutor, student, lesson } = await createStartingLesson(await startTestServer(t));
  const status = createStatus({ isMediaConnected: false });
  await joinRoom(server, tutor, lesson, { status });
  await joinRoom(server, student, lesson, { status });
  await server.advanceClock(20);
  await postAction(tutor, lesson, 'end');
  assert.equal(findPayment(server, lesson.bookingId).refundedMinor, lesson.priceMinor);
});

test('the room closes 15 minutes after the end, with its attendance', async (t) => {
  const { server, student, lesson, studentSocket } = await createLiveLesson(
    await startTestServer(t),
  );
  await Promise.all([waitForEvent(studentSocket, 'ended'), server.advanceClock(45)]);
  assert.equal((await getLesson(student, lesson.id)).outcome, 'attended');
});

test("a tutor's suspension closes the room and refuses a new token", async (t) => {
  const { server, tutor, lesson, tutorSocket } = await createLiveLesson(await startTestServer(t));
  await server.models.TutorProfile.update(
    { isSuspended: true },
    { where: { userId: tutor.user.id } },
  );
  await Promise.all([waitForEvent(tutorSocket, 'disconnect'), server.runDueJobs()]);
  await tutor.api.post(`/lessons/${lesson.id}/call-token`).expect(404);
});
