import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildAssignment, postVoiceReview, putRecording } from './homework.js';
import {
  attendLesson,
  bookLesson,
  createStudent,
  createTutor,
  openThread,
  reportProblem,
  sendMessage,
} from './marketplace.js';
import { SAMPLE_PDF } from './sampleFiles.js';
import { postSync } from './syncDevice.js';
import { startTestServer, TEST_START_INSTANT } from './testServer.js';

// Strings that identify one person, and appear nowhere else.
export const STUDENT_IDENTIFIERS = {
  email: 'parent-4821@example.com',
  displayName: 'Ruqayya Benhaddou',
  learnerLabel: 'Zubaydah',
  deviceToken: 'student-push-token',
};
export const TUTOR_IDENTIFIERS = {
  email: 'teacher-7733@example.com',
  displayName: 'Sumayyah Alkhwarizmi',
  payoutAccountId: 'GB82WEST12345698765432',
  deviceToken: 'tutor-push-token',
};
export const PRIVATE_NOTE_PREFIX = 'Only for the tutor';

// Every free-text field and file names all three people.
const FREE_TEXT = [
  STUDENT_IDENTIFIERS.displayName,
  STUDENT_IDENTIFIERS.learnerLabel,
  TUTOR_IDENTIFIERS.displayName,
].join(', ');

async function addOwnData(person, { lesson, thread }, { displayName, deviceToken }) {
  const playlist = { collection: 'playlists', key: randomUUID(), value: { name: displayName } };
  await postSync(person, { changes: [{ ...playlist, updatedAt: TEST_START_INSTANT }] });
  await person.api
    .put('/me/device-token')
    .send({ token: deviceToken, platform: 'ios' })
    .expect(204);
  await sendMessage(person, thread, FREE_TEXT).expect(201);
  await reportProblem(person, { lessonId: lesson.id, details: FREE_TEXT }).expect(201);
  const content = Buffer.from(`${SAMPLE_PDF}${displayName} ${STUDENT_IDENTIFIERS.learnerLabel}`);
  await person.api
    .post(`/lessons/${lesson.id}/files`)
    .attach('file', content, `${displayName}.pdf`)
    .expect(201);
}

async function addFeedback({ tutor, student, lesson }) {
  const assignment = buildAssignment(lesson);
  await tutor.api
    .put(`/corrections/${randomUUID()}`)
    .send({
      lessonId: lesson.id,
      learnerId: lesson.learnerId,
      wordKey: '113:1:1',
      category: 'madd',
      note: FREE_TEXT,
    })
    .expect(200);
  await tutor.api
    .put(`/lessons/${lesson.id}/report`)
    .send({
      grade: 'good',
      homework: [assignment],
      tutorNote: FREE_TEXT,
      privateNote: PRIVATE_NOTE_PREFIX + FREE_TEXT,
    })
    .expect(200);
  const { recording } = (await putRecording(student, assignment).expect(200)).body;
  await postVoiceReview(tutor, recording, { verdict: 'accepted', replyText: FREE_TEXT }).expect(
    200,
  );
  await student.api
    .post(`/lessons/${lesson.id}/rating`)
    .send({ rating: 5, comment: FREE_TEXT })
    .expect(200);
}

/** A tutor and a parent with one attended lesson, and every kind of data that it can leave. */
export async function startWithHistory(testContext) {
  const server = await startTestServer(testContext);
  const { payoutAccountId, displayName } = TUTOR_IDENTIFIERS;
  const profile = { payoutAccountId, bio: `I am ${displayName}.` };
  const tutor = await createTutor(server, { ...TUTOR_IDENTIFIERS, profile });
  const student = await createStudent(server, STUDENT_IDENTIFIERS);
  const { learnerLabel } = STUDENT_IDENTIFIERS;
  const lesson = await bookLesson(server, student, tutor, { learnerLabel, goalNote: FREE_TEXT });
  await attendLesson(server, lesson);

  const history = { server, tutor, student, lesson, thread: await openThread(student, tutor) };
  await addFeedback(history);
  await addOwnData(student, history, STUDENT_IDENTIFIERS);
  await addOwnData(tutor, history, TUTOR_IDENTIFIERS);
  return history;
}

/** Returns the `identifiers` that occur, in any case, in the bytes of a file in the data directory. */
export async function findStoredIdentifiers(server, identifiers) {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(server.context.settings.dataDirectory, options);
  const reads = entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFile(path.join(parentPath, name), 'latin1'));
  const content = (await Promise.all(reads)).join().toLowerCase();
  return Object.values(identifiers).filter((text) => content.includes(text.toLowerCase()));
}
