import { expect, test } from '../support/browserFixtures.js';
import { SMALL_PHONE_VIEWPORT } from '../support/chromium.js';
import { longPressWord } from '../support/pageControls.js';
import { longPressPrintedWord } from '../support/printedPageSteps.js';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test.beforeEach(async ({ server }) => {
  const response = await fetch(`${server.url}/api/audio/recitations/mishary_alafasi/100`);
  test.skip(!response.ok, "Alafasy's starter recordings are not installed");
});

async function playFromVerse(openPhone, verseKey, preferences) {
  const page = await openPhone(`/reader/${verseKey}`, { preferences });
  await longPressWord(page, `${verseKey}:1`);
  await page.getByRole('button', { name: 'Play from here' }).click();
  await expect(getRecitedWord(page, verseKey)).toBeVisible();
  return page;
}

function getRecitedWord(page, verseKey) {
  return page.locator(`[data-testid^="word-${verseKey}:"][aria-selected="true"]`);
}

function skipVerse(page) {
  return page.getByRole('button', { name: 'Next verse' }).click();
}

// At size 48 the next verse starts below the viewport.
for (const preferences of [
  { layout: 'card', fontSize: 48, spacing: 2 },
  { layout: 'word', fontSize: 48, spacing: 2 },
]) {
  test(`the ${preferences.layout} layout moves with the recitation`, async ({ openPhone }) => {
    const page = await playFromVerse(openPhone, '100:9', preferences);
    await skipVerse(page);
    await expect(getRecitedWord(page, '100:10')).toBeInViewport({ ratio: 0.9 });
  });
}

test('the printed page turns with the recitation', async ({ openPhone }) => {
  const page = await openPhone('/reader/100:9', { preferences: { layout: 'page' } });
  await longPressPrintedWord(page, '100:9:1');
  await page.getByRole('button', { name: 'Play from here' }).click();
  await expect(page.getByTestId(/^active-fill-100:9:/)).toBeVisible();
  await skipVerse(page);
  await expect(page.getByTestId(/^active-fill-100:10:/)).toBeInViewport({ ratio: 0.9 });
});

test('stays where the user has scrolled until asked to return', async ({ openPhone }) => {
  const page = await playFromVerse(openPhone, '78:1');
  const followButton = page.getByRole('button', { name: 'Back to the recitation' });
  await page.getByTestId('verse-list').hover();
  await page.mouse.wheel(0, 3000);
  await followButton.waitFor();
  await skipVerse(page);
  await expect(page.getByTestId('mini-player').last()).not.toContainText('· 1');
  await expect(page.getByTestId('verse-78:2')).not.toBeInViewport();

  await followButton.click();
  await expect(getRecitedWord(page, '78')).toBeInViewport();
});

test('the player returns to the opening verse after the user has scrolled', async ({
  openPhone,
}) => {
  const page = await openPhone('/reader/78:1');
  await longPressWord(page, '78:1:1');
  await page.getByRole('button', { name: 'Repeat verse' }).click();
  await page.getByTestId('verse-list').hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByTestId('verse-78:1')).not.toBeInViewport();

  await page.getByRole('button', { name: /· 1/ }).click();
  await page.getByRole('button', { name: 'Open in the reader' }).click();
  await expect(page.getByTestId('word-78:1:1')).toBeInViewport();
});
