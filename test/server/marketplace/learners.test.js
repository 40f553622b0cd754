import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findVisibleLearner } from '../../../server/services/marketplace/learnerAccess.js';
import {
  assertApiError,
  attendLesson,
  blockUser,
  createStudent,
  getLesson,
  suspendTutor,
} from '../../support/marketplace.js';
import { startWithLesson } from '../../support/marketplaceServer.js';
import { startTestServer } from '../../support/testServer.js';

const MARYAM_LESSON = { bookingFields: { learnerLabel: 'Maryam' } };

async function addLearner(student, label) {
  return (await student.api.post('/me/learners').send({ label }).expect(201)).body.learner;
}

test('a new account has its holder as its only learner', async (t) => {
  const { user, api } = await createStudent(await startTestServer(t));
  assert.deepEqual((await api.get('/me/learners')).body.learners, [
    { id: user.id, label: null, isChild: false, isAccountHolder: true },
  ]);
});

test('a label matches a learner whatever its case and spacing', async (t) => {
  const student = await createStudent(await startTestServer(t));
  const learner = await addLearner(student, 'Abdul Rahman');
  assert.deepEqual(await addLearner(student, '  abdulRAHMAN '), learner);
});

test("refuses to rename a learner to a sibling's label", async (t) => {
  const student = await createStudent(await startTestServer(t));
  await addLearner(student, 'Maryam');
  const { id } = await addLearner(student, 'Yusuf');
  await assertApiError(
    student.api.patch(`/me/learners/${id}`).send({ label: 'maryam' }),
    409,
    'learner_label_taken',
  );
});

test("a lesson shows its learner's new label", async (t) => {
  const { tutor, student, lesson } = await startWithLesson(t, MARYAM_LESSON);
  await student.api.patch(`/me/learners/${lesson.learnerId}`).send({ label: 'Mariam' });
  assert.equal((await getLesson(tutor, lesson.id)).learnerLabel, 'Mariam');
});

test('a learner can be removed only without upcoming lessons', async (t) => {
  const { server, student, lesson } = await startWithLesson(t, MARYAM_LESSON);
  const path = `/me/learners/${lesson.learnerId}`;
  await assertApiError(student.api.delete(path), 409, 'learner_has_lessons');
  await attendLesson(server, lesson);
  await student.api.delete(path).expect(204);
  assert.equal((await student.api.get('/me/learners')).body.learners.length, 1);
});

const EVENTS = {
  attendance: ({ server, lesson }) => attendLesson(server, lesson),
  cancellation: ({ student, lesson }) =>
    student.api.post(`/lessons/${lesson.id}/cancel`).expect(200),
  absence: ({ server, lesson }) => server.setClock(lesson.joinClosesAt),
  block: ({ student, tutor }) => blockUser(student, tutor),
  suspension: ({ server, tutor }) => suspendTutor(server, tutor),
  removal: ({ student, lesson }) =>
    student.api.delete(`/me/learners/${lesson.learnerId}`).expect(204),
};

for (const [eventNames, isVisible] of [
  [[], true],
  [['attendance'], true],
  [['cancellation'], false],
  [['absence'], false],
  [['attendance', 'block'], false],
  [['attendance', 'suspension'], false],
  [['attendance', 'removal'], false],
]) {
  const history = ['booking', ...eventNames].join(', ');
  test(`a learner is ${isVisible ? 'visible to' : 'hidden from'} the tutor after ${history}`, async (t) => {
    const fixture = await startWithLesson(t, MARYAM_LESSON);
    for (const name of eventNames) await EVENTS[name](fixture);
    const { server, tutor, lesson } = fixture;
    const [{ status }] = await Promise.allSettled([
      findVisibleLearner(server.context, lesson.tutorId, lesson.learnerId),
    ]);
    assert.equal(status, isVisible ? 'fulfilled' : 'rejected');
    await tutor.api.get(`/me/students/${lesson.learnerId}`).expect(isVisible ? 200 : 404);
  });
}
