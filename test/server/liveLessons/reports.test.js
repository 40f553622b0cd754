import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSurahRange } from '@rehal/domain/verseKeys';
import { addCorrection, createLiveLesson } from '../../support/calls.js';
import { getLesson } from '../../support/marketplace.js';
import { startTestServer } from '../../support/testServer.js';

const REPORT = {
  range: getSurahRange(113),
  grade: 'good',
  tutorNote: 'Much steadier today.',
  privateNote: 'Tires after twenty minutes.',
};

/** The tutor pointed at 113:1 and corrected a word of 113:2. */
async function createAttendedLesson(testContext) {
  const call = await createLiveLesson(await startTestServer(testContext));
  await call.tutorSocket.emitWithAck('pointer', { verseKey: '113:1' });
  const correction = await addCorrection(call.tutor, call.lesson);
  await call.server.advanceClock(45);
  return { ...call, correction };
}

function putReport(tutor, lesson, changes) {
  return tutor.api.put(`/lessons/${lesson.id}/report`).send({ ...REPORT, ...changes });
}

async function getBody(participant, path) {
  return (await participant.api.get(path).expect(200)).body;
}

test('the draft report has the recited range and the corrections', async (t) => {
  const { tutor, lesson, correction } = await createAttendedLesson(t);
  const { report } = await getBody(tutor, `/lessons/${lesson.id}/report`);
  assert.deepEqual(report.range, { firstVerseKey: '113:1', lastVerseKey: '113:2' });
  assert.deepEqual(report.corrections, [correction]);
});

test('the draft range starts at the opening verse when the tutor first points just after it', async (t) => {
  const { server, tutor, lesson, tutorSocket } = await createLiveLesson(await startTestServer(t));
  await tutorSocket.emitWithAck('pointer', { verseKey: '1:4' });
  await server.advanceClock(45);
  const { report } = await getBody(tutor, `/lessons/${lesson.id}/report`);
  assert.deepEqual(report.range, { firstVerseKey: '1:1', lastVerseKey: '1:4' });
});

test("the student's lesson shows the tutor's note", async (t) => {
  const { tutor, student, lesson } = await createAttendedLesson(t);
  await putReport(tutor, lesson).expect(200);
  assert.equal((await getLesson(student, lesson.id)).tutorNote, REPORT.tutorNote);
});

test('only the tutor reads the private note', async (t) => {
  const { tutor, student, lesson } = await createAttendedLesson(t);
  const { body } = await putReport(tutor, lesson).expect(200);
  assert.equal(body.report.privateNote, REPORT.privateNote);
  const studentReply = await getBody(student, `/lessons/${lesson.id}/report`);
  assert.ok(!JSON.stringify(studentReply).includes(REPORT.privateNote));
});

test('the student is emailed once however often the report is saved', async (t) => {
  const { server, tutor, student, lesson } = await createAttendedLesson(t);
  await putReport(tutor, lesson).expect(200);
  await putReport(tutor, lesson, { grade: 'excellent' }).expect(200);
  await server.runDueJobs();
  const emails = server.mailbox.listEmails(student.user.email);
  assert.equal(emails.filter(({ subject }) => subject.startsWith('Lesson report')).length, 1);
});

test('a report can have no range', async (t) => {
  const { tutor, lesson } = await createAttendedLesson(t);
  assert.equal((await putReport(tutor, lesson, { range: null })).body.report.range, null);
});

test('refuses a range that ends before it starts', async (t) => {
  const { tutor, lesson } = await createAttendedLesson(t);
  const range = { firstVerseKey: '113:5', lastVerseKey: '113:1' };
  await putReport(tutor, lesson, { range }).expect(400);
});

test('refuses a report before the lesson is attended', async (t) => {
  const { tutor, lesson } = await createLiveLesson(await startTestServer(t));
  assert.equal((await putReport(tutor, lesson)).body.error.code, 'lesson_not_attended');
});

test('lists a report as unfinished until it is sent', async (t) => {
  const { tutor, lesson } = await createAttendedLesson(t);
  assert.equal((await getBody(tutor, '/me/unfinished-reports')).lessons[0].id, lesson.id);
  await putReport(tutor, lesson).expect(200);
  assert.deepEqual((await getBody(tutor, '/me/unfinished-reports')).lessons, []);
});

test("the summary has the report's range and the open correction count", async (t) => {
  const { tutor, lesson } = await createAttendedLesson(t);
  await putReport(tutor, lesson).expect(200);
  const { summary } = await getBody(tutor, `/learners/${lesson.learnerId}/summary`);
  assert.deepEqual(summary, { lastRange: REPORT.range, openCorrectionCount: 1 });
});

test("resolving a correction does not lower its lesson's count", async (t) => {
  const { tutor, student, lesson, correction } = await createAttendedLesson(t);
  await tutor.api.put(`/corrections/${correction.id}/resolution`).send({ isResolved: true });
  const { progress } = await getBody(student, `/learners/${lesson.learnerId}/progress`);
  assert.deepEqual([progress.lessons[0].counts.makhraj, progress.resolvedCorrectionCount], [1, 1]);
});
