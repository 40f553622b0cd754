import { test as bookingTest } from '../support/bookingSteps.js';
import { expect } from '../support/browserFixtures.js';
import {
  attendLesson,
  bookLesson,
  createTutor,
  getLesson,
  reportProblem,
  signInAdministrator,
} from '../support/marketplace.js';
import { getButton, getVisibleText } from '../support/pageControls.js';
import { getOwnProfile, uploadCertificate, WEDNESDAY_LESSON } from '../support/teachingSteps.js';

const test = bookingTest.extend({
  /** Goes from the Learn tab through the list `listName` to `itemName`, and returns the page. */
  async openAdminItem({ openPhone, server }, provideFixture) {
    await provideFixture(async (listName, itemName) => {
      const { user } = await signInAdministrator(server);
      const page = await openPhone('/learn', { email: user.email });
      for (const name of [/^Administration/, listName, itemName])
        await getButton(page, name).click();
      return page;
    });
  },

  async applicant({ server }, provideFixture) {
    const applicant = await createTutor(server, { isVerified: false });
    await uploadCertificate(applicant);
    await provideFixture(applicant);
  },

  async reportedLesson({ server, student, tutor }, provideFixture) {
    const lesson = await bookLesson(server, student, tutor, WEDNESDAY_LESSON);
    await attendLesson(server, lesson);
    await reportProblem(student, { lessonId: lesson.id }).expect(201);
    await provideFixture(lesson);
  },
});

async function confirmDialog(page, expectedMessage) {
  await getButton(page, 'Confirm').click();
  await expect(getVisibleText(page, expectedMessage).first()).toBeVisible();
}

test('verifies a tutor', async ({ openAdminItem, applicant }) => {
  const page = await openAdminItem(/^Certificates/, /^Fatima Zahra/);
  await getButton(page, 'Verify tutor').click();
  await confirmDialog(page, 'Tutor verified');
  expect((await getOwnProfile(applicant)).isVerified).toBe(true);
});

test('rejects a certificate with a note', async ({ openAdminItem, applicant }) => {
  const page = await openAdminItem(/^Certificates/, /^Fatima Zahra/);
  await getButton(page, 'Reject').click();
  await page.getByLabel('Note to Fatima Zahra').fill('The name is cut off.');
  await confirmDialog(page, 'Certificate rejected');
  expect(await getOwnProfile(applicant)).toMatchObject({
    isVerified: false,
    certificateNote: 'The name is cut off.',
  });
});

test("a tutor's suspension", async ({ openAdminItem, server, student, tutor }) => {
  const lesson = await bookLesson(server, student, tutor, WEDNESDAY_LESSON);
  const page = await openAdminItem(/^All tutors/, /^Fatima Zahra/);

  await test.step('refunds a future lesson', async () => {
    await getButton(page, 'Suspend tutor').click();
    await confirmDialog(page, 'Tutor suspended');
    expect((await getLesson(student, lesson.id)).refundedMinor).toBe(lesson.priceMinor);
  });

  await test.step('can be lifted', async () => {
    await getButton(page, 'Reinstate tutor').click();
    await confirmDialog(page, 'Tutor reinstated');
    expect((await getOwnProfile(tutor)).isSuspended).toBe(false);
  });
});

test('settles a report with a refund', async ({ openAdminItem, student, reportedLesson }) => {
  const page = await openAdminItem(/^Problem reports/, /^Something else/);
  await getButton(page, 'Refund $8').click();
  await confirmDialog(page, 'Settled with a refund');
  expect((await getLesson(student, reportedLesson.id)).refundedMinor).toBe(800);
});

test('settles a report without a refund', async ({ openAdminItem, student, reportedLesson }) => {
  const page = await openAdminItem(/^Problem reports/, /^Something else/);
  await getButton(page, 'Settle without a refund').click();
  await confirmDialog(page, 'Settled without a refund');
  expect((await getLesson(student, reportedLesson.id)).refundedMinor).toBe(0);
});

test('records a payout of part of the balance', async ({
  openAdminItem,
  server,
  student,
  tutor,
}) => {
  await attendLesson(server, await bookLesson(server, student, tutor, WEDNESDAY_LESSON));
  const page = await openAdminItem(/^Payouts/, /^Fatima Zahra/);
  await getButton(page, 'Record a payout').click();
  await page.getByLabel('Amount (USD)').fill('5,50');
  await page.getByLabel('Transfer reference').fill('Transfer 42');
  await confirmDialog(page, 'Payout recorded');
  await expect(getVisibleText(page, 'Owed $2.50')).toBeVisible();
});

test("marks a deleted tutor's balance as paid", async ({ openPhone, server, student, tutor }) => {
  await attendLesson(server, await bookLesson(server, student, tutor, WEDNESDAY_LESSON));
  await tutor.api.delete('/me').expect(204);
  const { user } = await signInAdministrator(server);
  const page = await openPhone('/learn', { email: user.email });
  await getButton(page, /^Administration/).click();
  await getButton(page, /^Owed \$8/).click();
  await confirmDialog(page, 'Payout recorded');
  await expect(getButton(page, /^Owed/)).toBeHidden();
});
