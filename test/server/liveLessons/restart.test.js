import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { FULL_CONCEALMENT } from '@rehal/domain/liveLessons/concealment';
import { addMinutes } from '@rehal/domain/time';
import { startDevServer } from '../../../dev/api/startDevServer.js';
import { createFakeClock } from '../../fakes/fakeClock.js';
import { createApiClient } from '../../support/apiClient.js';
import { createLiveLesson, joinRoom } from '../../support/calls.js';
import { createTemporaryDirectory, removeDirectory } from '../../support/temporaryDirectory.js';
import { TEST_START_INSTANT } from '../../support/testServer.js';

const POINTER = { verseKey: '2:255', wordKey: '2:255:3' };
const clock = createFakeClock(TEST_START_INSTANT);
const options = { dataDirectory: await createTemporaryDirectory(), clock, shouldSeed: false };
let server;
let call;

before(async () => {
  server = await startDevServer(options);
  call = await createLiveLesson(server);
  await call.tutorSocket.emitWithAck('pointer', POINTER);
  await call.tutorSocket.emitWithAck('concealment', FULL_CONCEALMENT);
  clock.setNow(addMinutes(call.lesson.startAt, 10));
  await server.stopServer();

  server = await startDevServer(options);
  for (const user of [call.tutor, call.student]) user.api = createApiClient(server.url, user.token);
});

after(async () => {
  await server.stopServer();
  await removeDirectory(options.dataDirectory);
});

test('the pointer and the concealment survive a restart', async () => {
  const { view } = await joinRoom(server, call.student, call.lesson);
  assert.deepEqual([view.pointer, view.concealment], [POINTER, FULL_CONCEALMENT]);
});

test('attendance before and after a restart is summed', async () => {
  await joinRoom(server, call.tutor, call.lesson);
  await joinRoom(server, call.student, call.lesson);
  clock.setNow(addMinutes(call.lesson.startAt, 15));
  const { body } = await call.tutor.api.get(`/lessons/${call.lesson.id}/end-options`);
  assert.equal(body.outcome, 'attended');
});
