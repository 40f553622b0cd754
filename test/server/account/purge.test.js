import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { MINUTES_PER_DAY } from '@rehal/domain/time';
import { PERSONAL_DATA_POLICIES } from '../../../server/services/account/personalData/policies.js';
import {
  bookLesson,
  getLesson,
  sendMessage,
  signInAdministrator,
} from '../../support/marketplace.js';
import {
  findStoredIdentifiers,
  startWithHistory,
  STUDENT_IDENTIFIERS,
  TUTOR_IDENTIFIERS,
} from '../../support/personalData.js';
import { startTestServer } from '../../support/testServer.js';

const PURGE_DEADLINE_MINUTES = 30 * MINUTES_PER_DAY;
const IDENTIFIERS_BY_ROLE = { student: STUDENT_IDENTIFIERS, tutor: TUTOR_IDENTIFIERS };

async function deleteAndPurge(server, person) {
  await person.api.delete('/me').expect(204);
  await server.advanceClock(PURGE_DEADLINE_MINUTES);
}

test('every model has a policy for export and erasure', async (t) => {
  const { models } = await startTestServer(t);
  const modelNames = Object.keys(models).filter((name) => name !== 'SequelizeMeta');
  assert.deepEqual(Object.keys(PERSONAL_DATA_POLICIES).sort(), modelNames.sort());
});

for (const [role, identifiers] of Object.entries(IDENTIFIERS_BY_ROLE)) {
  test(`nothing in the data directory identifies a purged ${role}`, async (t) => {
    const history = await startWithHistory(t);
    const { server, student, tutor, thread } = history;
    // Failing deliveries leave notices that name both people in the outbox.
    const failDelivery = () => Promise.reject(new Error('delivery failed'));
    t.mock.method(server.context.mailer, 'sendEmail', failDelivery);
    t.mock.method(server.context.pushService, 'sendNotification', failDelivery);
    await bookLesson(server, student, tutor);
    await sendMessage(history[role], thread, 'Goodbye').expect(201);
    assert.deepEqual(await findStoredIdentifiers(server, identifiers), Object.values(identifiers));

    await deleteAndPurge(server, history[role]);
    assert.deepEqual(await findStoredIdentifiers(server, identifiers), []);
  });
}

test("a purge removes the tutor's upload directory and keeps the student's", async (t) => {
  const { server, tutor, student } = await startWithHistory(t);
  await deleteAndPurge(server, tutor);
  const uploadDirectory = path.join(server.context.settings.dataDirectory, 'uploads');
  assert.deepEqual(await readdir(uploadDirectory), [student.user.id]);
});

test("a student's purge also removes the tutor's files and voice replies for that student", async (t) => {
  const { server, tutor, student } = await startWithHistory(t);
  await deleteAndPurge(server, student);
  const uploadDirectory = path.join(server.context.settings.dataDirectory, 'uploads');
  assert.deepEqual(await readdir(uploadDirectory, { recursive: true }), [tutor.user.id]);
});

test('a finished purge is no longer due', async (t) => {
  const { server, student } = await startWithHistory(t);
  await deleteAndPurge(server, student);
  assert.equal(await server.models.PendingPurge.count(), 0);
});

test("a student's purge leaves the tutor's earnings unchanged", async (t) => {
  const { server, tutor, student } = await startWithHistory(t);
  const getTotals = async () => (await tutor.api.get('/me/earnings').expect(200)).body.totals;
  const expectedTotals = await getTotals();
  await deleteAndPurge(server, student);
  assert.deepEqual(await getTotals(), expectedTotals);
});

test("a tutor's purge keeps the ledger", async (t) => {
  const { server, tutor } = await startWithHistory(t);
  const expectedEntries = await server.models.LedgerEntry.findAll({ raw: true });
  await deleteAndPurge(server, tutor);
  assert.deepEqual(await server.models.LedgerEntry.findAll({ raw: true }), expectedEntries);
});

test("a student keeps the lesson, its grade and its corrections after the tutor's purge", async (t) => {
  const { server, tutor, student, lesson } = await startWithHistory(t);
  await deleteAndPurge(server, tutor);
  const { body } = await student.api.get(`/lessons/${lesson.id}/report`).expect(200);
  assert.equal((await getLesson(student, lesson.id)).outcome, 'attended');
  assert.equal(body.report.grade, 'good');
  assert.deepEqual(
    body.report.corrections.map(({ category }) => category),
    ['madd'],
  );
});

test("a student keeps a purged tutor's written feedback, without the tutor's name", async (t) => {
  const { server, tutor, student } = await startWithHistory(t);
  await deleteAndPurge(server, tutor);
  const { lessons, corrections, recordings } = (await student.api.get('/me/export')).body;
  const texts = [lessons[0].tutorNote, corrections[0].note, recordings[0].replyText];
  const { displayName, learnerLabel } = STUDENT_IDENTIFIERS;
  for (const text of texts) assert.equal(text, `${displayName}, ${learnerLabel}, … …`);
});

test("a reported lesson can still be refunded after the tutor's purge", async (t) => {
  const { server, tutor, student, lesson } = await startWithHistory(t);
  await deleteAndPurge(server, tutor);
  const { api } = await signInAdministrator(server);
  const { problemReports } = (await api.get('/admin/problem-reports').expect(200)).body;
  const { id } = problemReports.find(({ reporter }) => reporter.id === student.user.id);
  await api.get(`/admin/problem-reports/${id}`).expect(200);
  await api
    .post(`/admin/problem-reports/${id}/resolution`)
    .send({ shouldRefund: true })
    .expect(200);
  assert.equal((await getLesson(student, lesson.id)).refundedMinor, 800);
});
