import { TEST_LOGINS } from '../../dev/testLogins.js';
import { signInUser } from '../support/apiClient.js';
import { submitCheckoutPage } from '../support/bookingSteps.js';
import { getButton, getVisibleText, pressFirstButton } from '../support/pageControls.js';
import { test } from '../support/screenshotFixtures.js';

const AS_PARENT = { email: TEST_LOGINS.parent.email };
const AMINA = TEST_LOGINS.tutor.displayName;

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function closeSheet(page, t) {
  await getButton(page.getByRole('dialog'), t('close')).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('finding a tutor as a guest', async ({ openPhone, server, captureScreen, t }) => {
  const page = await openPhone('/learn');
  await getButton(page, t('tutors:findTutor')).waitFor();
  await captureScreen(page, 'learn-guest');
  await pressFirstButton(page, t('tutors:findTutor'));
  await getVisibleText(page, AMINA).waitFor();
  await captureScreen(page, 'tutors-browse');

  await pressFirstButton(page, t('tutors:filters.title'));
  await captureScreen(page, 'tutors-filters');
  await page.getByRole('checkbox', { name: t('tutors:specialities.tajweed') }).click();
  await closeSheet(page, t);
  await pressFirstButton(page, t('tutors:filters.groups.price'));
  await page.getByRole('checkbox', { name: 'USD' }).click();
  await page.getByLabel(t('tutors:filters.maxPrice', { currency: 'USD' })).fill('8,50');
  await captureScreen(page, 'tutors-filter-price');
  await closeSheet(page, t);
  await pressFirstButton(page, t('tutors:sorts.soonest'));
  await captureScreen(page, 'tutors-sort');
  await closeSheet(page, t);

  await pressFirstButton(page, 'Hamza El Idrissi');
  await getButton(page, t('tutors:bookLesson')).waitFor();
  await captureScreen(page, 'tutor-unverified');
  await pressFirstButton(page, t('back'));
  await page.getByRole('searchbox').fill('zz');
  await page.getByText(t('tutors:browse.noMatchTitle')).waitFor();
  await captureScreen(page, 'tutors-no-match');
  await server.stopServer();
  await page.reload();
  await page.getByText(t('errors:network_unreachable')).last().waitFor();
  await captureScreen(page, 'tutors-offline');
});

test('booking and paying', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/tutors', AS_PARENT);
  await pressFirstButton(page, AMINA);
  await pressFirstButton(page, t('tutors:slots.nextWeek'));
  await captureScreen(page, 'tutor-detail');
  await scrollToHeading(page, t('tutors:reviews.title'));
  await captureScreen(page, 'tutor-reviews');

  await pressFirstButton(page, t('tutors:bookLesson'));
  await page.getByRole('radio', { name: t('tutors:booking.newLearner') }).click();
  await captureScreen(page, 'booking-new-learner');
  await page.getByRole('radio', { name: 'Maryam' }).click();
  await page.getByRole('switch').click();
  await captureScreen(page, 'booking-weekly');
  await pressFirstButton(page, t('tutors:booking.changeTime'));
  await captureScreen(page, 'booking-change-time');
  await page.getByRole('dialog').getByRole('radio').last().click();
  await pressFirstButton(page, t('tutors:booking.useTime'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await page.getByRole('button').last().click();
  await page.frameLocator('iframe').getByRole('heading').waitFor();
  await captureScreen(page, 'checkout-page');
  await submitCheckoutPage(page, 'Decline');
  await page.getByText(t('lessons:payment.declined.title')).waitFor();
  await captureScreen(page, 'checkout-declined');
  const payLabel = await page.getByRole('button').nth(-2).getByText(/24/).textContent();
  await page.goto('/learn');
  await getButton(page, payLabel).waitFor();
  await captureScreen(page, 'learn-unpaid');
  await pressFirstButton(page, payLabel);
  await submitCheckoutPage(page, 'Approve');
  await getButton(page, t('done')).waitFor();
  await captureScreen(page, 'checkout-confirmed');
});

test('a trial, and no payment processor', async ({ openPhone, server, captureScreen, t }) => {
  server.context.paymentService = null;
  const page = await openPhone('/learn', { email: TEST_LOGINS.student.email });
  await page.getByText(t('lessons:welcome.title')).waitFor();
  await captureScreen(page, 'learn-new-student');
  await pressFirstButton(page, t('tutors:findTutor'));
  await pressFirstButton(page, 'Sadia Karim');
  await pressFirstButton(page, t('tutors:bookLesson'));
  await getButton(page, t('tutors:booking.bookFree')).waitFor();
  await captureScreen(page, 'booking-trial');
  await page.getByRole('switch').click();
  await page.getByRole('button').last().click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'booking-payments-unavailable');
});

test('the Learn tab and lessons', async ({ openPhone, server, captureScreen, t }) => {
  const { api } = await signInUser(server, AS_PARENT.email);
  const { body } = await api.get('/lessons?period=upcoming');
  await api
    .post(`/lessons/${body.lessons.at(-1).id}/files`)
    .attach('file', Buffer.from('%PDF-1.4\n'.repeat(9000)), 'Letter chart.pdf');

  const page = await openPhone('/learn', AS_PARENT);
  await page.getByText(t('lessons:rating.prompt')).waitFor();
  await page.getByRole('radio', { name: 'Yusuf' }).waitFor();
  await captureScreen(page, 'learn');
  await pressFirstButton(page, t('lessons:learners.addTitle'));
  await captureScreen(page, 'learner-add');
  await closeSheet(page, t);
  await page.getByRole('radio', { name: 'Yusuf' }).click();
  await pressFirstButton(page, t('lessons:learners.edit', { name: 'Yusuf' }));
  await captureScreen(page, 'learner-edit');
  await closeSheet(page, t);

  await pressFirstButton(page, t('lessons:list.titles.student'));
  await getButton(page, t('cancel')).first().waitFor();
  await captureScreen(page, 'lessons-upcoming');
  await pressFirstButton(page, 'Yusuf');
  await page.getByText('Letter chart.pdf').waitFor();
  await captureScreen(page, 'lesson-booked');
  await scrollToHeading(page, t('lessons:receipt.title'));
  await captureScreen(page, 'lesson-receipt');
  await pressFirstButton(page, t('lessons:reschedule.title'));
  await pressFirstButton(page, t('tutors:slots.nextWeek'));
  await captureScreen(page, 'lesson-reschedule');
  await pressFirstButton(page, t('back'));
  await pressFirstButton(page, t('lessons:cancel.action'));
  await captureScreen(page, 'lesson-cancel');
  await getButton(page.getByRole('dialog'), t('lessons:cancel.action')).click();
  await page.getByRole('status').waitFor();

  await page.goto('/lessons');
  await page.getByRole('radio', { name: t('lessons:list.past.label') }).click();
  await getButton(page, t('lessons:rating.action')).waitFor();
  await captureScreen(page, 'lessons-past');
  await getButton(page, t('lessons:rating.action')).click();
  await page.getByRole('radio', { name: t('tutors:reviews.stars', { count: 4 }) }).click();
  await captureScreen(page, 'lesson-rate');
  await pressFirstButton(page, t('messages:report.title'));
  await page.getByRole('radio', { name: t('messages:report.reasons.technical') }).click();
  await captureScreen(page, 'problem-report');
  await pressFirstButton(page, t('messages:report.submit'));
  await getButton(page, t('done')).waitFor();
  await captureScreen(page, 'problem-report-sent');
});

test("a tutor's bookings", async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/lessons?role=tutor', { email: TEST_LOGINS.tutor.email });
  await getButton(page, /Yusuf/).waitFor();
  await captureScreen(page, 'lessons-tutor');
  await pressFirstButton(page, 'Yusuf');
  await page.getByText(t('lessons:files.add')).waitFor();
  await captureScreen(page, 'lesson-tutor');
});

test('messages and blocking', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/messages', AS_PARENT);
  await getVisibleText(page, AMINA).waitFor();
  await captureScreen(page, 'messages');
  await pressFirstButton(page, AMINA);
  await page.getByLabel(t('messages:thread.placeholder')).waitFor();
  await captureScreen(page, 'messages-thread');
  await pressFirstButton(page, t('messages:safetyMenu'));
  await captureScreen(page, 'messages-safety-menu');
  await pressFirstButton(page, t('messages:block.action', { name: AMINA }));
  await getButton(page, t('messages:block.confirm')).click();
  await page.getByText(t('messages:thread.closed')).waitFor();
  await page.goto('/blocked');
  await getVisibleText(page, AMINA).waitFor();
  await captureScreen(page, 'blocked-people');
});
