import { addMinutes } from '@rehal/domain/time';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { signInUser } from '../support/apiClient.js';
import { submitCheckoutPage } from '../support/bookingSteps.js';
import { getButton, getVisibleText } from '../support/pageControls.js';
import { test } from '../support/screenshotFixtures.js';

const AS_PARENT = { email: TEST_LOGINS.parent.email };

test('all reviews, then a payment without a reply', async ({
  openPhone,
  server,
  captureScreen,
  t,
}) => {
  const { user: tutor } = await signInUser(server, TEST_LOGINS.tutor.email);
  const page = await openPhone(`/tutors/${tutor.id}/reviews`, AS_PARENT);
  await page
    .getByLabel(t('tutors:reviews.stars', { count: 5 }))
    .last()
    .waitFor();
  await captureScreen(page, 'tutor-all-reviews');

  server.context.paymentService.capturePayment = async () => ({ status: 'pending' });
  await page.goto(`/tutors/${tutor.id}`);
  await getButton(page, t('tutors:slots.nextWeek')).click();
  await getButton(page, t('tutors:bookLesson')).click();
  await page.getByRole('radio', { name: 'Maryam' }).click();
  await captureScreen(page, 'booking-single');
  await page.getByRole('button').last().click();
  await submitCheckoutPage(page, 'Approve');
  await getButton(page, t('lessons:payment.check')).waitFor();
  await captureScreen(page, 'checkout-unknown');

  await server.setClock(addMinutes(server.context.clock.getNow(), 16));
  await page.getByText(t('lessons:payment.expiredTitle')).waitFor();
  await captureScreen(page, 'checkout-expired');
});

test('a lesson that nobody joined', async ({ openPhone, server, captureScreen, t }) => {
  const { api } = await signInUser(server, AS_PARENT.email);
  const [lesson] = (await api.get('/lessons?period=upcoming')).body.lessons;
  await server.setClock(lesson.joinClosesAt);
  const page = await openPhone(`/lessons/${lesson.id}`, AS_PARENT);
  await getVisibleText(page, t('lessons:detail.outcomes.missed')).waitFor();
  await captureScreen(page, 'lesson-missed');
});

test('a child and an unverified tutor', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/tutors', AS_PARENT);
  await page.getByRole('searchbox').fill('Hamza');
  await getButton(page, /Hamza El Idrissi/).click();
  await getButton(page, t('tutors:bookLesson')).click();
  await page.getByRole('radio', { name: 'Maryam' }).click();
  await captureScreen(page, 'booking-child-refused');
});
