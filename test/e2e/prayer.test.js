import { expect, test } from '../support/browserFixtures.js';
import { getButtonContaining } from '../support/pageControls.js';
import { CAIRO, LONDON, MAKKAH } from '../support/prayerLocations.js';
import { listScheduledNotifications, openPrayerPhone } from '../support/prayerSteps.js';

const NOW = '2027-01-08T12:41:00Z';

test.use({ serverOptions: { shouldSeed: false } });

function getTimeRow(page, prayerName) {
  return getButtonContaining(page, new RegExp(`^${prayerName} .*\\d\\d:\\d\\d$`));
}

function openPrayerTab(openPhone, settings, options) {
  return openPrayerPhone(openPhone, '/prayer', { settings, now: NOW, ...options });
}

test('typed coordinates in Makkah select its method', async ({ openPhone }) => {
  const page = await openPrayerTab(openPhone, {});
  await getButtonContaining(page, 'Choose your location').click();
  await getButtonContaining(page, 'Enter coordinates').click();
  await page.getByLabel('Latitude').fill('21,42');
  await page.getByLabel('Longitude').fill('٣٩٫٨٣');
  await getButtonContaining(page, 'Use these coordinates').click();
  await expect(getButtonContaining(page, 'Umm al-Qura, Makkah · Standard Asr')).toBeVisible();
});

test('the Hanafi school delays Asr', async ({ openPhone }) => {
  const page = await openPrayerTab(openPhone, { location: MAKKAH });
  await expect(getTimeRow(page, 'Asr')).toContainText(/15:\d\d/);
  await getButtonContaining(page, 'Umm al-Qura, Makkah · Standard Asr').click();
  await page.getByRole('radio', { name: 'Hanafi Asr' }).click();
  await getButtonContaining(page, 'Back').click();
  await expect(getTimeRow(page, 'Asr')).toContainText(/16:\d\d/);
});

test('schedules a Fajr reminder 10 minutes before Fajr', async ({ openPhone }) => {
  const page = await openPrayerTab(openPhone, { location: LONDON }, { now: '2027-01-08T03:00Z' });
  await expect(getTimeRow(page, 'Fajr')).toContainText('06:02');
  await page.getByRole('switch', { name: 'Fajr reminder' }).click();
  await getTimeRow(page, 'Fajr').click();
  await page.getByRole('radio', { name: '10 min before' }).click();

  await expect
    .poll(async () => (await listScheduledNotifications(page))[0])
    .toMatchObject({ fireAt: '2027-01-08T05:52:00.000Z', title: 'Fajr in 10 minutes' });
});

test('choosing an offset turns the reminder on', async ({ openPhone }) => {
  const page = await openPrayerTab(openPhone, { location: LONDON });
  await getTimeRow(page, 'Asr').click();
  await page.getByRole('radio', { name: '10 min before' }).click();
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(7);
});

test('tapping a delivered reminder opens the Prayer tab', async ({ openPhone }) => {
  const page = await openPrayerPhone(openPhone, '/notifications', {
    settings: { location: LONDON, reminders: { asr: { on: true, offsetMin: 0 } } },
    permission: 'granted',
    now: NOW,
  });
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(7);
  await page.clock.setSystemTime('2027-01-08T14:00Z');
  await getButtonContaining(page, 'It is time for Asr').click();
  await expect(page.getByRole('tab', { name: 'Prayer', selected: true })).toBeVisible();
});

test('disables the bells until notifications are allowed in the settings', async ({
  openPhone,
}) => {
  const page = await openPrayerTab(openPhone, { location: LONDON }, { permission: 'denied' });
  const bell = page.getByRole('switch', { name: 'Fajr reminder' });
  await expect(bell).toBeDisabled();
  await getButtonContaining(page, 'Open settings').click();
  await expect(bell).toBeEnabled();
});

test("shows Cairo's date, clock and zone on a phone in London", async ({ openPhone }) => {
  const page = await openPrayerTab(openPhone, { location: CAIRO }, { now: '2027-01-08T22:30Z' });
  await expect(page.getByText('Saturday 9 January')).toBeVisible();
  await expect(getButtonContaining(page, 'Cairo time (UTC+2)')).toContainText(
    /Fajr 05:20.*in 4 h 50 min/,
  );
});

test("moving to the phone's location removes the mosque corrections", async ({ openPhone }) => {
  const page = await openPrayerTab(
    openPhone,
    { location: MAKKAH, corrections: { maghrib: -5 } },
    { geolocation: { latitude: 53.8, longitude: -1.76 }, permissions: ['geolocation'] },
  );
  await getButtonContaining(page, /^Makkah/).click();
  await getButtonContaining(page, 'Use my current location').click();
  await expect(getButtonContaining(page, /^Bradford Asr/)).toBeVisible();
  await expect(page.getByText('Adjusted to your mosque')).toBeHidden();
});

test('the calendar', async ({ openPhone }) => {
  const page = await openPrayerTab(openPhone, { location: MAKKAH });

  await test.step('opens a day of Ramadan', async () => {
    await getButtonContaining(page, '30 Rajab 1448 AH').click();
    await getButtonContaining(page, 'Next month').click();
    await page.getByRole('radio', { name: '20 February 2027' }).click();
    await expect(page.getByText('13 Ramadan 1448 AH')).toBeVisible();
  });

  await test.step('returns to today', async () => {
    await getButtonContaining(page, 'Today').click();
    await expect(page.getByText('Friday 8 January')).toBeVisible();
  });
});
