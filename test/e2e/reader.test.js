import { expect, test } from '../support/browserFixtures.js';
import { SMALL_PHONE_VIEWPORT } from '../support/chromium.js';
import { getButton, longPressWord, waitForScrollIdle } from '../support/pageControls.js';
import { setPhoneOffline } from '../support/preview.js';
import { findPrintedLine } from '../support/printedPageSteps.js';
import {
  INDOPAK_SKIP_REASON,
  IS_INDOPAK_INSTALLED,
  listWordRows,
} from '../support/quranContent.js';

test.use({ serverOptions: { shouldSeed: false } });

async function chooseSetting(page, name) {
  await getButton(page, 'Reader settings').click();
  await page.getByRole('radio', { name }).click();
  await getButton(page, 'Back').click();
}

/** Drags horizontally between two fractions of the element's width. */
async function dragAcross(page, locator, startFraction, endFraction) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * startFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * endFraction, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('redraws in IndoPak at size 40, also after a restart', async ({ openPhone }) => {
  test.skip(!IS_INDOPAK_INSTALLED, INDOPAK_SKIP_REASON);
  const [firstWord] = await listWordRows('1:1');
  const page = await openPhone('/reader/1:1');
  await getButton(page, 'Reader settings').click();
  // The slider runs from 18 to 48.
  await dragAcross(page, page.getByRole('slider', { name: 'Text size' }), 10 / 30, 22 / 30);
  await page.getByRole('radio', { name: 'IndoPak' }).click();
  await getButton(page, 'Back').click();

  const glyphs = page.getByTestId('word-1:1:1').getByText(firstWord.text_indopak);
  await expect(glyphs).toHaveCSS('font', /^40px .*indopak/);
  await page.reload();
  await expect(glyphs).toHaveCSS('font', /^40px .*indopak/);
});

test('opens at 2:255 and keeps it in view in every layout', async ({ openPhone }) => {
  const page = await openPhone('/search');
  await page.getByRole('searchbox').fill('٢:٢٥٥');
  await page.getByRole('button', { name: 'Al-Baqarah 255' }).click();
  await expect(page.getByTestId('verse-2:254')).toBeAttached();
  await expect(page.getByTestId('word-2:255:1')).toBeInViewport();

  await chooseSetting(page, 'Printed page');
  await expect(await findPrintedLine(page, '2:255:1')).toBeInViewport();
  for (const layout of ['Word by word', 'Verse cards']) {
    await chooseSetting(page, layout);
    await expect(page.getByTestId('word-2:255:1')).toBeInViewport({ ratio: 0.9 });
  }
});

test('keeps the verse in view when the window becomes narrower', async ({ openPhone }) => {
  const page = await openPhone('/reader/2:255');
  await expect(page.getByTestId('verse-2:254')).toBeAttached();
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await waitForScrollIdle(page);
  await expect(page.getByTestId('word-2:255:1')).toBeInViewport();
});

test('keeps the scrolled position after a visit to the settings', async ({ openPhone }) => {
  const page = await openPhone('/reader/2:1');
  await page.getByTestId('verse-2:1').hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByTestId('reader-title')).toContainText('page 3');
  const card = page.getByTestId('verse-2:8');
  await card.hover();
  const expectedBox = await card.boundingBox();
  await chooseSetting(page, 'Sepia');
  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test('the settings say that the printed page has no captions', async ({ openPhone }) => {
  const page = await openPhone('/reader-settings', { preferences: { layout: 'page' } });
  await expect(page.getByText('Not shown on the printed page')).toHaveCount(2);
});

test('a link renders the tabs only after going back to them', async ({ openPhone }) => {
  const page = await openPhone('/reader/1:1');
  const listenTab = page.getByRole('tab', { name: 'Listen', includeHidden: true });
  await page.getByTestId('word-1:1:1').waitFor();
  await expect(listenTab).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(listenTab).toBeVisible();
});

test('a swipe deletes a bookmark that a long press created', async ({ openPhone }) => {
  const page = await openPhone('/reader/67:12');
  await longPressWord(page, '67:12:1');
  await getButton(page, 'Bookmark here').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Bookmarks').click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await dragAcross(page, page.getByRole('button', { name: 'Al-Mulk 12' }), 0.9, 0.1);
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
});

test('downloads the French translation once and reads it without the server', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone('/reader/1:1', { preferences: { appLang: 'fr' } });
  await expect(page.getByTestId('verse-1:2')).toContainText('Louange');
  await server.stopServer();
  await page.reload();
  await expect(page.getByTestId('verse-1:2')).toContainText('Louange');
});

test('keeps the verse in view when its translation arrives', async ({ openPhone }) => {
  const page = await openPhone('/metadata.json', { preferences: { appLang: 'ar' } });
  const packRoute = new Promise((resolve) => page.route('**/api/packs/*', resolve));
  await page.goto('/reader/67:10');
  const card = page.getByTestId('verse-67:12');
  await expect(card).toContainText('forgiveness');
  await waitForScrollIdle(page);
  await card.evaluate((element) => element.scrollIntoView());
  await waitForScrollIdle(page);
  await (await packRoute).continue();
  await expect(card).not.toContainText('forgiveness');
  await waitForScrollIdle(page);
  await expect(page.getByTestId('word-67:12:1')).toBeInViewport();
  await expect(page.getByTestId('word-67:11:1')).not.toBeInViewport();
});

test('shows the tooltip of a tapped word in airplane mode', async ({ openPhone }) => {
  const page = await openPhone('/reader/1:1');
  await page.getByTestId('word-1:2:3').waitFor();
  await setPhoneOffline(page, true);
  await page.getByTestId('word-1:2:3').click();
  await expect(page.getByRole('tooltip')).toContainText('the Lord');
  await expect(page.getByRole('status')).toHaveText('Audio unavailable offline');
});
