import { seedAudio } from '../../dev/seed/audio.js';
import { expect, test } from '../support/browserFixtures.js';

test.use({ serverOptions: { shouldSeed: false } });

async function scrollUntilVisible(page, locator) {
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('a guest without a connection continues a story after a restart', async ({
  openPhone,
  server,
}) => {
  await server.stopServer();
  const page = await openPhone('/shelf/articles/nuh?blockIndex=10');
  const heading = page.getByRole('heading', { name: 'Waves like mountains' });
  await expect(heading).toBeInViewport();
  await page.waitForFunction(() => Object.keys(localStorage).join().includes('articlePositions'));

  await page.goto('/shelf');
  await page.getByRole('button', { name: /^Continue Nuh and the ark/ }).click();
  await expect(heading).toBeInViewport();
});

test('reading to the end finishes a story and offers the next', async ({ openPhone }) => {
  const page = await openPhone('/shelf/collections/prophets');
  await page.getByRole('button', { name: /^Idris/ }).click();
  const nextStory = page.getByRole('button', { name: /^Nuh and the ark/ });
  await page.getByRole('heading', { name: 'A life in a few lines' }).waitFor();
  await scrollUntilVisible(page, nextStory);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  await nextStory.click();
  await expect(page.getByRole('heading', { name: 'Nuh and the ark' })).toBeInViewport();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('1 of 25 finished')).toBeVisible();
});

test('a search result opens at the matching paragraph', async ({ openPhone }) => {
  const page = await openPhone('/shelf/search');
  await page.getByRole('searchbox').fill('judi');
  await page.getByRole('button', { name: /^Nuh and the ark/ }).click();
  await expect(page.getByText(/^When it was over/)).toBeInViewport();
});

test('a verse in a story opens in the Reader', async ({ openPhone }) => {
  const page = await openPhone('/shelf/articles/nuh?blockIndex=9');
  await page.getByRole('button', { name: 'Open Hud 41 in the Quran' }).click();
  await expect(page.getByTestId('word-11:42:1')).toBeAttached();
});

test('a verse in a guide plays until it is stopped', async ({ openPhone, server }) => {
  await seedAudio(server.context);
  const page = await openPhone('/shelf/articles/how-to-pray?blockIndex=7');
  const recordingResponse = page.waitForResponse(
    (response) => response.request().resourceType() === 'media',
  );
  const playButton = page.getByRole('button', { name: /^Play Al-Fatihah/ });
  await playButton.click();
  expect((await recordingResponse).ok()).toBe(true);

  await page.getByRole('button', { name: /^Stop Al-Fatihah/ }).click();
  await expect(playButton).toBeVisible();
});

test('enlarging the text keeps the reading position', async ({ openPhone }) => {
  const page = await openPhone('/shelf/articles/nuh?blockIndex=10');
  await page.getByRole('button', { name: 'Text size' }).click();
  const increaseButton = page.getByRole('button', { name: 'Increase Text size' });
  while (await increaseButton.isEnabled()) await increaseButton.click();
  await expect(page.getByRole('heading', { name: 'Waves like mountains' })).toBeInViewport();
});
