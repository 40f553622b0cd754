import { listUserRecords } from '../../server/services/account/records.js';
import { expect, test } from '../support/browserFixtures.js';
import { getMushafWord, joinWithoutMedia, prepareLesson } from '../support/callSteps.js';
import { createSurahPlan, getVerseCell, openCurrentSurah } from '../support/hifzSteps.js';
import { createStudent } from '../support/marketplace.js';
import { getButton, getVisibleText, pressButton } from '../support/pageControls.js';
import { setPhoneOffline } from '../support/preview.js';

function expectSyncedKeys(server, { user }, collection, expectedKeys) {
  const listKeys = async () =>
    (await listUserRecords(server.context, { userId: user.id, collection })).map(({ key }) => key);
  return expect.poll(listKeys).toEqual(expectedKeys);
}

async function expireSession(server, page, user) {
  const { models, runTransaction } = server.context.database;
  await runTransaction((transaction) =>
    models.Session.destroy({ where: { userId: user.id }, transaction }),
  );
  await page.reload();
  await page.waitForURL('**/sign-in');
}

test('marking all 6 verses of surah 114 records and shows a milestone', async ({
  server,
  openPhone,
}) => {
  const student = await createStudent(server);
  const page = await openPhone('/hifz', { email: student.user.email });
  await createSurahPlan(page, '114. An-Nas');
  await setPhoneOffline(page, true);
  await openCurrentSurah(page);
  await getVerseCell(page, 1).click();
  await getVerseCell(page, 6).click();
  await getButton(page, 'Memorised').click();
  await expect(page.getByText('An-Nas is complete')).toBeVisible();
  await getButton(page, 'Continue').click();

  await test.step('the milestone outlasts a verse that is marked as new', async () => {
    await getVerseCell(page, 2).click();
    await getButton(page, 'New').click();
    await getButton(page, 'Back').click();
    await expect(getVisibleText(page, '5 of 6 verses')).toBeVisible();
    await getButton(page, 'Milestones').click();
    await expect(getVisibleText(page, '1 surah completed')).toBeVisible();
    await expect(page.getByRole('button', { name: 'An-Nas' })).toBeVisible();
  });

  await test.step('the milestone reaches the server after reconnecting', async () => {
    await setPhoneOffline(page, false);
    await expectSyncedKeys(server, student, 'hifzMilestones', ['self/114']);
  });
});

test("a learner practises today's new verses", async ({ server, openPhone }) => {
  const { user } = await createStudent(server);
  const page = await openPhone('/hifz', { email: user.email });
  const getGlyphs = (wordKey) => page.getByTestId(`word-${wordKey}`).locator('> *').first();
  await getButton(page, 'Make a plan').click();
  await getButton(page, 'Save plan').click();
  await page.getByRole('button', { name: 'An-Nas 1–3' }).click();

  await test.step('listening docks the player', async () => {
    await getButton(page, 'Play verses').click();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await getButton(page, 'Continue').click();
    await getButton(page, 'Continue').click();
  });

  await test.step('a hint reveals one word', async () => {
    await page.getByTestId('word-114:2:1').click();
    await expect(getGlyphs('114:2:1')).toHaveCSS('opacity', '1');
    await expect(getGlyphs('114:2:2')).toHaveCSS('opacity', '0');
  });

  await test.step('a passing grade completes the stream', async () => {
    await getButton(page, 'Check myself').click();
    await getButton(page, 'Good').click();
    await expect(page.getByRole('button', { name: 'An-Nas 1–3' })).toContainText('Done today');
  });

  await test.step('the plan stays available after the session expires', async () => {
    await expectSyncedKeys(server, { user }, 'hifzVerses', [
      'self/114/1',
      'self/114/2',
      'self/114/3',
    ]);
    await expireSession(server, page, user);
    await page.goto('/hifz');
    await expect(getVisibleText(page, '3 of 564 verses')).toBeVisible();
  });
});

test("the overview opens a long surah's grid at the chosen juz", async ({ server, openPhone }) => {
  const { user } = await createStudent(server);
  const page = await openPhone('/hifz', { email: user.email });
  await createSurahPlan(page, '2. Al-Baqarah');
  await pressButton(page, 'Overview by juz');
  await pressButton(page, 'Juz 2');
  await pressButton(page, 'Al-Baqarah 142–252');
  await expect(getVerseCell(page, 142)).toBeInViewport();
});

test('opening Hifz fetches the plan that was made on another phone', async ({
  server,
  openPhone,
}) => {
  const student = await createStudent(server);
  const { email } = student.user;
  const idlePage = await openPhone('/learn', { email });
  await expectSyncedKeys(server, student, 'preferences', expect.arrayContaining(['script']));
  await createSurahPlan(await openPhone('/hifz', { email }), '114. An-Nas');
  await expectSyncedKeys(server, student, 'hifzPlans', ['self/plan']);
  await getButton(idlePage, /^Hifz/).click();
  await expect(getVisibleText(idlePage, '0 of 6 verses')).toBeVisible();
});

test('a parent switches between children after the session expires', async ({
  server,
  openPhone,
}) => {
  const { api, user } = await createStudent(server);
  for (const label of ['Maryam', 'Yusuf']) {
    await api.post('/me/learners').send({ label, isChild: true });
  }
  const page = await openPhone('/learn', { email: user.email });
  await page.getByRole('radio', { name: 'Maryam' }).click();
  await expireSession(server, page, user);
  await page.goto('/learn');
  await page.getByRole('radio', { name: 'Yusuf' }).click();
  await getButton(page, /^Hifz/).click();
  await getButton(page, 'Make a plan').waitFor();
  await expect(page.getByText('Yusuf').filter({ visible: true })).toBeVisible();
});

test("a tutor's confirmation and correction reach the learner's grid", async ({
  server,
  openPhone,
}) => {
  const { student, openCall } = await prepareLesson({ server, openPhone });
  const studentPage = await openPhone('/hifz', { email: student.user.email });
  await getButton(studentPage, 'Make a plan').click();
  await getButton(studentPage, 'Save plan').click();
  await openCurrentSurah(studentPage);
  await getVerseCell(studentPage, 2).click();
  await getButton(studentPage, 'Memorised').click();
  await expectSyncedKeys(server, student, 'hifzVerses', ['self/114/2']);

  const tutorPage = await openCall('tutor');
  await studentPage.goto(tutorPage.url());
  await Promise.all([joinWithoutMedia(tutorPage), joinWithoutMedia(studentPage)]);
  await getButton(tutorPage, 'Hifz').click();
  await expect(tutorPage.getByText('1 of 564 verses')).toBeVisible();
  await tutorPage.getByRole('button', { name: /New.*An-Nas 1/ }).click();
  await tutorPage.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(tutorPage, 'Hifz').click();
  await getButton(tutorPage, 'Confirm as heard').click();
  await expect(tutorPage.getByText('An-Nas 1 confirmed as heard')).toBeVisible();
  await getButton(tutorPage, 'Close').click();
  await getMushafWord(tutorPage, '114:2:1').click();
  await getButton(tutorPage, 'Forgot').click();
  await expect(getVisibleText(studentPage, 'Forgot')).toBeVisible();

  await studentPage.goto('/hifz');
  await expect(studentPage.getByLabel('Verse 1, New, heard by a tutor')).toBeVisible();
  await expect(studentPage.getByLabel('Verse 2, Needs revision')).toBeVisible();
});
