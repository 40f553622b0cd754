import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, blockUser, createStudent } from '../../support/marketplace.js';
import { PRIVATE_NOTE_PREFIX, startWithHistory } from '../../support/personalData.js';

function getExport(person) {
  return person.api.get('/me/export').expect(200);
}

function listNonEmptyTables({ body }) {
  return Object.keys(body)
    .filter((name) => body[name].length > 0)
    .sort();
}

test('the export', async (t) => {
  const { server, student, tutor } = await startWithHistory(t);
  const studentExport = await getExport(student);
  const tutorExport = await getExport(tutor);

  await t.test("has every kind of the student's data", () => {
    assert.deepEqual(listNonEmptyTables(studentExport), [
      'assignments',
      'bookings',
      'corrections',
      'deviceTokens',
      'learners',
      'lessonFiles',
      'lessonReports',
      'lessons',
      'messages',
      'problemReports',
      'recordings',
      'records',
      'sessions',
      'threads',
    ]);
  });

  await t.test("has the tutor's profile and ledger", () => {
    assert.equal(tutorExport.body.tutorProfiles[0].userId, tutor.user.id);
    assert.ok(tutorExport.body.ledgerEntries.some(({ kind }) => kind === 'earning'));
  });

  await t.test("never has the other person's email", () => {
    assert.ok(!studentExport.text.includes(tutor.user.email));
    assert.ok(!tutorExport.text.includes(student.user.email));
  });

  await t.test('has a private note only for its author', () => {
    assert.ok(tutorExport.text.includes(PRIVATE_NOTE_PREFIX));
    assert.ok(!studentExport.text.includes(PRIVATE_NOTE_PREFIX));
  });

  await t.test('has no problem report about the user', () => {
    const reporterIds = tutorExport.body.problemReports.map(({ reporterId }) => reporterId);
    assert.deepEqual(reporterIds, [tutor.user.id]);
  });

  await t.test('of an unrelated account has only its own session', async () => {
    assert.deepEqual(listNonEmptyTables(await getExport(await createStudent(server))), [
      'sessions',
    ]);
  });

  await t.test('is refused to a guest', () =>
    assertApiError(server.guest.get('/me/export'), 401, 'unauthorized'),
  );
});

test("a blocked tutor's export has none of the learner's records", async (t) => {
  const { student, tutor } = await startWithHistory(t);
  async function countLearnerRecords() {
    const { corrections, lessonReports, assignments, recordings } = (await getExport(tutor)).body;
    return [corrections, lessonReports, assignments, recordings].map(({ length }) => length);
  }
  assert.deepEqual(await countLearnerRecords(), [1, 1, 1, 1]);
  await blockUser(student, tutor);
  assert.deepEqual(await countLearnerRecords(), [0, 0, 0, 0]);
});
