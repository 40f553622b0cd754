import { expect, test } from '../support/browserFixtures.js';
import { getButton, pressButton, pressDialogButton } from '../support/pageControls.js';

const BUNDLED_WORK_TITLE = 'Al-Mukhtasar';
// This work comes from an npm package, so the tests need no pinned content file.
const DOWNLOADABLE_WORK_TITLE = 'Jalalain';

test.use({ serverOptions: { shouldSeed: false } });

function openTafsir(page) {
  return getButton(page.getByTestId('verse-112:1'), 'Tafsir').click();
}

function getSheet(page, workTitle) {
  return page.getByRole('dialog', { name: `Tafsir · ${workTitle}` });
}

async function openDownloadOffer(openPhone) {
  const page = await openPhone('/reader/112:1');
  await openTafsir(page);
  await page.getByRole('radio', { name: DOWNLOADABLE_WORK_TITLE }).click();
  return page;
}

async function openDownloadedWork(openPhone) {
  const page = await openDownloadOffer(openPhone);
  await pressButton(page, 'Download');
  await page.getByRole('heading', { name: 'Al-Ikhlas 1' }).waitFor();
  return page;
}

test('the entry before the first verse is in the previous surah', async ({ openPhone }) => {
  const page = await openDownloadedWork(openPhone);
  await pressDialogButton(page, 'Previous');
  await expect(page.getByRole('heading', { name: 'Al-Masad 5' })).toBeVisible();
});

test('reopens at a downloaded work without the server', async ({ openPhone, server }) => {
  const page = await openDownloadedWork(openPhone);
  await server.stopServer();
  await page.reload();
  await openTafsir(page);
  await expect(getSheet(page, DOWNLOADABLE_WORK_TITLE)).toContainText('Al-Ikhlas 1');
});

test('reopens at the bundled work when the chosen one was not downloaded', async ({
  openPhone,
}) => {
  const page = await openDownloadOffer(openPhone);
  await pressDialogButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await openTafsir(page);
  await expect(getSheet(page, BUNDLED_WORK_TITLE)).toBeVisible();
});
