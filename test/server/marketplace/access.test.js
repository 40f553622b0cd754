import path from 'node:path';
import { test } from 'node:test';
import { MARKETPLACE_ROUTER_FACTORIES } from '../../../server/routes/marketplace/index.js';
import { testAccessTable } from '../../support/accessTable.js';
import {
  ALWAYS_AVAILABLE,
  attendLesson,
  bookLesson,
  createStudent,
  createTutor,
  getStartAfterHours,
  openThread,
  reportProblem,
  signInAdministrator,
  TUTOR_PROFILE,
} from '../../support/marketplace.js';
import { startWithLesson } from '../../support/marketplaceServer.js';
import { createSamplePhoto, SAMPLE_PDF } from '../../support/sampleFiles.js';

// Statuses are in this order: guest, stranger, administrator, tutor, student.
const PUBLIC = [200, 200, 200, 200, 200];
const allowAnyUser = (status = 200) => [401, status, status, status, status];
const allowAdministrator = (status = 200) => [401, 404, status, 404, 404];
const allowTutor = (status = 200) => [401, 404, 404, status, 404];
const allowStudent = (status = 200) => [401, 404, 404, 404, status];
const allowParticipants = (status = 200) => [401, 404, 404, status, status];
const STUDENT_ACTION = [401, 404, 404, 403, 200];

function listTutorRows({ tutor, photo, photoUrl, lesson }) {
  const params = {
    id: tutor.user.id,
    fileName: path.basename(photoUrl),
    learnerId: lesson.learnerId,
  };
  return [
    { route: 'GET /tutors', expected: PUBLIC },
    { route: 'GET /tutors/:id', params, expected: PUBLIC },
    { route: 'GET /tutors/:id/slots', params, expected: PUBLIC },
    { route: 'GET /tutors/:id/reviews', params, expected: PUBLIC },
    { route: 'GET /tutors/:id/photos/:fileName', params, expected: PUBLIC },
    { route: 'GET /platform-fee', expected: PUBLIC },
    { route: 'GET /me/tutor-profile', expected: allowTutor() },
    { route: 'PUT /me/tutor-profile/photo', file: photo, expected: allowTutor() },
    { route: 'DELETE /me/tutor-profile/photo', expected: allowTutor() },
    { route: 'PUT /me/tutor-profile/certificate', file: SAMPLE_PDF, expected: allowTutor() },
    { route: 'GET /me/availability', expected: allowTutor() },
    { route: 'PUT /me/availability', body: ALWAYS_AVAILABLE, expected: allowTutor() },
    { route: 'GET /me/dashboard', expected: allowTutor() },
    { route: 'GET /me/students', expected: allowTutor() },
    { route: 'GET /me/students/:learnerId', params, expected: allowTutor() },
    { route: 'GET /me/earnings', expected: allowTutor() },
    // From this row on every user is a tutor, which must give no access to another's records.
    { route: 'PUT /me/tutor-profile', body: TUTOR_PROFILE, expected: allowAnyUser() },
    { route: 'GET /me/students/:learnerId', params, expected: allowTutor() },
  ];
}

function listBookingRows({ server, tutor, lesson }) {
  const params = { id: lesson.bookingId };
  const startAt = getStartAfterHours(server, 100);
  const body = { tutorId: tutor.user.id, startAt, durationMin: 30, learnerId: lesson.learnerId };
  return [
    { route: 'POST /bookings', body, expected: allowStudent(201) },
    { route: 'GET /bookings/:id', params, expected: allowStudent() },
    { route: 'GET /bookings/:id/calendar.ics', params, expected: allowStudent() },
    { route: 'POST /bookings/:id/confirm', params, expected: allowStudent() },
  ];
}

function listLearnerRows({ learner }) {
  const params = { id: learner.id };
  return [
    { route: 'GET /me/learners', expected: allowAnyUser() },
    { route: 'POST /me/learners', body: { label: 'Idris' }, expected: allowAnyUser(201) },
    { route: 'PATCH /me/learners/:id', params, body: { label: 'Nuh' }, expected: allowStudent() },
    { route: 'DELETE /me/learners/:id', params, expected: allowStudent(204) },
  ];
}

function listLessonRows({ server, lesson, pastLesson, file }) {
  const params = { id: lesson.id, fileId: file.id };
  const body = { startAt: getStartAfterHours(server, 72) };
  return [
    { route: 'GET /lessons', expected: allowAnyUser() },
    { route: 'GET /lessons/:id', params, expected: allowParticipants() },
    { route: 'GET /lessons/:id/calendar.ics', params, expected: allowParticipants() },
    { route: 'GET /lessons/:id/problem-reports', params, expected: allowParticipants() },
    { route: 'GET /lessons/:id/files', params, expected: allowParticipants() },
    {
      route: 'POST /lessons/:id/files',
      params,
      file: SAMPLE_PDF,
      expected: allowParticipants(201),
    },
    { route: 'GET /lessons/:id/files/:fileId', params, expected: allowParticipants() },
    { route: 'DELETE /lessons/:id/files/:fileId', params, expected: allowStudent(204) },
    { route: 'GET /lessons/:id/slots', params, expected: STUDENT_ACTION },
    { route: 'POST /lessons/:id/reschedule', params, body, expected: STUDENT_ACTION },
    {
      route: 'POST /lessons/:id/rating',
      params: pastLesson,
      body: { rating: 5 },
      expected: STUDENT_ACTION,
    },
    // The tutor's request has cancelled the lesson before the student's arrives.
    { route: 'POST /lessons/:id/cancel', params, expected: [401, 404, 404, 200, 409] },
  ];
}

function listContactRows({ student, thread, pastLesson, otherTutor }) {
  const params = { id: thread.id, userId: otherTutor.user.id };
  const report = { reason: 'quality', lessonId: pastLesson.id };
  const device = { token: 'device-token', platform: 'ios' };
  const body = { text: 'Hello' };
  return [
    { route: 'GET /threads', expected: allowAnyUser() },
    { route: 'GET /threads/unread-count', expected: allowAnyUser() },
    {
      route: 'POST /threads',
      body: { studentId: student.user.id },
      expected: [401, 404, 404, 200, 403],
    },
    { route: 'GET /threads/:id/messages', params, expected: allowParticipants() },
    { route: 'POST /threads/:id/messages', params, body, expected: allowParticipants(201) },
    { route: 'POST /threads/:id/read', params, expected: allowParticipants(204) },
    { route: 'PUT /me/device-token', body: device, expected: allowAnyUser(204) },
    { route: 'POST /problem-reports', body: report, expected: allowParticipants(201) },
    { route: 'GET /me/blocks', expected: allowAnyUser() },
    { route: 'POST /me/blocks', body: { userId: params.userId }, expected: allowAnyUser() },
    { route: 'DELETE /me/blocks/:userId', params, expected: allowAnyUser(204) },
  ];
}

function listAdminRows({ tutor, problemReport }) {
  const params = { id: tutor.user.id };
  const payout = { amountMinor: 800, currency: 'USD', reference: 'Transfer 1' };
  const expected = allowAdministrator();
  return [
    { route: 'GET /admin/summary', expected },
    { route: 'GET /admin/tutors', expected },
    { route: 'GET /admin/tutors/:id', params, expected },
    { route: 'GET /admin/tutors/:id/certificate', params, expected },
    { route: 'POST /admin/tutors/:id/verification', params, body: { isApproved: true }, expected },
    { route: 'POST /admin/tutors/:id/suspension', params, body: { isSuspended: true }, expected },
    {
      route: 'POST /admin/tutors/:id/payouts',
      params,
      body: payout,
      expected: allowAdministrator(201),
    },
    { route: 'GET /admin/problem-reports', expected },
    { route: 'GET /admin/problem-reports/:id', params: problemReport, expected },
    {
      route: 'POST /admin/problem-reports/:id/resolution',
      params: problemReport,
      body: { shouldRefund: true },
      expected,
    },
  ];
}

async function createFixture(testContext) {
  const { server, tutor, student, lesson: pastLesson } = await startWithLesson(testContext);
  await attendLesson(server, pastLesson);
  const lesson = await bookLesson(server, student, tutor, { learnerLabel: 'Maryam' });
  const photo = await createSamplePhoto();
  const photoReply = await tutor.api.put('/me/tutor-profile/photo').attach('file', photo, 'photo');
  const fileReply = await student.api
    .post(`/lessons/${lesson.id}/files`)
    .attach('file', SAMPLE_PDF, 'notes');
  const learnerReply = await student.api.post('/me/learners').send({ label: 'Yusuf' });
  const reportReply = await reportProblem(student, { lessonId: pastLesson.id });
  return {
    server,
    tutor,
    student,
    lesson,
    pastLesson,
    photo,
    otherTutor: await createTutor(server),
    thread: await openThread(student, tutor),
    photoUrl: photoReply.body.tutor.photoUrl,
    file: fileReply.body.file,
    learner: learnerReply.body.learner,
    problemReport: reportReply.body.problemReport,
  };
}

test('each marketplace route admits only the people it is for', async (t) => {
  const fixture = await createFixture(t);
  const { server, tutor, student } = fixture;
  const rowFactories = [
    listTutorRows,
    listBookingRows,
    listLearnerRows,
    listLessonRows,
    listContactRows,
    listAdminRows,
  ];
  await testAccessTable(t, {
    routers: MARKETPLACE_ROUTER_FACTORIES.map((createRouter) => createRouter(server.context)),
    clients: {
      guest: server.guest,
      stranger: (await createStudent(server)).api,
      administrator: (await signInAdministrator(server)).api,
      tutor: tutor.api,
      student: student.api,
    },
    rows: rowFactories.flatMap((listRows) => listRows(fixture)),
  });
});
