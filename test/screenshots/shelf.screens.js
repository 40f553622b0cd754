import { test } from '../support/screenshotFixtures.js';

// Further than the end of any article.
const SCROLL_TO_END_PX = 20_000;

test.use({ serverOptions: { shouldSeed: false } });

async function scrollPage(page, distancePx) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, distancePx);
}

async function openArticle(openPhone, t, path) {
  const page = await openPhone(`/shelf/articles/${path}`);
  await page.getByRole('button', { name: t('shelf:textSize.title') }).waitFor();
  return page;
}

test('a story, the shelf and a collection', async ({ openPhone, captureScreen, t }) => {
  const page = await openArticle(openPhone, t, 'nuh');
  await captureScreen(page, 'shelf-story');

  await scrollPage(page, 1000);
  await captureScreen(page, 'shelf-story-verse');

  await page.getByRole('button', { name: t('shelf:textSize.title') }).click();
  await captureScreen(page, 'shelf-text-size');

  await page.getByRole('button', { name: t('close') }).click();
  await page.getByRole('button', { name: t('back'), exact: true }).click();
  await page.getByRole('tab', { name: t('tabs.Shelf') }).click();
  await captureScreen(page, 'shelf-home');

  await page.getByRole('button', { name: t('shelf:collections.prophets.title') }).click();
  await captureScreen(page, 'shelf-collection');
});

test('the end of a story', async ({ openPhone, captureScreen, t }) => {
  const page = await openArticle(openPhone, t, 'bilal?blockIndex=11');
  await captureScreen(page, 'shelf-story-questions');

  await scrollPage(page, SCROLL_TO_END_PX);
  await captureScreen(page, 'shelf-story-end');
});

for (const [name, path] of Object.entries({
  'shelf-prayer-step': 'how-to-pray?blockIndex=17',
  'shelf-tawaf-step': 'umrah?blockIndex=4',
  'shelf-table': 'five-prayers?blockIndex=1',
  'shelf-supplications': 'daily-supplications',
})) {
  test(name, async ({ openPhone, captureScreen, t }) => {
    await captureScreen(await openArticle(openPhone, t, path), name);
  });
}

test('the packing checklist', async ({ openPhone, captureScreen, t }) => {
  const page = await openArticle(openPhone, t, 'packing?blockIndex=1');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'shelf-checklist');
});

test('search', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/shelf/search');
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'shelf-search');

  await page.getByRole('button', { name: t('shelf:search.examples.topic') }).click();
  await captureScreen(page, 'shelf-search-results');

  await page.getByRole('searchbox').fill('xyz');
  await captureScreen(page, 'shelf-search-empty');
});

test('a link to an unknown article', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/shelf/articles/unknown');
  await page.getByText(t('shelf:missing.title')).waitFor();
  await captureScreen(page, 'shelf-missing');
});
