import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTES_PER_DAY } from '@rehal/domain/time';
import { addCorrection } from '../../support/calls.js';
import { createHomework, createSubmittedHomework, putHomework } from '../../support/homework.js';
import { assertApiError, bookLesson, createTutor } from '../../support/marketplace.js';
import { startTestServer } from '../../support/testServer.js';

async function listKinds(student) {
  const { body } = await student.api.get(`/learners/${student.user.id}/homework`).expect(200);
  return body.homework.map(({ kind }) => kind);
}

async function listPreviousHomework(tutor, lesson) {
  const { body } = await tutor.api.get(`/lessons/${lesson.id}/previous-homework`).expect(200);
  return body.homework;
}

function putCompletion(student, assignment) {
  return student.api.put(`/assignments/${assignment.id}/completion`).send({ isCompleted: true });
}

test('a completed assignment', async (t) => {
  const { server, student, assignment } = await createHomework(await startTestServer(t), [
    { kind: 'listen' },
    { kind: 'unit', unitId: 'madd' },
  ]);
  await putCompletion(student, assignment).expect(200);

  await t.test("is last in the learner's list", async () => {
    assert.deepEqual(await listKinds(student), ['unit', 'listen']);
  });

  await t.test('leaves the list after three days', async () => {
    await server.advanceClock(3 * MINUTES_PER_DAY + 1);
    assert.deepEqual(await listKinds(student), ['unit']);
  });
});

test("the next lesson has the homework of the tutor's previous one", async (t) => {
  const { server, tutor, student, homework } = await createHomework(await startTestServer(t));
  const nextLesson = await bookLesson(server, student, tutor);
  assert.deepEqual(await listPreviousHomework(tutor, nextLesson), homework);
});

test("another tutor's lesson does not have that homework", async (t) => {
  const { server, student } = await createHomework(await startTestServer(t));
  const otherTutor = await createTutor(server);
  const nextLesson = await bookLesson(server, student, otherTutor);
  assert.deepEqual(await listPreviousHomework(otherTutor, nextLesson), []);
});

test('editing the report replaces its homework', async (t) => {
  const { tutor, student, lesson, assignment } = await createHomework(await startTestServer(t), [
    {},
    { kind: 'listen' },
  ]);
  await putHomework(tutor, lesson, [{ ...assignment, kind: 'memorize' }]).expect(200);
  assert.deepEqual(await listKinds(student), ['memorize']);
});

test('editing the report keeps an assignment that has a recording', async (t) => {
  const { tutor, student, lesson } = await createSubmittedHomework(await startTestServer(t));
  await putHomework(tutor, lesson, []).expect(200);
  assert.deepEqual(await listKinds(student), ['record']);
});

test("a report cannot take over another lesson's assignment", async (t) => {
  const { server, assignment } = await createHomework(await startTestServer(t));
  const { tutor, lesson } = await createHomework(server);
  await putHomework(tutor, lesson, [assignment]).expect(404);
});

test('the student cannot complete a recording assignment', async (t) => {
  const { student, assignment } = await createHomework(await startTestServer(t));
  await assertApiError(putCompletion(student, assignment), 409, 'wrong_homework_kind');
});

test("weak points come from the learner's corrections", async (t) => {
  const { tutor, student, lesson } = await createHomework(await startTestServer(t));
  await addCorrection(tutor, lesson, { category: 'sifah', ruleId: 'qalqalah' });
  const { body } = await student.api.get(`/learners/${lesson.learnerId}/weak-points`);
  assert.deepEqual(body.weakPoints, [
    { category: 'sifah', ruleId: 'qalqalah', unitId: 'qalqalah', openCount: 1, totalCount: 1 },
  ]);
});
