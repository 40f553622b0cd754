import { longPressWord, waitForScrollIdle } from '../support/pageControls.js';
import {
  findPrintedLine,
  longPressPrintedWord,
  pressPrintedWord,
} from '../support/printedPageSteps.js';
import { test } from '../support/screenshotFixtures.js';

function getButton(page, name) {
  return page.getByRole('button', { name }).first();
}

test('Read tab, search and bookmarks', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/bookmarks');
  await page.getByText(t('reader:bookmarks.emptyTitle')).waitFor();
  await captureScreen(page, 'reader-bookmarks-empty');

  for (const verseKey of ['18:10', '67:12']) {
    await page.goto(`/reader/${verseKey}`);
    const actionsButton = getButton(page, t('reader:verse.actions', { verseKey }));
    // The list reuses a card for another verse while it scrolls to the opening one.
    await actionsButton.waitFor();
    await waitForScrollIdle(page);
    await actionsButton.click();
    await captureScreen(page, 'reader-verse-actions');
    await getButton(page, t('reader:actions.bookmark')).click();
  }
  await page.goto('/read');
  await page.getByText(t('reader:continue.title')).waitFor();
  await captureScreen(page, 'reader-tab');
  await page.getByRole('radio', { name: t('reader:lists.juz') }).click();
  await captureScreen(page, 'reader-tab-juz');

  await getButton(page, t('reader:bookmarks.title')).click();
  await captureScreen(page, 'reader-bookmarks');

  await page.goto('/search');
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'reader-search-empty');
  await getButton(page, t('reader:search.examples.words')).click();
  await page.getByTestId('match').first().waitFor();
  await captureScreen(page, 'reader-search');
});

const LAYOUT_CASES = [
  ['card', '1:1', { layout: 'card' }, (page) => page.getByTestId('word-1:2:3').click()],
  ['card-indopak-large', '2:255', { layout: 'card', script: 'indopak', fontSize: 48 }],
  ['word', '113:1', { layout: 'word' }],
  ['page', '67:1', { layout: 'page' }],
  ['page-opening', '1:1', { layout: 'page' }],
  [
    'page-tajweed',
    '112:1',
    { layout: 'page', showTajweed: true },
    (page) => pressPrintedWord(page, '113:2:2'),
  ],
  ['page-indopak', '67:1', { layout: 'page', script: 'indopak' }],
  ['page-reflowed', '2:255', { layout: 'page', fontSize: 36 }],
];

for (const [name, verseKey, preferences, pressWord] of LAYOUT_CASES) {
  test(`layout: ${name}`, async ({ openPhone, captureScreen }) => {
    const page = await openPhone(`/reader/${verseKey}`, { preferences });
    await page.waitForLoadState('networkidle');
    const firstLine = await findPrintedLine(page, `${verseKey}:1`);
    await page.getByTestId(`word-${verseKey}:1`).or(firstLine).waitFor();
    await pressWord?.(page);
    await captureScreen(page, `reader-layout-${name}`);
  });
}

test('tafsir and the verse picker', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/reader/2:3');
  await getButton(page.getByTestId('verse-2:3'), t('reader:tafsir.title')).click();
  await captureScreen(page, 'reader-tafsir');
  await page.getByRole('radio', { name: 'Ibn Kathir' }).click();
  await captureScreen(page, 'reader-tafsir-download');
  await page.getByRole('button', { name: t('listen:downloads.confirm') }).click();
  await page.getByRole('heading', { name: 'The Meaning of Iman' }).waitFor();
  await captureScreen(page, 'reader-tafsir-headings');
  await getButton(page, t('close')).click();

  await page.getByTestId('reader-title').click();
  await captureScreen(page, 'reader-picker-surah');
  for (const tab of ['verse', 'page']) {
    await page.getByRole('radio', { name: t(`reader:picker.${tab}`) }).click();
    await captureScreen(page, `reader-picker-${tab}`);
  }
});

test('settings and downloads', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/reader-settings', { preferences: { showTajweed: true } });
  await page.getByTestId('word-113:2:1').waitFor();
  await captureScreen(page, 'reader-settings');
  await getButton(page, t('reader:packs.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reader-settings-end');
  await getButton(page, t('reader:packs.title')).click();
  await captureScreen(page, 'reader-packs');
});

for (const [layout, longPress] of [
  ['word', longPressWord],
  ['page', longPressPrintedWord],
]) {
  test(`recitation in the ${layout} layout`, async ({ openPhone, captureScreen, t }) => {
    const page = await openPhone('/reader/113:3', { preferences: { layout } });
    await page.waitForLoadState('networkidle');
    await longPress(page, '113:3:1');
    await getButton(page, t('reader:actions.repeat')).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await captureScreen(page, `reader-recitation-${layout}`);
  });
}
