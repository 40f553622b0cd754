import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCorrection, createLiveLesson } from '../../support/calls.js';
import { createTutor, signInAdministrator } from '../../support/marketplace.js';
import { startTestServer } from '../../support/testServer.js';

// For an attended lesson: the status for its tutor, its student, anyone else, and a blocked tutor.
const ACCESS_TABLE = [
  ['post', '/lessons/:lesson/call-token', 409, 409, 404, 409],
  ['get', '/lessons/:lesson/end-options', 409, 403, 404, 409],
  ['post', '/lessons/:lesson/end', 200, 403, 404, 200],
  ['post', '/lessons/:lesson/end-request', 409, 403, 404, 409],
  ['post', '/lessons/:lesson/end-response', 403, 200, 404, 403],
  ['get', '/lessons/:lesson/corrections', 200, 200, 404, 404],
  ['get', '/lessons/:lesson/report', 200, 200, 404, 404],
  ['put', '/lessons/:lesson/report', 200, 403, 404, 404],
  ['get', '/learners/:learner/corrections', 200, 200, 404, 404],
  ['get', '/learners/:learner/summary', 200, 200, 404, 404],
  ['get', '/learners/:learner/progress', 200, 200, 404, 404],
  ['get', '/me/unfinished-reports', 200, 200, 200, 200],
  ['put', '/corrections/:correction', 200, 404, 404, 404],
  ['put', '/corrections/:correction/resolution', 200, 404, 404, 404],
  ['delete', '/corrections/:correction', 204, 204, 204, 404],
];

test('live lesson routes follow the access table', async (t) => {
  const { server, tutor, student, lesson } = await createLiveLesson(await startTestServer(t));
  await server.advanceClock(45);
  const correction = await addCorrection(tutor, lesson);
  const ids = { lesson: lesson.id, learner: lesson.learnerId, correction: correction.id };
  const body = { ...correction, grade: 'good', isAgreed: true, isResolved: false };

  function checkCaller(callerName, api, getExpectedStatus) {
    return t.test(callerName, async () => {
      for (const [method, route, ...statuses] of ACCESS_TABLE) {
        const request = api[method](route.replace(/:(\w+)/, (match, name) => ids[name]));
        const { status } = await (method === 'get' ? request : request.send(body));
        assert.equal(status, getExpectedStatus(statuses), `${method} ${route}`);
      }
    });
  }

  await checkCaller('guest', server.guest, () => 401);
  await checkCaller('another tutor', (await createTutor(server)).api, (statuses) => statuses[2]);
  await checkCaller(
    'administrator',
    (await signInAdministrator(server)).api,
    (statuses) => statuses[2],
  );
  await checkCaller('student', student.api, (statuses) => statuses[1]);
  await checkCaller('tutor', tutor.api, (statuses) => statuses[0]);

  await addCorrection(tutor, lesson, { id: correction.id });
  await student.api.post('/me/blocks').send({ userId: tutor.user.id }).expect(200);
  await checkCaller('blocked tutor', tutor.api, (statuses) => statuses[3]);
});
