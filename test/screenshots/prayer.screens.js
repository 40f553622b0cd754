import { TEST_LOGINS } from '../../dev/testLogins.js';
import { getButton, pressLastButton } from '../support/pageControls.js';
import { LONDON, TROMSO, ZURICH } from '../support/prayerLocations.js';
import { openPrayerPhone } from '../support/prayerSteps.js';
import { expect, test } from '../support/screenshotFixtures.js';

const ON_TIME = { on: true, offsetMin: 0 };
const LONDON_PHONE = {
  now: '2027-01-08T12:41:00Z',
  permission: 'granted',
  settings: {
    location: LONDON,
    reminders: {
      fajr: { on: true, offsetMin: -10 },
      dhuhr: ON_TIME,
      asr: ON_TIME,
      maghrib: ON_TIME,
    },
  },
};

async function openSheet(page, t, buttonName) {
  await pressLastButton(page, buttonName);
  await expect(getButton(page, t('close'))).toBeInViewport();
}

async function closeSheet(page, t) {
  await pressLastButton(page, t('close'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('prayer times', async ({ openPhone, captureScreen, t }) => {
  const page = await openPrayerPhone(openPhone, '/prayer', LONDON_PHONE);
  await page.getByText(t('prayer:names.lastThird')).waitFor();
  await captureScreen(page, 'prayer');

  await openSheet(page, t, t('prayer:names.fajr'));
  await captureScreen(page, 'prayer-reminder');
  await closeSheet(page, t);

  await openSheet(page, t, t('prayer:hijri.months.7'));
  await captureScreen(page, 'prayer-calendar');
  await closeSheet(page, t);

  await page.getByRole('tab', { name: t('tabs.Read') }).click();
  await captureScreen(page, 'prayer-home-card');
});

test('prayer settings', async ({ openPhone, captureScreen, t }) => {
  const page = await openPrayerPhone(openPhone, '/prayer/settings', {
    ...LONDON_PHONE,
    email: TEST_LOGINS.parent.email,
  });
  await page.getByText(t('prayer:asr.title')).waitFor();
  await captureScreen(page, 'prayer-settings');

  for (const [textKey, name] of [
    ['method', 'prayer-method'],
    ['corrections', 'prayer-corrections'],
    ['timeZone', 'prayer-time-zone'],
  ]) {
    await openSheet(page, t, t(`prayer:${textKey}.title`));
    await captureScreen(page, name);
    await closeSheet(page, t);
  }

  await pressLastButton(page, t('prayer:notifications.title'));
  await captureScreen(page, 'prayer-notifications');
});

test('choosing a location', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/prayer');
  await page.getByText(t('prayer:empty.message')).waitFor();
  await captureScreen(page, 'prayer-empty');

  await pressLastButton(page, t('prayer:empty.action'));
  await pressLastButton(page, t('prayer:location.useDevice'));
  await captureScreen(page, 'prayer-location');

  await page.getByRole('searchbox').fill('zzqxvw');
  await captureScreen(page, 'prayer-location-no-results');

  await pressLastButton(page, t('prayer:coordinates.title'));
  await page.getByRole('textbox', { name: t('prayer:coordinates.lat.label') }).fill('121.42');
  await page.getByRole('textbox', { name: t('prayer:coordinates.lng.label') }).fill('39.83');
  await pressLastButton(page, t('prayer:coordinates.submit'));
  await captureScreen(page, 'prayer-coordinates');
});

test('a polar day with notifications denied', async ({ openPhone, captureScreen, t }) => {
  const page = await openPrayerPhone(openPhone, '/prayer', {
    settings: { location: TROMSO },
    now: '2027-06-21T18:00:00Z',
    permission: 'denied',
  });
  await pressLastButton(page, t('prayer:calendar.nextDay'));
  await captureScreen(page, 'prayer-denied');

  await page.getByText(t('prayer:methods.MWL')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'prayer-polar');
});

test('a night on which Isha passes Midnight', async ({ openPhone, captureScreen, t }) => {
  const page = await openPrayerPhone(openPhone, '/prayer', {
    settings: { location: ZURICH },
    now: '2027-06-21T18:00:00Z',
  });
  await page.getByText(t('prayer:lateIshaNotice')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'prayer-late-isha');
});
