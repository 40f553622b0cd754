import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@rehal/domain/time';
import { connectSocket, createStartingLesson, getCallToken } from '../../support/calls.js';
import { createBooking, createStudent, getLesson } from '../../support/marketplace.js';
import { startTestServer } from '../../support/testServer.js';

function requestToken(participant, lesson) {
  return participant.api.post(`/lessons/${lesson.id}/call-token`);
}

test('issues tokens from 10 minutes before the start', async (t) => {
  const { server, student, lesson } = await createStartingLesson(await startTestServer(t));
  await server.setClock(addMinutes(lesson.startAt, -11));
  const { body } = await requestToken(student, lesson).expect(409);
  assert.equal(body.error.code, 'lesson_not_joinable');
  await server.advanceClock(1);
  await requestToken(student, lesson).expect(200);
});

test('refuses a token 15 minutes after the end', async (t) => {
  const { server, student, lesson } = await createStartingLesson(await startTestServer(t));
  await server.advanceClock(45);
  assert.equal((await requestToken(student, lesson)).body.error.code, 'lesson_ended');
});

test('refuses a token for an unpaid lesson', async (t) => {
  const { server, student, tutor, lesson } = await createStartingLesson(await startTestServer(t));
  await server.advanceClock(55);
  const startAt = addMinutes(lesson.startAt, 60);
  const { lessons } = await createBooking(server, student, tutor, { startAt });
  assert.equal((await requestToken(student, lessons[0])).body.error.code, 'lesson_not_joinable');
});

test('a token alone does not make the lesson live', async (t) => {
  const { student, lesson } = await createStartingLesson(await startTestServer(t));
  await getCallToken(student, lesson);
  assert.equal((await getLesson(student, lesson.id)).state, 'booked');
});

test('TURN credentials expire when the room closes', async (t) => {
  const turnUrls = ['turn:turn.rehal.example:3478'];
  const server = await startTestServer(t, { settings: { turnUrls } });
  const { student, lesson } = await createStartingLesson(server);
  const [{ urls, username }] = (await requestToken(student, lesson)).body.iceServers;
  assert.deepEqual(urls, turnUrls);
  assert.equal(username, `${Date.parse(lesson.joinClosesAt) / 1000}:${student.user.id}`);
});

test('the socket refuses an expired token', async (t) => {
  const { server, student, lesson } = await createStartingLesson(await startTestServer(t));
  const token = await getCallToken(student, lesson);
  await server.advanceClock(2);
  await assert.rejects(connectSocket(server, { token }), { code: 'invalid_call_token' });
});

test('the socket refuses a third person whose id replaces the subject of a token', async (t) => {
  const { server, student, lesson } = await createStartingLesson(await startTestServer(t));
  const [header, payload, signature] = (await getCallToken(student, lesson)).split('.');
  const { user } = await createStudent(server);
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), sub: user.id };
  const token = [header, Buffer.from(JSON.stringify(claims)).toString('base64url'), signature].join(
    '.',
  );
  await assert.rejects(connectSocket(server, { token }), { code: 'invalid_call_token' });
});

test('the socket refuses a session token', async (t) => {
  const { server, student } = await createStartingLesson(await startTestServer(t));
  const { token } = student;
  await assert.rejects(connectSocket(server, { token }), { code: 'invalid_call_token' });
});

test('the socket refuses a valid token after the lesson is cancelled', async (t) => {
  const { server, student, tutor, lesson } = await createStartingLesson(await startTestServer(t));
  const token = await getCallToken(student, lesson);
  await tutor.api.post(`/lessons/${lesson.id}/cancel`).expect(200);
  await assert.rejects(connectSocket(server, { token }), { code: 'lesson_ended' });
});
