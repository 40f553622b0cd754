import { getButton } from '../support/pageControls.js';
import { test } from '../support/screenshotFixtures.js';

async function turnPages(page, t, pageCount) {
  for (let index = 0; index < pageCount; index += 1) await getButton(page, t('continue')).click();
}

async function checkFirstOption(page, t) {
  await page.getByRole('radio').or(page.getByRole('checkbox')).first().click();
  await getButton(page, t('courses:exercise.check')).click();
}

test('courses and charts', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/courses');
  await page.getByText(t('courses:credit')).waitFor();
  await captureScreen(page, 'courses');

  await page.getByRole('button', { name: t('courses:colors.title') }).click();
  await page.getByTestId('word-15:56:6').click();
  await captureScreen(page, 'courses-colors');

  await page.goto('/letters');
  await page.getByRole('radio', { name: t('tajweed:letters.ayn'), exact: true }).click();
  await captureScreen(page, 'courses-letter-chart');

  await page.goto('/articulation-points');
  await page.getByRole('radio', { name: t('courses:points.12') }).click();
  await captureScreen(page, 'courses-mouth');
});

test('reading from zero', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/courses/letters');
  await page.getByRole('radio', { name: t('tajweed:letters.ba') }).click();
  await captureScreen(page, 'reading-letters');

  await getButton(page, t('courses:unit.skipToExercises')).click();
  await checkFirstOption(page, t);
  await captureScreen(page, 'reading-exercise');

  await page.goto('/courses/long-vowels');
  await turnPages(page, t, 1);
  await captureScreen(page, 'reading-syllables');

  await page.goto('/courses/first-verses');
  await turnPages(page, t, 1);
  await captureScreen(page, 'reading-examples');
});

test('a Tajweed unit', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/courses/qalqalah');
  const pointRow = page.getByRole('button', { name: t('courses:points.5') });
  await pointRow.waitFor();
  await captureScreen(page, 'unit-letters');

  await pointRow.click();
  await captureScreen(page, 'unit-point-sheet');
  await getButton(page, t('close')).click();

  await getButton(page, t('courses:unit.skipToExercises')).click();
  await checkFirstOption(page, t);
  await captureScreen(page, 'unit-find-rule');

  for (let index = 0; index < 4; index += 1) {
    await turnPages(page, t, 1);
    await checkFirstOption(page, t);
  }
  await turnPages(page, t, 1);
  await captureScreen(page, 'unit-result');
});

test('examples and practice', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/courses/nun-sakinah');
  await turnPages(page, t, 1);
  await captureScreen(page, 'unit-examples');

  await getButton(page, t('tajweed:compare.record')).first().click();
  const sheet = page.getByRole('dialog');
  await getButton(sheet, t('tajweed:compare.record')).click();
  await sheet.getByText('0:03 /').waitFor();
  await captureScreen(page, 'unit-recording');

  await getButton(sheet, t('tajweed:recorder.stop')).click();
  await captureScreen(page, 'unit-compare');
  await getButton(sheet, t('close')).click();

  await getButton(page, t('courses:unit.skipToExercises')).click();
  await checkFirstOption(page, t);
  await turnPages(page, t, 1);
  await checkFirstOption(page, t);
  await captureScreen(page, 'unit-name-rule');
});
