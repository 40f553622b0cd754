import { findOrCreateTestUser } from '../../dev/seed/testUsers.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { getButton, pressFirstButton } from '../support/pageControls.js';
import { test } from '../support/screenshotFixtures.js';
import { chooseRadio, toggleCheckbox } from '../support/teachingSteps.js';

const TYPED_RATES = { 30: '8', 45: '11,50', 60: '14' };

test('dashboard', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/learn', { email: TEST_LOGINS.tutor.email });
  await page.getByText(t('teaching:waiting.reports', { count: 1 })).waitFor();
  await captureScreen(page, 'teaching-today');
  await chooseRadio(page, t('teaching:earnings.title'));
  await page.getByText(t('teaching:earnings.byMonth')).waitFor();
  await captureScreen(page, 'teaching-earnings');
  await chooseRadio(page, t('teaching:students.title'));
  await page.getByText('Maryam').waitFor();
  await captureScreen(page, 'teaching-students');
  await pressFirstButton(page, 'Maryam');
  await page.getByText('Tires after').waitFor();
  await captureScreen(page, 'teaching-student');

  await page.goto('/teaching/reports');
  await getButton(page, /Zaynab/).waitFor();
  await captureScreen(page, 'teaching-unfinished-reports');
});

test('public profile', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/learn', { email: TEST_LOGINS.tutor.email });
  await pressFirstButton(page, t('teaching:today.publicProfile'));
  await getButton(page, t('tutors:slots.nextWeek')).waitFor();
  await captureScreen(page, 'teaching-public-profile');
});

test('profile editor', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/learn', { email: TEST_LOGINS.tutor.email });
  await pressFirstButton(page, t('teaching:profile.hint'));
  for (const section of ['about', 'prices', 'subjects']) {
    await chooseRadio(page, t(`teaching:profile.sections.${section}`));
    await captureScreen(page, `teaching-profile-${section}`);
  }
  await pressFirstButton(page, t('teaching:certificate.approved.title'));
  await captureScreen(page, 'teaching-certificate');
});

test('availability', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/teaching/availability', { email: TEST_LOGINS.tutor.email });
  await page.getByText(t('teaching:hours.zoneHint')).waitFor();
  await captureScreen(page, 'teaching-hours');
  await chooseRadio(page, t('teaching:availability.sections.rules'));
  await captureScreen(page, 'teaching-booking-rules');
  await chooseRadio(page, t('teaching:availability.sections.blocked'));
  const days = await page.getByRole('checkbox', { disabled: false }).all();
  for (const day of days.slice(0, 4)) await day.click();
  await captureScreen(page, 'teaching-blocked-dates');
  await pressFirstButton(page, t('save'));
  await page.getByText(t('teaching:affected.message')).waitFor();
  await captureScreen(page, 'teaching-affected-lessons');
});

test('becoming a tutor', async ({ openPhone, server, captureScreen, phonePreferences, t }) => {
  await findOrCreateTestUser(server.context, 'student');
  const page = await openPhone('/teaching/start', { email: TEST_LOGINS.student.email });
  const day = new Date(2027, 0, 4).toLocaleDateString(phonePreferences.appLang, {
    weekday: 'long',
  });

  async function finishStep(name) {
    await captureScreen(page, `teaching-start-${name}`);
    await pressFirstButton(page, t('continue'));
  }

  await chooseRadio(page, t('tutors:genders.male'));
  await page
    .getByRole('textbox')
    .fill('I studied recitation in Madinah, and teach adults who are starting from the alphabet.');
  await finishStep('about');

  await toggleCheckbox(page, t('tutors:specialities.tajweed'));
  await toggleCheckbox(page, t('tutors:languages.en'));
  await page.getByRole('textbox').fill('Hafs');
  await finishStep('subjects');

  for (const [minutes, rate] of Object.entries(TYPED_RATES)) {
    await page.getByLabel(t('teaching:profile.rate', { minutes, currency: 'USD' })).fill(rate);
  }
  await finishStep('prices');

  await pressFirstButton(page, t('teaching:hours.add', { day }));
  await captureScreen(page, 'teaching-range');
  await pressFirstButton(page.getByRole('dialog'), t('done'));
  await pressFirstButton(page, t('teaching:hours.copy', { day }));
  await captureScreen(page, 'teaching-copy-day');
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await pressFirstButton(page, t('teaching:hours.copyAction'));
  await finishStep('hours');

  await captureScreen(page, 'teaching-start-preview');
  await pressFirstButton(page, t('teaching:steps.publish'));
  await page.getByText(t('teaching:photo.hint')).waitFor();
  await captureScreen(page, 'teaching-published');
  await pressFirstButton(page, t('teaching:published.action'));
  await captureScreen(page, 'teaching-today-empty');
});

test('administration', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/admin', { email: TEST_LOGINS.administrator.email });

  async function openAndCapture(buttonName, screenName) {
    await pressFirstButton(page, buttonName);
    await page.getByRole('progressbar', { name: t('loading') }).waitFor({ state: 'hidden' });
    await captureScreen(page, screenName);
  }

  await page.getByText(t('admin:home.certificatesHint')).waitFor();
  await captureScreen(page, 'admin-home');
  await openAndCapture(t('admin:home.tutorsHint'), 'admin-tutors');
  await chooseRadio(page, t('admin:statuses.pending'));
  await openAndCapture('Hamza', 'admin-tutor');
  await openAndCapture(t('admin:decisions.approve.action'), 'admin-decision');

  await page.goto('/admin');
  await pressFirstButton(page, t('admin:home.payoutsHint'));
  await openAndCapture('Amina', 'admin-tutor-payouts');
  await openAndCapture(t('admin:payouts.record'), 'admin-payout');

  await page.goto('/admin');
  await openAndCapture(t('admin:home.reportsHint'), 'admin-reports');
  await openAndCapture(t('messages:report.reasons.technical'), 'admin-report');
});
