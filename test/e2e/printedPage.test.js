import { expect, test } from '../support/browserFixtures.js';
import { SMALL_PHONE_VIEWPORT } from '../support/chromium.js';
import { getButton } from '../support/pageControls.js';
import {
  findPrintedLine,
  longPressPrintedWord,
  measurePrintedWord,
  pressPrintedWord,
} from '../support/printedPageSteps.js';
import { INDOPAK_SKIP_REASON, IS_INDOPAK_INSTALLED } from '../support/quranContent.js';

// In points. The IndoPak font kerns a few pairs of words, which the stored widths do not include.
const POSITION_TOLERANCE = 3;

test.use({ serverOptions: { shouldSeed: false } });

function openPrintedPage(openPhone, verseKey, preferences) {
  test.skip(preferences?.script === 'indopak' && !IS_INDOPAK_INSTALLED, INDOPAK_SKIP_REASON);
  return openPhone(`/reader/${verseKey}`, {
    viewport: SMALL_PHONE_VIEWPORT,
    preferences: { layout: 'page', ...preferences },
  });
}

/** Resolves once the page numbered `pageNumber` has stopped moving. */
async function turnToNextPage(page, pageNumber) {
  await page.getByTestId(`page-${pageNumber}`).waitFor();
  await getButton(page, 'Next page').click();
  await expect(page.getByTestId(`page-${pageNumber}`)).toBeInViewport({ ratio: 1 });
}

function measureTextWidths(lines) {
  return lines.map((line) => {
    const range = new Range();
    range.selectNodeContents(line);
    return range.getBoundingClientRect().width;
  });
}

for (const script of ['uthmani', 'indopak']) {
  test(`the 15 ${script} lines of a page are drawn at one width`, async ({ openPhone }) => {
    const page = await openPrintedPage(openPhone, '61:6', { script });
    const lines = page.getByTestId('page-552').getByTestId(/^line-/);
    await expect(lines).toHaveCount(15);
    const widths = await lines.evaluateAll(measureTextWidths);
    expect(Math.max(...widths) - Math.min(...widths)).toBeLessThan(POSITION_TOLERANCE);
    expect(Math.max(...widths)).toBeLessThan(SMALL_PHONE_VIEWPORT.width);
  });
}

for (const [name, preferences] of [
  ['Uthmani', { script: 'uthmani' }],
  ['IndoPak', { script: 'indopak' }],
  ['coloured', { script: 'uthmani', showTajweed: true }],
  ['small, widely spaced', { script: 'uthmani', fontSize: 18, spacing: 2.5 }],
]) {
  test(`a tap selects the ${name} word that is drawn under it`, async ({ openPhone }) => {
    const page = await openPrintedPage(openPhone, '2:255', preferences);
    await pressPrintedWord(page, '2:255:26', preferences.script);
    await expect(page.getByRole('tooltip')).toContainText('by His permission');
    const word = await measurePrintedWord(page, '2:255:26', preferences.script);
    const fill = await page.getByTestId('selected-fill').boundingBox();
    const centerDistance = Math.abs(fill.x + fill.width / 2 - (word.x + word.width / 2));
    expect(centerDistance).toBeLessThan(POSITION_TOLERANCE);
  });
}

test('a widely spaced page opens at the requested verse', async ({ openPhone }) => {
  const page = await openPrintedPage(openPhone, '2:256', { spacing: 2.5 });
  await expect(await findPrintedLine(page, '2:256:1')).toBeInViewport();
});

test('a reflowed page opens at the requested verse', async ({ openPhone }) => {
  const page = await openPrintedPage(openPhone, '2:256', { fontSize: 48 });
  await expect(page.getByTestId('word-2:256:1')).toBeInViewport({ ratio: 0.9 });
});

test('the next page lies to the left', async ({ openPhone }) => {
  const page = await openPrintedPage(openPhone, '109:1');
  await page.getByTestId('page-603').hover();
  await page.mouse.wheel(-page.viewportSize().width, 0);
  await expect(page.getByRole('img', { name: 'Page 604' })).toBeVisible();
  await expect(page.getByTestId('reader-title')).toContainText('Juz 30');
});

test('a page that reuses the views of an earlier page responds with its own words', async ({
  openPhone,
}) => {
  const page = await openPrintedPage(openPhone, '103:1');
  for (const pageNumber of [602, 603, 604]) await turnToNextPage(page, pageNumber);
  await longPressPrintedWord(page, '112:1:1');
  await expect(page.getByRole('dialog')).toContainText('Al-Ikhlas');
});

test('a page that reuses a scrolled page starts at its top', async ({ openPhone }) => {
  const page = await openPrintedPage(openPhone, '105:5', { fontSize: 48 });
  await expect(page.getByTestId('word-105:5:1')).toBeInViewport();
  for (const pageNumber of [602, 603, 604]) await turnToNextPage(page, pageNumber);
  await expect(page.getByTestId('word-112:1:1')).toBeInViewport();
});

test('a short swipe returns to the current page', async ({ openPhone }) => {
  const page = await openPrintedPage(openPhone, '103:1');
  await page.getByTestId('page-602').waitFor();
  await page.getByTestId('page-list').evaluate((list) => (list.scrollLeft -= list.clientWidth / 4));
  await expect(page.getByTestId('page-601')).toBeInViewport({ ratio: 1 });
});
