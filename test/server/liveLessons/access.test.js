import { test } from 'node:test';
import { LIVE_LESSON_ROUTER_FACTORIES } from '../../../server/routes/liveLessons/index.js';
import { testAccessTable } from '../../support/accessTable.js';
import { addCorrection, createLiveLesson } from '../../support/calls.js';
import { createTutor, signInAdministrator } from '../../support/marketplace.js';
import { startTestServer } from '../../support/testServer.js';

// For an attended lesson: a guest, another tutor, an administrator, its student, its tutor, and its
// tutor after a block.
const EXPECTED_STATUSES = {
  'POST /lessons/:id/call-token': [401, 404, 404, 409, 409, 409],
  'GET /lessons/:id/end-options': [401, 404, 404, 403, 409, 409],
  'POST /lessons/:id/end': [401, 404, 404, 403, 200, 200],
  'POST /lessons/:id/end-request': [401, 404, 404, 403, 409, 409],
  'POST /lessons/:id/end-response': [401, 404, 404, 200, 403, 403],
  'GET /lessons/:id/corrections': [401, 404, 404, 200, 200, 404],
  'GET /lessons/:id/report': [401, 404, 404, 200, 200, 404],
  'PUT /lessons/:id/report': [401, 404, 404, 403, 200, 404],
  'GET /learners/:id/corrections': [401, 404, 404, 200, 200, 404],
  'GET /learners/:id/summary': [401, 404, 404, 200, 200, 404],
  'GET /learners/:id/progress': [401, 404, 404, 200, 200, 404],
  'GET /me/unfinished-reports': [401, 200, 200, 200, 200, 200],
  'PUT /corrections/:id': [401, 404, 404, 404, 200, 404],
  'PUT /corrections/:id/resolution': [401, 404, 404, 404, 200, 404],
  'DELETE /corrections/:id': [401, 204, 204, 204, 204, 404],
};

async function createScenario(testContext, selectStatuses) {
  const { server, tutor, student, lesson } = await createLiveLesson(
    await startTestServer(testContext),
  );
  await server.advanceClock(45);
  const correction = await addCorrection(tutor, lesson);
  const idsByResource = {
    lessons: lesson.id,
    learners: lesson.learnerId,
    corrections: correction.id,
  };
  const rows = Object.entries(EXPECTED_STATUSES).map(([route, statuses]) => ({
    route,
    params: { id: idsByResource[route.split('/')[1]] },
    body: { ...correction, grade: 'good', isAgreed: true, isResolved: false },
    expected: selectStatuses(statuses),
  }));
  const routers = LIVE_LESSON_ROUTER_FACTORIES.map((createRouter) => createRouter(server.context));
  return { server, tutor, student, table: { routers, rows } };
}

test('access to live lesson routes', async (t) => {
  const { server, tutor, student, table } = await createScenario(t, (statuses) =>
    statuses.slice(0, -1),
  );
  const clients = {
    guest: server.guest,
    otherTutor: (await createTutor(server)).api,
    administrator: (await signInAdministrator(server)).api,
    student: student.api,
    tutor: tutor.api,
  };
  await testAccessTable(t, { ...table, clients });
});

test("a blocked tutor's access to live lesson routes", async (t) => {
  const { tutor, student, table } = await createScenario(t, (statuses) => statuses.slice(-1));
  await student.api.post('/me/blocks').send({ userId: tutor.user.id }).expect(200);
  await testAccessTable(t, { ...table, clients: { blockedTutor: tutor.api } });
});
