import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { FULL_CONCEALMENT } from '@rehal/domain/liveLessons/concealment';
import {
  createLiveLesson,
  createStartingLesson,
  createStatus,
  joinRoom,
  waitForEvent,
} from '../../support/calls.js';
import { getLesson } from '../../support/marketplace.js';
import { startTestServer } from '../../support/testServer.js';

const POINTER = { verseKey: '113:2', wordKey: '113:2:4' };
const VIEW = {
  pointer: POINTER,
  concealment: FULL_CONCEALMENT,
  board: { content: { kind: 'letters', pointedItem: 'letter:qaf' } },
};
const TEACHING_EVENTS = { ...VIEW, clip: { target: POINTER } };
const INVALID_POINTERS = [
  { verseKey: '113:6' },
  { verseKey: '113:1', wordKey: '113:2:1' },
  { verseKey: { toString: 1 } },
  '113:1',
  [],
  null,
];

test('the first join makes the lesson live', async (t) => {
  const { server, student, lesson } = await createStartingLesson(await startTestServer(t));
  await joinRoom(server, student, lesson);
  assert.equal((await getLesson(student, lesson.id)).state, 'live');
});

test('two simultaneous joins share one room', async (t) => {
  const { server, tutor, student, lesson } = await createStartingLesson(await startTestServer(t));
  const joins = await Promise.all([tutor, student].map((user) => joinRoom(server, user, lesson)));
  assert.equal(joins.filter(({ peer }) => peer !== null).length, 1);
});

test("delivers the tutor's pointer to the student", async (t) => {
  const { tutorSocket, studentSocket } = await createLiveLesson(await startTestServer(t));
  tutorSocket.emit('pointer', POINTER);
  assert.deepEqual(await waitForEvent(studentSocket, 'view'), { pointer: POINTER });
});

test('relays a signal without unknown fields', async (t) => {
  const { tutorSocket, studentSocket } = await createLiveLesson(await startTestServer(t));
  const description = { type: 'answer', sdp: 'v=0\r\n' };
  const signal = { senderId: randomUUID(), targetId: randomUUID(), offerIndex: 1, description };
  studentSocket.emit('signal', { ...signal, extra: true });
  assert.deepEqual(await waitForEvent(tutorSocket, 'signal'), signal);
});

test('delivers a status to the other person', async (t) => {
  const { tutorSocket, studentSocket } = await createLiveLesson(await startTestServer(t));
  const status = createStatus({ isMicrophoneOn: false });
  studentSocket.emit('status', status);
  assert.deepEqual(await waitForEvent(tutorSocket, 'peerStatus'), status);
});

test("refuses the student's teaching events", async (t) => {
  const { studentSocket } = await createLiveLesson(await startTestServer(t));
  for (const [eventName, payload] of Object.entries(TEACHING_EVENTS)) {
    const { error } = await studentSocket.emitWithAck(eventName, payload);
    assert.equal(error.code, 'tutor_only', eventName);
  }
});

test('refuses an invalid pointer', async (t) => {
  const { tutorSocket } = await createLiveLesson(await startTestServer(t));
  for (const pointer of INVALID_POINTERS) {
    const { error } = await tutorSocket.emitWithAck('pointer', pointer);
    assert.equal(error.code, 'invalid_input', JSON.stringify(pointer));
  }
});

test('refuses an event that only the server sends', async (t) => {
  const { studentSocket } = await createLiveLesson(await startTestServer(t));
  for (const eventName of ['ended', 'error']) {
    assert.equal((await studentSocket.emitWithAck(eventName, {})).error.code, 'not_found');
  }
});

test('refuses events above the rate limit', async (t) => {
  const { tutorSocket } = await createLiveLesson(await startTestServer(t));
  const replies = await Promise.all(
    Array.from({ length: 400 }, () => tutorSocket.emitWithAck('pointer', POINTER)),
  );
  assert.deepEqual(replies[149], {});
  assert.ok(replies.some(({ error }) => error?.code === 'rate_limited'));
});

test('a person who rejoins receives the pointer, the concealment and the board', async (t) => {
  const { server, student, lesson, tutorSocket } = await createLiveLesson(await startTestServer(t));
  for (const entry of Object.entries(VIEW)) await tutorSocket.emitWithAck(...entry);
  const { view } = await joinRoom(server, student, lesson);
  assert.deepEqual(view, VIEW);
});

test('a second phone replaces the first', async (t) => {
  const { server, student, lesson, studentSocket } = await createLiveLesson(
    await startTestServer(t),
  );
  const events = ['replaced', 'disconnect'].map((name) => waitForEvent(studentSocket, name));
  const { socket } = await joinRoom(server, student, lesson);
  await Promise.all(events);
  assert.deepEqual(await socket.emitWithAck('status', createStatus()), {});
});

test('a replaced phone cannot take the call back by reconnecting', async (t) => {
  const { server, student, lesson } = await createLiveLesson(await startTestServer(t));
  const reconnection = joinRoom(server, student, lesson, { isReconnection: true });
  await assert.rejects(reconnection, { code: 'call_replaced' });
});

test('reports a voluntary departure to the other person', async (t) => {
  const { tutorSocket, studentSocket } = await createLiveLesson(await startTestServer(t));
  studentSocket.disconnect();
  assert.deepEqual(await waitForEvent(tutorSocket, 'peerDisconnected'), { hasLeft: true });
});

test('reports a dropped connection to the other person', async (t) => {
  const { tutorSocket, studentSocket } = await createLiveLesson(await startTestServer(t));
  studentSocket.io.engine.close();
  assert.deepEqual(await waitForEvent(tutorSocket, 'peerDisconnected'), { hasLeft: false });
});
