import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@rehal/domain/time';
import {
  assertApiError,
  attendLesson,
  blockUser,
  findPayment,
  getLesson,
  openThread,
  reportProblem,
  requestBooking,
  sendMessage,
  signInAdministrator,
  suspendTutor,
  TUTOR_PROFILE,
} from '../../support/marketplace.js';
import { startMarketplace, startWithLesson } from '../../support/marketplaceServer.js';
import { SAMPLE_PDF } from '../../support/sampleFiles.js';

async function resolveReport(server, reportId, shouldRefund) {
  const { api } = await signInAdministrator(server);
  return api.post(`/admin/problem-reports/${reportId}/resolution`).send({ shouldRefund });
}

async function startWithReport(testContext) {
  const fixture = await startWithLesson(testContext);
  await attendLesson(fixture.server, fixture.lesson);
  const { body } = await reportProblem(fixture.student, { lessonId: fixture.lesson.id });
  return { ...fixture, reportId: body.problemReport.id };
}

async function reviewCertificate(testContext, isApproved, ijazah) {
  const { server, tutor } = await startMarketplace(testContext, {
    isVerified: false,
    profile: { ijazah: 'Hafs' },
  });
  await tutor.api.put('/me/tutor-profile/certificate').attach('file', SAMPLE_PDF, 'ijazah.pdf');
  const { api } = await signInAdministrator(server);
  const [{ id }] = (await api.get('/admin/tutors?status=pending')).body.tutors;
  const { body } = await api.post(`/admin/tutors/${id}/verification`).send({ isApproved, ijazah });
  return { tutor, profile: body.tutor };
}

test('a block', async (t) => {
  const { server, tutor, student, lesson } = await startWithLesson(t);
  await blockUser(tutor, student);

  await t.test("cancels and refunds the pair's future lessons", async () => {
    assert.equal((await getLesson(student, lesson.id)).state, 'cancelled_tutor');
    assert.equal(findPayment(server, lesson.bookingId).refundedMinor, 800);
  });

  await t.test('stops new bookings', async () => {
    await assertApiError(requestBooking(server, student, tutor), 403, 'blocked');
  });

  await t.test('hides the tutor from that student only', async () => {
    assert.equal((await student.api.get('/tutors')).body.totalCount, 0);
    assert.equal((await server.guest.get('/tutors')).body.totalCount, 1);
  });
});

test('an administrator decides the refund that a late block denies', async (t) => {
  const { server, tutor, student, lesson } = await startWithLesson(t);
  await server.setClock(addMinutes(lesson.startAt, -60));
  await blockUser(student, tutor);
  const { api } = await signInAdministrator(server);
  const [report] = (await api.get('/admin/problem-reports')).body.problemReports;
  assert.deepEqual([report.reason, report.lesson.refundableMinor], ['block_refund', 800]);
});

test('a lesson can be reported until 72 hours after its end', async (t) => {
  const { server, student, lesson } = await startWithLesson(t);
  await server.setClock(addMinutes(lesson.endAt, 72 * 60));
  await reportProblem(student, { lessonId: lesson.id }).expect(201);
  await server.advanceClock(1);
  await assertApiError(
    reportProblem(student, { lessonId: lesson.id }),
    409,
    'report_window_closed',
  );
});

test('refuses a duplicate of an open report', async (t) => {
  const { student, lesson } = await startWithReport(t);
  await assertApiError(reportProblem(student, { lessonId: lesson.id }), 409, 'already_reported');
});

for (const [shouldRefund, expectedRefundMinor, expectedEarnedMinor] of [
  [true, 800, 0],
  [false, 0, 800],
]) {
  test(`a report settled with shouldRefund ${shouldRefund} leaves the tutor ${expectedEarnedMinor}`, async (t) => {
    const { server, tutor, lesson, reportId } = await startWithReport(t);
    assert.equal((await resolveReport(server, reportId, shouldRefund)).status, 200);
    assert.equal(findPayment(server, lesson.bookingId).refundedMinor, expectedRefundMinor);
    assert.equal(
      (await tutor.api.get('/me/earnings')).body.totals[0].earnedMinor,
      expectedEarnedMinor,
    );
  });
}

test('a second report does not refund a lesson again', async (t) => {
  const { server, student, lesson, reportId } = await startWithReport(t);
  await resolveReport(server, reportId, true);
  const { body } = await reportProblem(student, { lessonId: lesson.id });
  await assertApiError(
    resolveReport(server, body.problemReport.id, true),
    409,
    'nothing_to_refund',
  );
});

test('an administrator reads a reported thread as it was when reported', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  const thread = await openThread(student, tutor);
  await sendMessage(tutor, thread, 'Pay me directly');
  const { problemReport } = (await reportProblem(student, { threadId: thread.id })).body;
  await server.advanceClock(1);
  await sendMessage(student, thread, 'No');
  const { api } = await signInAdministrator(server);
  const { body } = await api.get(`/admin/problem-reports/${problemReport.id}`);
  assert.deepEqual(
    body.messages.map(({ text }) => text),
    ['Pay me directly'],
  );
});

for (const isApproved of [true, false]) {
  test(`a certificate review with isApproved ${isApproved} sets both badges to it`, async (t) => {
    const { profile } = await reviewCertificate(t, isApproved);
    assert.deepEqual([profile.isVerified, profile.isIjazahVerified], [isApproved, isApproved]);
  });
}

test('an ijazah that is edited after verification is only a claim', async (t) => {
  const { tutor } = await reviewCertificate(t, true);
  const { body } = await tutor.api
    .put('/me/tutor-profile')
    .send({ ...TUTOR_PROFILE, ijazah: 'Warsh' });
  assert.deepEqual([body.tutor.isVerified, body.tutor.isIjazahVerified], [true, false]);
});

test('an ijazah that is edited during the review is only a claim', async (t) => {
  const { profile } = await reviewCertificate(t, true, 'An earlier claim');
  assert.equal(profile.isIjazahVerified, false);
});

test('a suspension refunds even a lesson that is about to start', async (t) => {
  const { server, tutor, lesson } = await startWithLesson(t);
  await server.setClock(addMinutes(lesson.startAt, -30));
  await suspendTutor(server, tutor);
  assert.equal(findPayment(server, lesson.bookingId).refundedMinor, 800);
});

test('only an administrator can list a suspended tutor again', async (t) => {
  const { server, tutor } = await startMarketplace(t);
  await suspendTutor(server, tutor);
  await tutor.api.put('/me/tutor-profile').send({ ...TUTOR_PROFILE, isSuspended: false });
  assert.equal((await server.guest.get('/tutors')).body.totalCount, 0);
  await suspendTutor(server, tutor, false);
  assert.equal((await server.guest.get('/tutors')).body.totalCount, 1);
});
