import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@rehal/domain/prayer/calendar';
import { DAY_MS } from '@rehal/domain/time';
import { getSurahRange } from '@rehal/domain/verseKeys';
import { createWavFile, SAMPLE_RATE_HZ, SILENT_SAMPLE } from '../../dev/audio/wavFile.js';
import { attendLesson, bookLesson, createStudent, createTutor } from './marketplace.js';

const SAMPLE_DURATION_MS = 8000;
export const SAMPLE_AUDIO = createWavFile(
  Buffer.alloc((SAMPLE_RATE_HZ * SAMPLE_DURATION_MS) / 1000, SILENT_SAMPLE),
);

/** `fields` override a recording of surah 113 that is due three days after `lesson`. */
export function buildAssignment(lesson, fields) {
  const dueDate = getLocalDate(Date.parse(lesson.startAt) + 3 * DAY_MS, 'UTC');
  return { id: randomUUID(), kind: 'record', range: getSurahRange(113), dueDate, ...fields };
}

/** Returns the supertest request that sends the lesson's report with `homework`. */
export function putHomework(tutor, lesson, homework) {
  const report = { grade: 'good', range: getSurahRange(113), homework };
  return tutor.api.put(`/lessons/${lesson.id}/report`).send(report);
}

/** An attended lesson between two new accounts, with one assignment per item of `fieldsList`. */
export async function createHomework(server, fieldsList = [{}]) {
  const tutor = await createTutor(server, { displayName: 'Amina Hassan' });
  const student = await createStudent(server, { displayName: 'Hafsa' });
  const lesson = await bookLesson(server, student, tutor);
  await attendLesson(server, lesson);
  const assignments = fieldsList.map((fields) => buildAssignment(lesson, fields));
  const { homework } = (await putHomework(tutor, lesson, assignments).expect(200)).body.report;
  return { server, tutor, student, lesson, homework, assignment: homework[0] };
}

/** Returns the supertest request. */
export function putRecording(student, assignment, options = {}) {
  const { id = randomUUID(), durationMs = SAMPLE_DURATION_MS, file = SAMPLE_AUDIO } = options;
  return student.api
    .put(`/recordings/${id}`)
    .field({ assignmentId: assignment.id, durationMs })
    .attach('file', file, 'recording');
}

/** Like `createHomework`, with a `recording` for the first assignment. */
export async function createSubmittedHomework(server, fieldsList) {
  const fixture = await createHomework(server, fieldsList);
  const { body } = await putRecording(fixture.student, fixture.assignment).expect(200);
  return { ...fixture, recording: body.recording };
}

/** Returns the supertest request. */
export function postVoiceReview(tutor, recording, fields) {
  return tutor.api
    .post(`/recordings/${recording.id}/review`)
    .field({ replyDurationMs: SAMPLE_DURATION_MS, ...fields })
    .attach('file', SAMPLE_AUDIO, 'reply');
}
