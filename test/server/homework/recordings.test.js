import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { deliverDueNotices } from '../../../server/services/notices/outbox.js';
import { addCorrection, putCorrection } from '../../support/calls.js';
import {
  createHomework,
  createSubmittedHomework,
  postVoiceReview,
  putRecording,
} from '../../support/homework.js';
import { assertApiError } from '../../support/marketplace.js';
import { SAMPLE_PDF } from '../../support/sampleFiles.js';
import { startTestServer } from '../../support/testServer.js';

const startWithHomework = async (t) => createHomework(await startTestServer(t));
const startWithRecording = async (t) => createSubmittedHomework(await startTestServer(t));

async function countAudioFiles({ context }) {
  const directory = path.join(context.settings.dataDirectory, 'uploads');
  return (await readdir(directory, { recursive: true })).filter((name) => name.endsWith('.wav'))
    .length;
}

async function listRecordingSubjects(server, { user }) {
  await deliverDueNotices(server.context);
  const subjects = server.mailbox.listEmails(user.email).map(({ subject }) => subject);
  return subjects.filter((subject) => subject.includes('recording'));
}

async function countPendingReviews(tutor) {
  return (await tutor.api.get('/me/homework-to-review').expect(200)).body.homework.length;
}

test('a replayed upload stores one file', async (t) => {
  const { server, student, assignment, recording } = await startWithRecording(t);
  await putRecording(student, assignment, { id: recording.id }).expect(200);
  assert.equal(await countAudioFiles(server), 1);
});

test('refuses a second recording while the first awaits review', async (t) => {
  const { student, assignment } = await startWithRecording(t);
  await assertApiError(putRecording(student, assignment), 409, 'recording_pending');
});

test('refuses a file that is not audio', async (t) => {
  const { student, assignment } = await startWithHomework(t);
  await assertApiError(
    putRecording(student, assignment, { file: SAMPLE_PDF }),
    415,
    'unsupported_file',
  );
});

test('refuses a recording longer than ten minutes', async (t) => {
  const { student, assignment } = await startWithHomework(t);
  await assertApiError(
    putRecording(student, assignment, { durationMs: 600_001 }),
    400,
    'invalid_input',
  );
});

test('refuses a recording after a block', async (t) => {
  const { student, tutor, assignment } = await startWithHomework(t);
  await tutor.api.post('/me/blocks').send({ userId: student.user.id }).expect(200);
  await assertApiError(putRecording(student, assignment), 403, 'blocked');
});

test("a block removes the recording from the tutor's list", async (t) => {
  const { student, tutor } = await startWithRecording(t);
  assert.equal(await countPendingReviews(tutor), 1);
  await student.api.post('/me/blocks').send({ userId: tutor.user.id }).expect(200);
  assert.equal(await countPendingReviews(tutor), 0);
});

test('serves a byte range of the audio, uncached', async (t) => {
  const { tutor, recording } = await startWithRecording(t);
  await tutor.api
    .get(recording.audio.path.replace('/api', ''))
    .set('Range', 'bytes=0-3')
    .expect(206)
    .expect('Content-Length', '4')
    .expect('Cache-Control', 'no-store');
});

test('the tutor gets one email when the student replaces a recording', async (t) => {
  const { server, student, tutor, assignment, recording } = await startWithRecording(t);
  await student.api.delete(`/recordings/${recording.id}`).expect(204);
  await putRecording(student, assignment).expect(200);
  assert.deepEqual(await listRecordingSubjects(server, tutor), ['New recording from Hafsa']);
});

test('accepting a recording completes the assignment', async (t) => {
  const { tutor, recording } = await startWithRecording(t);
  const { body } = await postVoiceReview(tutor, recording, { verdict: 'accepted' }).expect(200);
  assert.equal(body.recording.assignment.completedAt, '2027-03-03T08:30:00.000Z');
});

test('the student gets an email about the review', async (t) => {
  const { server, student, tutor, recording } = await startWithRecording(t);
  await postVoiceReview(tutor, recording, { verdict: 'repeat' }).expect(200);
  assert.deepEqual(await listRecordingSubjects(server, student), [
    'Amina Hassan asks for another recording',
  ]);
});

test('a recording is reviewed once', async (t) => {
  const { tutor, recording } = await startWithRecording(t);
  await postVoiceReview(tutor, recording, { verdict: 'repeat' }).expect(200);
  await assertApiError(
    postVoiceReview(tutor, recording, { verdict: 'accepted' }),
    409,
    'recording_reviewed',
  );
});

test('deleting a recording deletes its audio and the voice reply', async (t) => {
  const { server, student, tutor, recording } = await startWithRecording(t);
  await postVoiceReview(tutor, recording, { verdict: 'accepted' }).expect(200);
  await student.api.delete(`/recordings/${recording.id}`).expect(204);
  assert.equal(await countAudioFiles(server), 0);
});

test("the tutor's delete request leaves the recording", async (t) => {
  const { student, tutor, recording } = await startWithRecording(t);
  await tutor.api.delete(`/recordings/${recording.id}`);
  await student.api.get(`/recordings/${recording.id}`).expect(200);
});

test('a correction stays open after its recording is deleted', async (t) => {
  const { student, tutor, lesson, recording } = await startWithRecording(t);
  await addCorrection(tutor, lesson, {
    lessonId: null,
    recordingId: recording.id,
    positionMs: 2500,
  });
  await student.api.delete(`/recordings/${recording.id}`).expect(204);
  const { body } = await student.api.get(`/learners/${lesson.learnerId}/corrections`);
  assert.deepEqual(
    body.corrections.map(({ recordingId }) => recordingId),
    [null],
  );
});

test("the student gets a recording's corrections in order of time", async (t) => {
  const { student, tutor, lesson, recording } = await startWithRecording(t);
  for (const positionMs of [4000, 2500]) {
    await addCorrection(tutor, lesson, { lessonId: null, recordingId: recording.id, positionMs });
  }
  const { body } = await student.api.get(`/recordings/${recording.id}`);
  assert.deepEqual(
    body.recording.corrections.map(({ positionMs }) => positionMs),
    [2500, 4000],
  );
});

test("a tutor cannot attach a correction to another tutor's recording", async (t) => {
  const { server, recording } = await startWithRecording(t);
  const { tutor, lesson } = await createHomework(server);
  await putCorrection(tutor, lesson, {
    lessonId: null,
    recordingId: recording.id,
    positionMs: 0,
  }).expect(404);
});

test('a recording lists the earlier corrections inside its range only', async (t) => {
  const range = { firstVerseKey: '99:7', lastVerseKey: '100:2' };
  const { tutor, lesson, recording } = await createSubmittedHomework(await startTestServer(t), [
    { range },
  ]);
  for (const wordKey of ['100:2:1', '99:6:1', '99:7:1', '113:1:1']) {
    await addCorrection(tutor, lesson, { wordKey });
  }
  const { body } = await tutor.api.get(`/recordings/${recording.id}`);
  assert.deepEqual(
    body.recording.earlierCorrections.map(({ wordKey }) => wordKey),
    ['99:7:1', '100:2:1'],
  );
});
