import { submitCheckoutPage, test } from '../support/bookingSteps.js';
import { expect } from '../support/browserFixtures.js';
import { attendLesson, bookLesson, createStudent, getLesson } from '../support/marketplace.js';
import { getButton, getVisibleText } from '../support/pageControls.js';
import { createSamplePhoto } from '../support/sampleFiles.js';
import {
  chooseRadio,
  getOwnProfile,
  pickFile,
  toggleCheckbox,
  WEDNESDAY_LESSON,
} from '../support/teachingSteps.js';

/** Starts in the sheet of a range. */
async function enterRange(page, startTime, endTime) {
  const hours = page.getByRole('radiogroup', { name: 'Hour', exact: true });
  await chooseRadio(hours, startTime);
  await chooseRadio(page, /^Until/);
  await chooseRadio(hours, endTime);
  await getButton(page, 'Done').click();
}

async function publishProfile(page) {
  await chooseRadio(page, 'Female');
  await page.getByLabel('Bio', { exact: true }).fill('I teach Tajweed to adults.');
  await getButton(page, 'Continue').click();

  await toggleCheckbox(page, 'Tajweed');
  await toggleCheckbox(page, 'French');
  await getButton(page, 'Continue').click();

  await chooseRadio(page, 'EUR');
  await page.getByLabel('30-minute lesson').fill('12,50');
  await page.getByLabel('45-minute lesson').fill('17');
  await page.getByLabel('60-minute lesson').fill('22');
  await getButton(page, 'Continue').click();

  await getButton(page, 'Add hours on Tuesday').click();
  await enterRange(page, '18:00', '20:00');
  await getButton(page, 'Copy Tuesday to other days').click();
  await toggleCheckbox(page, 'Wednesday');
  await getButton(page, 'Copy hours').click();
  await getButton(page, 'Continue').click();

  await getButton(page, 'Publish profile').click();
}

async function openProfileEditor(openPhone, tutor) {
  const page = await openPhone('/learn', { email: tutor.user.email });
  await getButton(page, /^Tutor profile/).click();
  return page;
}

test('publishes a new tutor whose slot a student then books', async ({
  openPhone,
  server,
  student,
}) => {
  const { user } = await createStudent(server, { displayName: 'Nadia Amrani', tz: 'Europe/Paris' });
  const tutorPage = await openPhone('/learn', { email: user.email });
  await getButton(tutorPage, /^Become a tutor/).click();
  await publishProfile(tutorPage);
  await getButton(tutorPage, 'Go to Teaching').click();
  await expect(getVisibleText(tutorPage, 'No lessons booked')).toBeVisible();

  const studentPage = await openPhone(`/tutors/${user.id}`, { email: student.user.email });
  await chooseRadio(studentPage, /Wednesday,? 15 March/);
  await chooseRadio(studentPage, '17:00, 18:00 for Nadia Amrani');
  await getButton(studentPage, 'Book lesson').click();
  await getButton(studentPage, /^Pay €12\.50/).click();
  await submitCheckoutPage(studentPage, 'Approve');
  await expect
    .poll(async () => (await student.api.get('/lessons')).body.lessons)
    .toMatchObject([{ tutorId: user.id, state: 'booked', priceMinor: 1250 }]);
});

test('stays on a step that has an invalid field', async ({ openPhone, student }) => {
  const page = await openPhone('/teaching/start', { email: student.user.email });
  await chooseRadio(page, 'Female');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Please fill this in.')).toBeVisible();
  await expect(page.getByText('Step 1 of 5')).toBeVisible();
});

test('a lesson that falls outside edited hours', async ({ openPhone, server, tutor, student }) => {
  const lesson = await bookLesson(server, student, tutor, WEDNESDAY_LESSON);
  const page = await openPhone('/teaching/availability', { email: tutor.user.email });
  await getButton(page, 'Wednesday, 17:00 – 21:00').click();
  await enterRange(page, '22:00', '02:00');
  await getButton(page, 'Save').click();

  await test.step('is listed', async () => {
    await expect(page.getByText('1 lesson is outside your new hours')).toBeVisible();
    await expect(getButton(page, /^Maryam/)).toBeVisible();
  });

  await test.step('stays booked', async () => {
    expect((await getLesson(student, lesson.id)).state).toBe('booked');
  });
});

test('saves a blocked date, the buffer and the minimum notice', async ({ openPhone, tutor }) => {
  const page = await openPhone('/teaching/availability', { email: tutor.user.email });
  await chooseRadio(page, 'Days off');
  await toggleCheckbox(page, '16 March 2028');
  await chooseRadio(page, 'Booking');
  await chooseRadio(page, '10 min');
  await chooseRadio(page, '24 h');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Availability saved')).toBeVisible();
  const { body } = await tutor.api.get('/me/availability');
  expect(body.availability).toMatchObject({
    blockedDates: ['2028-03-16'],
    bufferMinutes: 10,
    minNoticeMinutes: 1440,
  });
});

test('says on the dashboard that the listing is paused', async ({ openPhone, tutor }) => {
  const page = await openProfileEditor(openPhone, tutor);
  await page.getByRole('switch', { name: 'Taking bookings' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Your listing is paused')).toBeVisible();
});

test("shows the open slots on the tutor's own public profile", async ({ openPhone, tutor }) => {
  const page = await openPhone('/learn', { email: tutor.user.email });
  await getButton(page, 'How students see you').click();
  await expect(page.getByRole('radio', { name: '17:00', exact: true })).toBeVisible();
  await expect(getButton(page, 'Book lesson')).toBeHidden();
});

test('uploads a photo and a certificate', async ({ openPhone, tutor }) => {
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createSamplePhoto() };
  const page = await openProfileEditor(openPhone, tutor);
  await pickFile(page, getButton(page, /^Add a photo/), file);
  await expect(getButton(page, /^Change photo/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    512,
  );

  await chooseRadio(page, 'Subjects');
  await getButton(page, /^Get verified/).click();
  await pickFile(page, getButton(page, 'Choose a photo'), file);
  await expect(page.getByRole('dialog').getByText('Certificate under review')).toBeVisible();
  expect((await getOwnProfile(tutor)).certificateMimeType).toBe('image/jpeg');
});

test("shows the notes of a past lesson in the student's history", async ({
  openPhone,
  server,
  tutor,
  student,
}) => {
  const lesson = await bookLesson(server, student, tutor, WEDNESDAY_LESSON);
  await attendLesson(server, lesson);
  const report = { grade: 'good', tutorNote: 'A clear reading.', privateNote: 'Tires quickly.' };
  await tutor.api.put(`/lessons/${lesson.id}/report`).send(report).expect(200);

  const page = await openPhone('/learn', { email: tutor.user.email });
  await chooseRadio(page, 'Students');
  await getButton(page, /^Maryam/).click();
  await expect(page.getByText(report.tutorNote)).toBeVisible();
  await expect(page.getByText(report.privateNote)).toBeVisible();
});
