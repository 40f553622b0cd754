import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { DEFAULT_PLAN } from '@rehal/domain/hifz/plan';
import { getSurahRange } from '@rehal/domain/verseKeys';
import { issueDeletionToken } from '../../../server/services/account/deletionTokens.js';
import { readSignInCode } from '../apiClient.js';
import { addRecitation } from '../audioLibrary.js';
import { buildAssignment, SAMPLE_AUDIO } from '../homework.js';
import { ALWAYS_AVAILABLE, getStartAfterHours, TUTOR_PROFILE } from '../marketplace.js';
import { SAMPLE_PDF } from '../sampleFiles.js';
import { TEST_START_INSTANT } from '../testServer.js';

const RANGE = getSurahRange(113);
const TUTOR_QUERY = {
  cursor: 0,
  search: 'amina',
  language: 'ar',
  speciality: 'tajweed',
  gender: 'female',
  verified: false,
  offersTrial: false,
  minPriceMinor: 0,
  maxPriceMinor: 5000,
  currency: 'USD',
  weekday: 1,
  timeOfDay: 'morning',
  tz: 'Europe/London',
  sort: 'price',
};
const PAGED_PATHS = [
  '/learners/:id/corrections',
  '/threads',
  '/threads/:id/messages',
  '/tutors/:id/reviews',
];
const SYNC_CHANGES = [
  { collection: 'playlists', key: randomUUID(), value: { name: 'Morning' } },
  {
    collection: 'hifzPlans',
    key: 'self/plan',
    value: { ...DEFAULT_PLAN, startDate: '2027-03-01' },
  },
].map((change) => ({ ...change, updatedAt: TEST_START_INSTANT }));

/** The value of each path parameter. That of ":id" is listed under the segment before it. */
export function getDefaultParams(fixture) {
  return {
    assignments: fixture.assignment.id,
    bookings: fixture.upcomingLesson.bookingId,
    corrections: fixture.correction.id,
    learners: fixture.learnerId,
    lessons: fixture.lesson.id,
    'problem-reports': fixture.problemReport.id,
    recordings: fixture.recording.id,
    threads: fixture.thread.id,
    tutors: fixture.tutor.user.id,
    confirmationId: fixture.confirmation.id,
    extension: 'wav',
    fileId: fixture.file.id,
    fileName: path.basename(fixture.photoUrl),
    learnerId: fixture.learnerId,
    packId: 'language-fr',
    position: 1,
    reciterId: 'reciter',
    surah: 1,
    userId: fixture.blockedTutor.user.id,
    verse: 1,
  };
}

async function createAccountRequests({ server, blockedTutor }) {
  const { id, email } = blockedTutor.user;
  await server.guest.post('/auth/request-code').send({ email }).expect(204);
  const code = readSignInCode(server.mailbox, email);
  const locale = { tz: 'Europe/London', appLang: 'en' };
  return {
    'POST /api/auth/request-code': { body: { email, appLang: 'en' } },
    'POST /api/auth/verify-code': { body: { email, code, ...locale } },
    'POST /api/auth/revoke-session': { body: { tokenHash: 'a'.repeat(64) } },
    'PATCH /api/me': { body: { displayName: 'Hafsa', ...locale } },
    'PUT /api/me/device-token': { body: { token: 'token', platform: 'ios' } },
    'POST /api/sync': { body: { cursor: 0, changes: SYNC_CHANGES } },
    'GET /delete-account{/:step}': { query: { lang: 'ar' } },
    'POST /delete-account/code': { form: { email } },
    'POST /delete-account/review': { form: { email, code } },
    'POST /delete-account/done': { form: { token: await issueDeletionToken(server.context, id) } },
  };
}

function createBookingRequests({ server, tutor, learnerId, child, upcomingLesson }) {
  const startAt = getStartAfterHours(server, 100);
  const slot = { tutorId: tutor.user.id, startAt, durationMin: 30, weekCount: 1, isTrial: false };
  const learner = { learnerId: null, learnerLabel: 'Idris', isChild: false };
  return {
    'GET /api/tutors': { query: TUTOR_QUERY },
    'GET /api/tutors/:id/slots': { query: { durationMin: 30, learnerId, includeLaterWeeks: true } },
    'POST /api/me/learners': { body: { label: 'Idris', isChild: true } },
    'PATCH /api/me/learners/:id': { id: child.id, body: { label: 'Nuh' } },
    'DELETE /api/me/learners/:id': { id: child.id },
    'POST /api/bookings': {
      body: { ...slot, ...learner, goalNote: 'Madd', speciality: 'tajweed' },
    },
    'GET /api/lessons': { query: { cursor: 0, role: 'student', period: 'past', learnerId } },
    'GET /api/lessons/:id/slots': { id: upcomingLesson.id },
    'GET /api/lessons/:id/calendar.ics': { id: upcomingLesson.id },
    'POST /api/lessons/:id/cancel': { id: upcomingLesson.id },
    'POST /api/lessons/:id/reschedule': { id: upcomingLesson.id, body: { startAt } },
    'POST /api/lessons/:id/rating': { body: { rating: 5, comment: 'Clear' } },
    'POST /api/lessons/:id/files': { file: SAMPLE_PDF, form: { name: 'notes.pdf' } },
  };
}

function createTutorRequests({ photo }) {
  const schedule = { rules: ALWAYS_AVAILABLE.rules.slice(0, 1), blockedDates: ['2027-03-20'] };
  const payout = { amountMinor: 100, currency: 'USD', reference: 'Transfer 1' };
  const note = 'Checked';
  return {
    'PUT /api/me/tutor-profile': {
      body: { ...TUTOR_PROFILE, offersTrial: true, ijazah: 'Hafs', payoutAccountId: 'GB82' },
    },
    'PUT /api/me/tutor-profile/photo': { file: photo },
    'PUT /api/me/tutor-profile/certificate': { file: photo },
    'PUT /api/me/availability': { body: { ...ALWAYS_AVAILABLE, ...schedule } },
    'GET /api/me/students': { query: { cursor: 0, search: 'hafsa' } },
    'GET /api/admin/tutors': { query: { cursor: 0, search: 'amina', status: 'pending' } },
    'POST /api/admin/tutors/:id/verification': { body: { isApproved: true, note } },
    'POST /api/admin/tutors/:id/suspension': { body: { isSuspended: false, note } },
    'POST /api/admin/tutors/:id/payouts': { body: payout },
    'GET /api/admin/problem-reports': { query: { cursor: 0, status: 'open' } },
    'POST /api/admin/problem-reports/:id/resolution': { body: { shouldRefund: true, note } },
  };
}

function createContactRequests({ tutor, thread, message, blockedTutor }) {
  const subject = { threadId: thread.id, lessonId: undefined, userId: undefined };
  return {
    'POST /api/threads': { body: { tutorId: tutor.user.id, studentId: undefined } },
    'POST /api/threads/:id/messages': { body: { text: 'Hello' } },
    'POST /api/threads/:id/read': { body: { lastMessageId: message.id } },
    'POST /api/me/blocks': { body: { userId: blockedTutor.user.id } },
    'POST /api/problem-reports': { body: { reason: 'other', details: 'Late', ...subject } },
  };
}

function createTeachingRequests(fixture) {
  const { lesson, learnerId, startingLesson, homework, recording, reviewedRecording } = fixture;
  const mistake = { wordKey: '113:2:4', category: 'makhraj', ruleId: null, letterId: 'qaf' };
  const source = { learnerId, lessonId: null, recordingId: recording.id, positionMs: 100 };
  const notes = { tutorNote: 'Well read', privateNote: 'Revise' };
  return {
    'POST /api/lessons/:id/call-token': { id: startingLesson.id },
    'GET /api/lessons/:id/end-options': { id: startingLesson.id },
    'POST /api/lessons/:id/end-request': { id: startingLesson.id },
    'POST /api/lessons/:id/end-response': { id: startingLesson.id, body: { isAgreed: false } },
    'PUT /api/corrections/:id': {
      id: randomUUID(),
      body: { ...source, ...mistake, severity: null, note: 'Deeper' },
    },
    'PUT /api/corrections/:id/resolution': { body: { isResolved: true } },
    'PUT /api/lessons/:id/report': {
      body: { grade: 'good', range: RANGE, ...notes, homework: [buildAssignment(lesson)] },
    },
    'PUT /api/assignments/:id/completion': { id: homework[3].id, body: { isCompleted: true } },
    'PUT /api/recordings/:id': {
      id: randomUUID(),
      file: SAMPLE_AUDIO,
      form: { assignmentId: homework[2].id, durationMs: 8000 },
    },
    'GET /api/recordings/:id/reply.:extension': { id: reviewedRecording.id },
    'POST /api/recordings/:id/review': { body: { verdict: 'accepted', replyText: 'Well read' } },
    'POST /api/learners/:id/hifz/confirmations': { body: { range: RANGE } },
  };
}

/**
 * A request that succeeds, for each route that needs more than the default parameters. It is
 * `{ id, query, body, form, file }`, all optional. `form` is multipart when there is a `file`.
 */
export async function createValidRequests(fixture) {
  await addRecitation(fixture.server, getDefaultParams(fixture));
  return {
    ...Object.fromEntries(
      PAGED_PATHS.map((pagedPath) => [`GET /api${pagedPath}`, { query: { cursor: 0 } }]),
    ),
    ...(await createAccountRequests(fixture)),
    ...createBookingRequests(fixture),
    ...createTutorRequests(fixture),
    ...createContactRequests(fixture),
    ...createTeachingRequests(fixture),
  };
}
