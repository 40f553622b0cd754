import { submitCheckoutPage, test } from '../support/bookingSteps.js';
import { expect } from '../support/browserFixtures.js';
import {
  expectIncomingVideo,
  expectPointer,
  getMushafWord,
  joinCall,
} from '../support/callSteps.js';
import { getButton, getVisibleText } from '../support/pageControls.js';
import { completeSignIn } from '../support/signInSteps.js';

const LESSON_START = '2028-03-15T17:00:00Z';
const LESSON_END = '2028-03-15T17:30:00Z';
const TUTOR_NOTE = 'A confident first lesson.';

test('a student signs in, books, pays, takes a live lesson and rates it', async ({
  openPhone,
  server,
  tutor,
}) => {
  const studentPage = await openPhone(`/tutors/${tutor.user.id}`);

  await test.step('the student signs in, books and pays', async () => {
    await studentPage.getByRole('radio', { name: /Wednesday,? 15 March/ }).click();
    await studentPage.getByRole('radio', { name: /^17:00/ }).click();
    await getButton(studentPage, 'Book lesson').click();
    await completeSignIn(studentPage, server, 'khadija@example.com', 'Khadija Ali');
    await getButton(studentPage, 'Pay $8').click();
    await submitCheckoutPage(studentPage, 'Approve');
    await expect(studentPage.getByRole('heading', { name: 'Lesson booked' })).toBeVisible();
  });

  await server.setClock(LESSON_START);
  const [lesson] = (await tutor.api.get('/lessons')).body.lessons;
  const lessonPath = `/lessons/${lesson.id}`;
  const [tutorPage] = await Promise.all([
    openPhone(lessonPath, { email: tutor.user.email }),
    studentPage.goto(lessonPath),
  ]);

  await test.step('video frames are decoded on both sides', async () => {
    await getButton(tutorPage, 'Start lesson').click();
    await getButton(studentPage, 'Join lesson').click();
    await Promise.all([joinCall(tutorPage), joinCall(studentPage)]);
    await expectIncomingVideo(tutorPage, studentPage);
  });

  await test.step('the pointer and a correction reach the student', async () => {
    await getMushafWord(tutorPage, '1:2:1').click();
    await expectPointer(studentPage, '1:2:1');
    await getButton(tutorPage, 'Letter').click();
    await expect(getVisibleText(studentPage, 'Clear mistake · 1:2')).toBeVisible();
  });

  await test.step('the tutor ends the lesson and sends the report', async () => {
    await server.setClock(LESSON_END);
    await getButton(tutorPage, 'End lesson').click();
    await getButton(tutorPage.getByRole('dialog'), 'End lesson').click();
    await tutorPage.getByRole('radio', { name: 'Good' }).click();
    await tutorPage.getByLabel('Note for the student').fill(TUTOR_NOTE);
    await getButton(tutorPage, 'Send report').click();
    await expect(getButton(tutorPage, 'Edit report')).toBeVisible();
  });

  await test.step("the student's rating updates the tutor's profile", async () => {
    await studentPage.getByRole('radio', { name: '4 stars' }).click();
    await getButton(studentPage, 'Send rating').click();
    await expect(getVisibleText(studentPage, 'Your rating')).toBeVisible();
    const getProfile = async () => (await tutor.api.get(`/tutors/${tutor.user.id}`)).body.tutor;
    await expect.poll(getProfile).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  await test.step('the report has the note and the corrected word', async () => {
    await studentPage.getByRole('button', { name: 'See the full report' }).click();
    await expect(getVisibleText(studentPage, TUTOR_NOTE)).toBeVisible();
    await expect(studentPage.getByTestId('word-1:2:1')).toBeVisible();
  });
});
