import { getSurahRange } from '@rehal/domain/verseKeys';
import { addCorrection } from './calls.js';
import { createSubmittedHomework, postVoiceReview, putRecording } from './homework.js';
import {
  blockUser,
  bookLesson,
  createTutor,
  getStartAfterHours,
  openThread,
  reportProblem,
  sendMessage,
  signInAdministrator,
} from './marketplace.js';
import { createSamplePhoto, SAMPLE_PDF } from './sampleFiles.js';
import { startTestServer } from './testServer.js';

async function readBody(request, expectedStatus = 200) {
  return (await request.expect(expectedStatus)).body;
}

async function addFiles({ tutor, student, lesson }) {
  const photo = await createSamplePhoto();
  const putFile = (name, file) =>
    tutor.api.put(`/me/tutor-profile/${name}`).attach('file', file, name);
  await putFile('certificate', SAMPLE_PDF).expect(200);
  const { photoUrl } = (await readBody(putFile('photo', photo))).tutor;
  const upload = student.api
    .post(`/lessons/${lesson.id}/files`)
    .attach('file', SAMPLE_PDF, 'notes');
  return { photo, photoUrl, ...(await readBody(upload, 201)) };
}

async function addFeedback({ tutor, student, lesson, homework }) {
  const { recording: reviewedRecording } = await readBody(putRecording(student, homework[1]));
  await postVoiceReview(tutor, reviewedRecording, { verdict: 'accepted' }).expect(200);
  const confirmationPath = `/learners/${lesson.learnerId}/hifz/confirmations`;
  const { confirmation } = await readBody(
    tutor.api.post(confirmationPath).send({ range: getSurahRange(114) }),
  );
  return { reviewedRecording, confirmation, correction: await addCorrection(tutor, lesson) };
}

async function addContacts({ server, tutor, student, lesson }) {
  const thread = await openThread(student, tutor);
  const { message } = await readBody(sendMessage(tutor, thread, 'See you on Friday.'), 201);
  const { problemReport } = await readBody(reportProblem(student, { lessonId: lesson.id }), 201);
  const blockedTutor = await createTutor(server);
  await blockUser(student, blockedTutor);
  return { thread, message, problemReport, blockedTutor };
}

/**
 * A server with one of each resource. `lesson` was attended, `startingLesson` can be joined now,
 * and `upcomingLesson` is in two days. The last two items of `homework` are still to do.
 */
export async function startPopulatedServer(testContext) {
  const server = await startTestServer(testContext);
  const fixture = await createSubmittedHomework(server, [{}, {}, {}, { kind: 'practise' }]);
  const { tutor, student, lesson } = fixture;
  const feedback = await addFeedback(fixture);
  const startAt = getStartAfterHours(server, 3);
  const startingLesson = await bookLesson(server, student, tutor, { startAt });
  await server.setClock(startAt);
  return {
    ...fixture,
    ...feedback,
    learnerId: lesson.learnerId,
    startingLesson,
    upcomingLesson: await bookLesson(server, student, tutor),
    administrator: await signInAdministrator(server),
    child: (await readBody(student.api.post('/me/learners').send({ label: 'Yusuf' }), 201)).learner,
    ...(await addFiles(fixture)),
    ...(await addContacts(fixture)),
  };
}
