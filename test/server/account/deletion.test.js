import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInUser } from '../../support/apiClient.js';
import {
  assertApiError,
  bookLesson,
  createBooking,
  findPayment,
  getLesson,
  getStartAfterHours,
  listTutorSlots,
  signInAdministrator,
} from '../../support/marketplace.js';
import { startMarketplace, startWithLesson } from '../../support/marketplaceServer.js';
import { startWithHistory, TUTOR_IDENTIFIERS } from '../../support/personalData.js';

/** One lesson starts in 3 hours and one in 48. Each costs 800. */
async function startWithTwoLessons(testContext) {
  const { server, student, tutor, lesson } = await startWithLesson(testContext);
  const startAt = getStartAfterHours(server, 3);
  const lessons = [await bookLesson(server, student, tutor, { startAt }), lesson];
  const listRefunds = () =>
    lessons.map(({ bookingId }) => findPayment(server, bookingId).refundedMinor);
  return { student, tutor, listRefunds };
}

function deleteAccount(person) {
  return person.api.delete('/me').expect(204);
}

test('deletion ends the sessions of every device', async (t) => {
  const { server, student } = await startMarketplace(t);
  const secondDevice = await signInUser(server, student.user.email);
  await deleteAccount(student);
  await assertApiError(secondDevice.api.get('/me'), 401, 'unauthorized');
});

test('deletion is confirmed by email', async (t) => {
  const { server, student } = await startMarketplace(t);
  await deleteAccount(student);
  assert.match(server.mailbox.listEmails(student.user.email)[0].subject, /has been deleted/);
});

test('the same email starts a new account after a deletion', async (t) => {
  const { server, student } = await startMarketplace(t);
  await deleteAccount(student);
  assert.notEqual((await signInUser(server, student.user.email)).user.id, student.user.id);
});

test('the preview gives the refund of each future lesson', async (t) => {
  const { student } = await startWithTwoLessons(t);
  const { body } = await student.api.get('/me/deletion-preview').expect(200);
  assert.deepEqual(
    body.cancellations.map(({ refundMinor }) => refundMinor),
    [0, 800],
  );
});

test("a student's deletion refunds only the lessons that are at least 24 hours away", async (t) => {
  const { student, listRefunds } = await startWithTwoLessons(t);
  await deleteAccount(student);
  assert.deepEqual(listRefunds(), [0, 800]);
});

test("a tutor's deletion refunds every future lesson", async (t) => {
  const { tutor, listRefunds } = await startWithTwoLessons(t);
  await deleteAccount(tutor);
  assert.deepEqual(listRefunds(), [800, 800]);
});

test('deletion frees a slot that was held for payment', async (t) => {
  const { server, student, tutor } = await startMarketplace(t);
  const { lessons } = await createBooking(server, student, tutor);
  await deleteAccount(student);
  assert.ok((await listTutorSlots(server, tutor)).includes(lessons[0].startAt));
});

test("a tutor's preview omits a lesson that is not paid for", async (t) => {
  const { server, student, tutor } = await startMarketplace(t);
  await createBooking(server, student, tutor);
  assert.deepEqual((await tutor.api.get('/me/deletion-preview')).body.cancellations, []);
});

test('a deleted tutor leaves the listing at once', async (t) => {
  const { server, tutor } = await startMarketplace(t);
  await deleteAccount(tutor);
  assert.deepEqual((await server.guest.get('/tutors').expect(200)).body.tutors, []);
});

test('deletion is refused while a lesson is under way', async (t) => {
  const { server, student, lesson } = await startWithLesson(t);
  await server.setClock(lesson.startAt);
  await assertApiError(student.api.delete('/me'), 409, 'lesson_in_progress');
  await student.api.get('/me').expect(200);
});

test('the tutor keeps a past lesson without any name, label or note', async (t) => {
  const { student, tutor, lesson } = await startWithHistory(t);
  await deleteAccount(student);
  const keptLesson = await getLesson(tutor, lesson.id);
  assert.equal(keptLesson.outcome, 'attended');
  for (const name of ['learnerName', 'goalNote', 'tutorNote', 'privateNote', 'ratingComment']) {
    assert.equal(keptLesson[name], null, name);
  }
});

test("the administrators' email about a deleted tutor", async (t) => {
  const { server, tutor } = await startWithHistory(t);
  const administrator = await signInAdministrator(server);
  await deleteAccount(tutor);
  await server.runDueJobs();
  const [{ text }] = server.mailbox.listEmails(administrator.user.email);

  await t.test('gives the unpaid balance', () => assert.match(text, /\$8\.00/));

  await t.test('gives the payout account', () => {
    assert.ok(text.includes(TUTOR_IDENTIFIERS.payoutAccountId));
  });
});
