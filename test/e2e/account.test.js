import { readFile } from 'node:fs/promises';
import { pullPlaylists, pushPlaylist } from '../support/accountSteps.js';
import { readSignInCode } from '../support/apiClient.js';
import { expect, test } from '../support/browserFixtures.js';
import { createPlaylist, playSurah } from '../support/listenSteps.js';
import { bookLesson, createStudent, createTutor } from '../support/marketplace.js';
import {
  getButton,
  getVisibleText,
  pressBack,
  pressButton,
  pressDialogButton,
} from '../support/pageControls.js';
import { LONDON } from '../support/prayerLocations.js';
import { openPrayerPhone } from '../support/prayerSteps.js';
import { setPhoneOffline } from '../support/preview.js';
import { completeSignIn } from '../support/signInSteps.js';
import { postSync } from '../support/syncDevice.js';

const EMAIL = 'khadija@example.com';
const MERGE_QUESTION = 'Add what you saved as a guest?';

test.use({ serverOptions: { shouldSeed: false } });

async function exportData(page, buttonName = 'Export my data') {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

async function openOfflineSettings(openPhone) {
  const page = await openPhone('/settings', { email: EMAIL });
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await setPhoneOffline(page, true);
  return page;
}

async function signOut(page) {
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await expect(page.getByText('You are signed out')).toBeVisible();
}

test('a declined guest merge can be made later', async ({ openPhone, server, t }) => {
  const account = await createStudent(server);
  const page = await openPhone('/listen');
  await createPlaylist(page, t, 'Evening');
  await page.goto('/settings');
  await pressButton(page, 'Sign in');
  await completeSignIn(page, server, account.user.email);
  await pressDialogButton(page, 'Not now');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await pullPlaylists(account)).toEqual([]);

  await pressButton(page, 'Saved here as a guest');
  await pressDialogButton(page, 'Add to my account');
  await expect.poll(() => pullPlaylists(account)).toEqual([{ name: 'Evening' }]);
});

test('asks the merge question of a new user who skips the name', async ({
  openPhone,
  server,
  t,
}) => {
  const page = await openPhone('/listen');
  await createPlaylist(page, t, 'Evening');
  await page.goto('/sign-in');
  await completeSignIn(page, server, EMAIL);
  await page.getByLabel('Your name').waitFor();
  await pressBack(page, t);
  await expect(page.getByText(MERGE_QUESTION)).toBeVisible();
});

test('the merge question waits until the task that needed the account is left', async ({
  openPhone,
  server,
  t,
}) => {
  const page = await openPhone('/listen');
  await createPlaylist(page, t, 'Evening');
  await page.goto('/blocked');
  await completeSignIn(page, server, EMAIL, 'Khadija');
  await expect(page.getByRole('heading', { name: 'Blocked people' })).toBeVisible();
  await expect(page.getByText(MERGE_QUESTION)).toBeHidden();
  await pressBack(page, t);
  await expect(page.getByText(MERGE_QUESTION)).toBeVisible();
});

test('a playlist that is deleted while another phone is offline stays deleted on both', async ({
  openPhone,
  server,
  t,
}) => {
  const account = await createStudent(server);
  const playlist = await pushPlaylist(account, 'Evening');
  const page = await openPhone('/listen', { email: account.user.email });
  await page.getByRole('radio', { name: 'Playlists' }).click();
  await getVisibleText(page, 'Evening').click();
  await setPhoneOffline(page, true);
  await postSync(account, { changes: [{ ...playlist, value: null }] });
  await pressButton(page, 'Playlist options');
  await pressButton(page, 'Rename playlist');
  await page.getByLabel('Playlist name').fill('Night');
  await pressDialogButton(page, 'Save');
  await pressBack(page, t);

  await setPhoneOffline(page, false);
  await expect(page.getByText('No playlists yet')).toBeVisible();
  expect(await pullPlaylists(account)).toEqual([null]);
});

test('signing out warns of unsynced changes', async ({ openPhone, t }) => {
  const page = await openOfflineSettings(openPhone);
  await pressButton(page, 'Script, layout and text size');
  for (const index of [0, 1, 2]) await page.getByRole('switch').nth(index).click();
  await pressBack(page, t);
  await pressButton(page, 'Sign out');
  await expect(page.getByText('3 changes have not been synced')).toBeVisible();
});

test('signing out offline removes the account from the phone', async ({ openPhone, server }) => {
  const page = await openOfflineSettings(openPhone);
  await signOut(page);
  const user = await server.context.database.models.User.findOne();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toMatch(new RegExp(`${user.email}|${user.id}`));
});

test('signing out offline revokes the session on reconnect', async ({ openPhone, server }) => {
  const page = await openOfflineSettings(openPhone);
  await signOut(page);
  await setPhoneOffline(page, false);
  await expect.poll(() => server.context.database.models.Session.count()).toBe(0);
});

test('signing out stops playback', async ({ openPhone }) => {
  const page = await openPhone('/listen', { email: EMAIL });
  await playSurah(page, 78);
  await expect(getButton(page, 'Pause').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Read' }).click();
  await getButton(page, 'Settings').click();
  await signOut(page);
  await expect(getButton(page, 'Pause')).toHaveCount(0);
});

test("the app language becomes the language of the account's emails", async ({
  openPhone,
  server,
}) => {
  const { api, user } = await createStudent(server);
  const page = await openPhone('/settings', { email: user.email });
  await pressButton(page, 'App language');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect.poll(async () => (await api.get('/me')).body.user.appLang).toBe('fr');
});

test("takes the phone's time zone", async ({ openPhone, server }) => {
  const { api, user } = await createStudent(server, { tz: 'Asia/Jakarta' });
  const page = await openPhone('/settings', { email: user.email });
  await pressButton(page, 'Use London time');
  await expect.poll(async () => (await api.get('/me')).body.user.tz).toBe('Europe/London');
});

test('changes the name', async ({ openPhone, server }) => {
  const { api, user } = await createStudent(server);
  const page = await openPhone('/settings', { email: user.email });
  await pressButton(page, 'Your name');
  await page.getByRole('textbox', { name: 'Your name' }).fill(' Umm  Yusuf ');
  await pressDialogButton(page, 'Save');
  await expect.poll(async () => (await api.get('/me')).body.user.displayName).toBe('Umm Yusuf');
});

test("a guest exports the phone's data", async ({ openPhone, t }) => {
  const page = await openPhone('/listen');
  await createPlaylist(page, t, 'Evening');
  await page.goto('/settings');
  expect(await exportData(page)).toMatchObject({
    phone: {
      records: [{ value: { name: 'Evening' } }],
      preferences: { script: 'uthmani' },
    },
    server: null,
  });
});

test('the export includes the saved prayer location', async ({ openPhone }) => {
  const settings = { location: LONDON };
  const page = await openPrayerPhone(openPhone, '/settings', { settings, now: Date.now() });
  expect((await exportData(page)).phone.prayerSettings).toMatchObject(settings);
});

test("offline, an account can still export the phone's data", async ({ openPhone }) => {
  const page = await openOfflineSettings(openPhone);
  await pressButton(page, 'Export my data');
  expect(await exportData(page, 'Export from this phone')).toMatchObject({
    phone: { user: { user: { email: EMAIL } } },
    server: null,
  });
});

test("a student's account deletion", async ({ openPhone, server }) => {
  const student = await createStudent(server);
  const lesson = await bookLesson(server, student, await createTutor(server));
  const page = await openPhone('/settings', { email: student.user.email });
  await pressButton(page, 'Delete account');

  await test.step('shows the refund', async () => {
    await expect(page.getByText('You get $8 back')).toBeVisible();
  });

  await test.step('offers an export', async () => {
    expect((await exportData(page)).server.lessons).toMatchObject([{ id: lesson.id }]);
  });

  await test.step('ends the session', async () => {
    await pressButton(page, 'Delete my account');
    await pressDialogButton(page, 'Delete for good');
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Read' })).toBeVisible();
    await student.api.get('/me').expect(401);
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the web page deletes an account', async ({ page, server }) => {
    const { api, user } = await createStudent(server);
    await page.goto(`${server.url}/delete-account`);
    await page.getByLabel('Email').fill(user.email);
    await pressButton(page, 'Send code');
    await page.getByLabel('Code').waitFor();
    await page.getByLabel('Code').fill(readSignInCode(server.mailbox, user.email));
    await pressButton(page, 'Continue');
    await pressButton(page, 'Delete my account');
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    await api.get('/me').expect(401);
  });
});
