import { SCHEDULED_NOTIFICATIONS_KEY } from '../../dev/browser/storedNotifications.js';
import { submitCheckoutPage, test } from '../support/bookingSteps.js';
import { expect } from '../support/browserFixtures.js';
import { bookLesson, createBooking, createStudent, createTutor } from '../support/marketplace.js';
import { getButton, getVisibleText, pressDialogButton } from '../support/pageControls.js';
import { completeSignIn } from '../support/signInSteps.js';

const WEDNESDAY_START_AT = '2028-03-15T17:00:00.000Z';

function getTutorPath(tutor) {
  return `/tutors/${tutor.user.id}`;
}

/** Starts on Tutor Detail, and ends on the booking form for Wednesday at 17:00 in London. */
async function chooseWednesdaySlot(page) {
  await page.getByRole('radio', { name: /Wednesday,? 15 March/ }).click();
  await page.getByRole('radio', { name: '17:00, 19:00 for Fatima Zahra' }).click();
  await getButton(page, 'Book lesson').click();
}

async function payAndConfirm(page, payLabel, expectedHeading) {
  await getButton(page, payLabel).click();
  await submitCheckoutPage(page, 'Approve');
  await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
}

async function enterChild(page, label) {
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await page.getByLabel('Learner’s name').fill(label);
}

async function listUpcomingLessons(student) {
  return (await student.api.get('/lessons?period=upcoming')).body.lessons;
}

function listCapturedAmounts(server) {
  return server.context.paymentService.listPayments().map(({ capturedMinor }) => capturedMinor);
}

test('a guest who chooses a slot', async ({ openPhone, server, tutor }) => {
  const page = await openPhone(getTutorPath(tutor));
  await chooseWednesdaySlot(page);

  await test.step('is asked to sign in', async () => {
    await expect(page.getByRole('heading', { name: 'Sign in to continue' })).toBeVisible();
  });

  await test.step('returns to the same slot', async () => {
    await completeSignIn(page, server, 'khadija@example.com', 'Khadija Ali');
    await expect(getButton(page, /^Wed,? 15 Mar, 17:00/)).toBeVisible();
    await expect(getVisibleText(page, /Free cancellation until Tue,? 14 Mar, 17:00/)).toBeVisible();
  });

  await test.step('has booked nothing', async () => {
    expect(await server.context.database.models.Booking.count()).toBe(0);
  });
});

test('books and charges only the first of two students who pay for one slot', async ({
  openPhone,
  server,
  tutor,
  student,
}) => {
  const secondStudent = await createStudent(server, { tz: 'Europe/London' });
  const firstPage = await openPhone(getTutorPath(tutor), { email: student.user.email });
  const secondPage = await openPhone(getTutorPath(tutor), { email: secondStudent.user.email });
  await Promise.all([chooseWednesdaySlot(firstPage), chooseWednesdaySlot(secondPage)]);
  await getButton(secondPage, 'Pay $8').waitFor();

  await payAndConfirm(firstPage, 'Pay $8', 'Lesson booked');
  await getButton(secondPage, 'Pay $8').click();

  await expect(getVisibleText(secondPage, 'Slot no longer available')).toBeVisible();
  expect(await listUpcomingLessons(student)).toMatchObject([{ state: 'booked' }]);
  expect(await listUpcomingLessons(secondStudent)).toEqual([]);
  expect(listCapturedAmounts(server)).toEqual([800]);
});

test('lists a lesson with its time left, Pay and Cancel after a declined card', async ({
  openPhone,
  server,
  tutor,
  student,
}) => {
  const page = await openPhone(getTutorPath(tutor), { email: student.user.email });
  await chooseWednesdaySlot(page);
  await getButton(page, 'Pay $8').click();
  await submitCheckoutPage(page, 'Decline');
  await expect(page.getByRole('heading', { name: 'Your card was declined' })).toBeVisible();

  await page.goto('/lessons');
  await expect(getVisibleText(page, /1\d:\d\d left to pay/)).toBeVisible();
  await expect(getButton(page, 'Cancel')).toBeEnabled();
  await payAndConfirm(page, 'Pay $8', 'Lesson booked');
  expect(listCapturedAmounts(server)).toEqual([800]);
});

test('offers the same slot again after its hold has expired', async ({
  openPhone,
  server,
  tutor,
  student,
}) => {
  const booking = await createBooking(server, student, tutor, { startAt: WEDNESDAY_START_AT });
  await server.setClock(booking.expiresAt);
  const page = await openPhone(`/lessons/${booking.lessons[0].id}`, { email: student.user.email });
  await getButton(page, 'Book again').click();
  await expect(getButton(page, /^Wed,? 15 Mar, 17:00.*Change$/)).toBeVisible();
});

test('says that the learner has a lesson with another tutor at that time', async ({
  openPhone,
  server,
  tutor,
  student,
}) => {
  await bookLesson(server, student, await createTutor(server), { startAt: WEDNESDAY_START_AT });
  const page = await openPhone(getTutorPath(tutor), { email: student.user.email });
  await chooseWednesdaySlot(page);
  await expect(getVisibleText(page, 'This learner has a lesson then')).toBeVisible();
});

test('says beside the Pay button that a field is invalid', async ({
  openPhone,
  tutor,
  student,
  t,
}) => {
  const page = await openPhone(getTutorPath(tutor), { email: student.user.email });
  await chooseWednesdaySlot(page);
  await page.getByLabel('Goal for the lesson').fill('a'.repeat(501));
  await getButton(page, 'Pay $8').click();
  await expect(getVisibleText(page, t('errors:invalid_input'))).toBeInViewport();
});

test('replaces the confirmation after its lesson is cancelled', async ({
  openPhone,
  tutor,
  student,
}) => {
  const page = await openPhone(getTutorPath(tutor), { email: student.user.email });
  await chooseWednesdaySlot(page);
  await payAndConfirm(page, 'Pay $8', 'Lesson booked');
  await getButton(page, /^Lesson with Fatima Zahra/).click();
  await getButton(page, 'Cancel lesson').click();
  await pressDialogButton(page, 'Cancel lesson');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Lesson cancelled' })).toBeVisible();
});

test('a parent in London books two children with a female tutor in Cairo', async ({
  openPhone,
  server,
  student,
}) => {
  await createTutor(server, { displayName: 'Bilal Qureshi', profile: { gender: 'male' } });
  const page = await openPhone('/learn', { email: student.user.email });
  await getButton(page, 'Find a tutor').first().click();
  await getButton(page, 'Gender').click();
  await page.getByRole('checkbox', { name: 'Female' }).click();
  await getButton(page, 'Show 1 tutor').click();
  await getButton(page, /Fatima Zahra/).click();

  await chooseWednesdaySlot(page);
  await enterChild(page, 'Maryam');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await expect(getVisibleText(page, /Wed,? 29 Mar, 18:00/)).toBeVisible();
  await expect(getVisibleText(page, 'because the clocks change')).toHaveCount(2);
  await payAndConfirm(page, 'Pay $32 for 4 lessons', '4 lessons booked');

  await getButton(page, 'Book another lesson').click();
  await getButton(page, 'Book lesson').click();
  await enterChild(page, 'Yusuf');
  await payAndConfirm(page, 'Pay $8', 'Lesson booked');

  const lessons = await listUpcomingLessons(student);
  expect(lessons.map(({ learner, startAt }) => [learner.label, learner.isChild, startAt])).toEqual([
    ['Maryam', true, '2028-03-15T17:00:00.000Z'],
    ['Yusuf', true, '2028-03-15T17:30:00.000Z'],
    ['Maryam', true, '2028-03-22T17:00:00.000Z'],
    ['Maryam', true, '2028-03-29T17:00:00.000Z'],
    ['Maryam', true, '2028-04-05T17:00:00.000Z'],
  ]);
});

test('a student with five upcoming lessons', async ({ openPhone, server, tutor, student }) => {
  await bookLesson(server, student, tutor, { startAt: WEDNESDAY_START_AT, weekCount: 4 });
  await bookLesson(server, student, tutor, { startAt: '2028-03-16T17:00:00Z' });
  const page = await openPhone(getTutorPath(tutor), { email: student.user.email });

  await test.step("sees the tutor's slots", async () => {
    await expect(page.getByRole('radio', { name: /^17:00/ })).toBeVisible();
  });

  await test.step('sees the limit in place of the Book button', async () => {
    await expect(getVisibleText(page, 'You can have 5 upcoming lessons')).toBeVisible();
    await expect(getButton(page, 'Book lesson')).toBeHidden();
  });
});

test('a free trial', async ({ openPhone, server }) => {
  const tutor = await createTutor(server, {
    profile: { offersTrial: true },
    availability: { minNoticeMinutes: 180 },
  });
  const student = await createStudent(server);
  const page = await openPhone(getTutorPath(tutor), { email: student.user.email });
  await getButton(page, 'Book lesson').click();
  await getButton(page, 'Book for free').click();
  await getButton(page, 'Turn on reminders').click();

  const [lesson] = await listUpcomingLessons(student);

  await test.step('is booked without checkout', async () => {
    expect(lesson).toMatchObject({ state: 'booked', isTrial: true, priceMinor: 0 });
  });

  await test.step('gets its reminder', async () => {
    const readSchedule = () =>
      page.evaluate((key) => localStorage.getItem(key) ?? '', SCHEDULED_NOTIFICATIONS_KEY);
    await expect.poll(readSchedule).toContain(lesson.id);
  });
});

test('changes the length of a lesson on the booking form', async ({
  openPhone,
  tutor,
  student,
}) => {
  const page = await openPhone(getTutorPath(tutor), { email: student.user.email });
  await chooseWednesdaySlot(page);
  await getButton(page, /Change$/).click();
  await page.getByRole('dialog').getByRole('radio', { name: '60 min' }).click();
  await getButton(page, 'Use this time').click();
  await payAndConfirm(page, 'Pay $14', 'Lesson booked');
  expect(await listUpcomingLessons(student)).toMatchObject([{ durationMin: 60 }]);
});

test('books an unverified tutor for an adult only', async ({ openPhone, server, student }) => {
  const tutor = await createTutor(server, { isVerified: false });
  const page = await openPhone(getTutorPath(tutor), { email: student.user.email });
  await getButton(page, 'Book lesson').click();
  await enterChild(page, 'Maryam');
  await expect(getVisibleText(page, 'can teach adults only')).toBeVisible();
  await expect(getButton(page, 'Pay $8')).toBeHidden();

  await page.getByRole('radio', { name: 'Me', exact: true }).click();
  await payAndConfirm(page, 'Pay $8', 'Lesson booked');
});

test('explains that card payments are unavailable without a processor', async ({
  openPhone,
  server,
  tutor,
  student,
}) => {
  server.context.paymentService = null;
  const page = await openPhone(getTutorPath(tutor), { email: student.user.email });
  await getButton(page, 'Book lesson').click();
  await getButton(page, 'Pay $8').click();
  await expect(
    page.getByRole('heading', { name: 'Card payments are not available' }),
  ).toBeVisible();
});

test('recovers from an unreachable server on a retry', async ({ openPhone, server, tutor }) => {
  const page = await openPhone('/learn');
  await server.stopServer();
  await getButton(page, 'Find a tutor').click();
  await expect(page.getByRole('heading', { name: "Can't reach the server" })).toBeVisible();

  await server.restartServer();
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, tutor.user.displayName)).toBeVisible();
});
