import { test } from 'node:test';
import { HOMEWORK_ROUTER_FACTORIES } from '../../../server/routes/homework/index.js';
import { testAccessTable } from '../../support/accessTable.js';
import {
  createSubmittedHomework,
  postVoiceReview,
  putRecording,
  SAMPLE_AUDIO,
} from '../../support/homework.js';
import {
  bookLesson,
  createStudent,
  createTutor,
  signInAdministrator,
} from '../../support/marketplace.js';
import { startTestServer } from '../../support/testServer.js';

// The status for anyone else, for the student and the tutor, and for those two once contact is closed.
const ACCESS_TABLE = [
  ['GET /learners/:id/homework', 'learner', 404, [200, 404], [200, 404]],
  ['GET /lessons/:id/previous-homework', 'lesson', 404, [200, 200], [200, 404]],
  ['GET /learners/:id/weak-points', 'learner', 404, [200, 200], [200, 404]],
  ['GET /me/homework-to-review', null, 200, [200, 200], [200, 200]],
  ['GET /assignments/:id', 'listening', 404, [200, 200], [200, 404]],
  ['PUT /assignments/:id/completion', 'listening', 404, [200, 403], [200, 404]],
  ['PUT /recordings/:id', 'pending', 404, [200, 403], [200, 404]],
  ['GET /recordings/:id', 'pending', 404, [200, 200], [200, 404]],
  ['GET /recordings/:id/audio.:extension', 'pending', 404, [200, 200], [200, 404]],
  ['GET /recordings/:id/reply.:extension', 'reviewed', 404, [200, 200], [404, 404]],
  ['POST /recordings/:id/review', 'pending', 404, [403, 200], [403, 404]],
  ['DELETE /recordings/:id', 'pending', 204, [204, 204], [204, 204]],
];

async function prepareTable(testContext) {
  const fixture = await createSubmittedHomework(await startTestServer(testContext), [
    {},
    { kind: 'listen' },
  ]);
  const { server, tutor, student, lesson, assignment, recording, homework } = fixture;
  await postVoiceReview(tutor, recording, { verdict: 'repeat' }).expect(200);
  const ids = {
    learner: assignment.learnerId,
    lesson: lesson.id,
    listening: homework[1].id,
    reviewed: recording.id,
    pending: (await putRecording(student, assignment).expect(200)).body.recording.id,
  };
  const body = {
    assignmentId: assignment.id,
    durationMs: 1000,
    isCompleted: true,
    verdict: 'accepted',
  };

  function checkClients(clients, selectStatuses) {
    const rows = ACCESS_TABLE.map(([route, idName, other, open, closed]) => ({
      route,
      params: { id: ids[idName], extension: 'wav' },
      body: route.startsWith('P') ? body : undefined,
      file: route === 'PUT /recordings/:id' ? SAMPLE_AUDIO : undefined,
      expected: selectStatuses({ route, other, open, closed }),
    }));
    const routers = HOMEWORK_ROUTER_FACTORIES.map((createRouter) => createRouter(server.context));
    const allClients = { ...clients, student: student.api, tutor: tutor.api };
    return testAccessTable(testContext, { routers, clients: allClients, rows });
  }

  return { ...fixture, checkClients };
}

test('homework is open to its student and its tutor only', async (t) => {
  const { server, student, checkClients } = await prepareTable(t);
  const secondTutor = await createTutor(server);
  await bookLesson(server, student, secondTutor);
  const clients = {
    guest: server.guest,
    stranger: (await createStudent(server)).api,
    administrator: (await signInAdministrator(server)).api,
    secondTutor: secondTutor.api,
  };
  await checkClients(clients, ({ route, other, open }) => {
    const secondTutorStatus = route.endsWith('weak-points') ? 200 : other;
    return [401, other, other, secondTutorStatus, ...open];
  });
});

test('a blocked tutor loses access', async (t) => {
  const { student, tutor, checkClients } = await prepareTable(t);
  await student.api.post('/me/blocks').send({ userId: tutor.user.id }).expect(200);
  await checkClients({}, ({ closed }) => closed);
});

test('a suspended tutor loses access', async (t) => {
  const { server, tutor, checkClients } = await prepareTable(t);
  await server.context.database.runTransaction((transaction) =>
    server.models.TutorProfile.update(
      { isSuspended: true },
      { where: { userId: tutor.user.id }, transaction },
    ),
  );
  await checkClients({}, ({ closed }) => closed);
});
