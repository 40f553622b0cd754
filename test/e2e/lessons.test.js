import { readFile } from 'node:fs/promises';
import { test } from '../support/bookingSteps.js';
import { expect } from '../support/browserFixtures.js';
import {
  attendLesson,
  bookLesson,
  findPayment,
  getLesson,
  suspendTutor,
} from '../support/marketplace.js';
import { getButton, getVisibleText } from '../support/pageControls.js';

// 30 hours after the server's time.
const START_AT = '2028-03-14T15:00:00.000Z';

const lessonTest = test.extend({
  async lesson({ server, student, tutor }, provideFixture) {
    await provideFixture(await bookLesson(server, student, tutor, { startAt: START_AT }));
  },
  async openLesson({ openPhone, student, lesson }, provideFixture) {
    await provideFixture(() => openPhone(`/lessons/${lesson.id}`, { email: student.user.email }));
  },
});

async function readDownload(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return readFile(await download.path());
}

lessonTest(
  'refunds a lesson that is cancelled 30 hours ahead',
  async ({ openLesson, server, student, lesson }) => {
    const page = await openLesson();
    await getButton(page, 'Cancel lesson').click();
    const dialog = page.getByRole('dialog');
    await expect(dialog).toContainText('You will get a full refund of $8.');
    await getButton(dialog, 'Cancel lesson').click();

    await expect(getVisibleText(page, 'Refunded on 13 March 2028')).toBeVisible();
    expect((await getLesson(student, lesson.id)).state).toBe('cancelled_student');
    expect(findPayment(server, lesson.bookingId).refundedMinor).toBe(800);
  },
);

lessonTest(
  'reschedules a lesson without a second payment',
  async ({ openLesson, server, student, lesson }) => {
    const page = await openLesson();
    await getButton(page, /^Reschedule/).click();
    await page.getByRole('radio', { name: /Thursday,? 16 March/ }).click();
    await page.getByRole('radio', { name: /^18:00/ }).click();
    await getButton(page, 'Move lesson').click();

    await expect(getVisibleText(page, /Thu,? 16 Mar, 18:00 – 18:30/)).toBeVisible();
    expect((await getLesson(student, lesson.id)).startAt).toBe('2028-03-16T18:00:00.000Z');
    expect(server.context.paymentService.listPayments()).toHaveLength(1);
  },
);

test("suggests a lesson's own time of day on another day", async ({
  openPhone,
  server,
  student,
  tutor,
}) => {
  const lesson = await bookLesson(server, student, tutor, { startAt: '2028-03-15T17:00:00Z' });
  const page = await openPhone(`/lessons/${lesson.id}`, { email: student.user.email });
  await getButton(page, /^Reschedule/).click();
  await page.getByRole('radio', { name: /Thursday,? 16 March/ }).click();
  await expect(page.getByRole('radio', { name: /^17:00/ })).toBeChecked();
});

lessonTest('saves a rating with its review', async ({ openLesson, server, student, lesson }) => {
  await attendLesson(server, lesson);
  const page = await openLesson();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Write a review').fill('Clear and kind.');
  await getButton(page, 'Send rating').click();

  await expect(getVisibleText(page, 'Your rating')).toBeVisible();
  await expect
    .poll(() => getLesson(student, lesson.id))
    .toMatchObject({ rating: 4, ratingComment: 'Clear and kind.' });
});

lessonTest(
  'offers the same time of the next week for booking again',
  async ({ openLesson, server, lesson }) => {
    await attendLesson(server, lesson);
    const page = await openLesson();
    await getButton(page, 'Book again').click();
    await expect(getButton(page, /^Tue,? 21 Mar, 15:00/)).toBeVisible();
  },
);

lessonTest(
  'offers other tutors when the tutor cannot be booked again',
  async ({ openLesson, server, tutor }) => {
    await suspendTutor(server, tutor);
    const page = await openLesson();
    await getButton(page, 'Book again').click();
    await getButton(page, 'Find a tutor').click();
    await expect(page.getByRole('searchbox', { name: 'Search by name' })).toBeVisible();
  },
);

lessonTest('shares a calendar event at the time of the lesson', async ({ openLesson }) => {
  const page = await openLesson();
  const calendarFile = await readDownload(page, getButton(page, 'Add to calendar'));
  expect(calendarFile.toString()).toContain('DTSTART:20280314T150000Z');
});

lessonTest('uploads a lesson file and opens it again', async ({ openLesson }) => {
  const page = await openLesson();
  const buffer = Buffer.from('%PDF-1.4\n%%EOF\n');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^Add a file/).click(),
  ]);
  await fileChooser.setFiles({ name: 'Week 1.pdf', mimeType: 'application/pdf', buffer });
  expect(await readDownload(page, getButton(page, /^Week 1\.pdf/))).toEqual(buffer);
});

test('adds, renames and removes a learner', async ({ openPhone, student }) => {
  const page = await openPhone('/learn', { email: student.user.email });
  const saveLabel = async (label) => {
    await page.getByLabel('Learner’s name').fill(label);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  await getButton(page, 'Add a learner').click();
  await saveLabel(' Mariam ');
  await getButton(page, 'Edit Mariam').click();
  await saveLabel('Maryam');
  await expect(page.getByRole('radio', { name: 'Maryam' })).toBeChecked();

  await getButton(page, 'Edit Maryam').click();
  await getButton(page, 'Remove learner').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('radio', { name: 'Me', exact: true })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Maryam' })).toBeHidden();
});
