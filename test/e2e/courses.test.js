import { MINUTE_MS } from '@rehal/domain/time';
import sharp from 'sharp';
import { expect, test } from '../support/browserFixtures.js';
import { getButton } from '../support/pageControls.js';
import { listWordSpans } from '../support/tajweedText.js';

async function tapWordsWithRule(page, expectedRuleId) {
  const words = page.getByRole('checkbox');
  await words.first().waitFor();
  for (const word of await words.all()) {
    const wordKey = (await word.getAttribute('data-testid')).replace('word-', '');
    if (listWordSpans(wordKey).some(({ ruleId }) => ruleId === expectedRuleId)) await word.click();
  }
}

async function submitCorrectResponse(page) {
  await getButton(page, 'Check').click();
  await expect(page.getByText('Well done')).toBeVisible();
  await getButton(page, 'Continue').click();
}

test("a guest's unit", async ({ openPhone, server }) => {
  const page = await openPhone('/courses/ghunnah');
  await server.stopServer();

  await test.step('is completed without the server', async () => {
    await getButton(page, 'Continue').click();
    await getButton(page, 'Your turn').click();
    for (const quizAnswer of [null, 'About two counts', null, 'Nun and mim', null]) {
      if (quizAnswer) await page.getByRole('radio', { name: quizAnswer }).click();
      else await tapWordsWithRule(page, 'ghunnah');
      await submitCorrectResponse(page);
    }
    await getButton(page, 'Next unit').click();
    await expect(page.getByText('Tajweed · Unit 6 of 12')).toBeVisible();
  });

  await test.step('keeps its result across a restart', async () => {
    await page.goto('/courses');
    await expect(
      page.getByRole('button', { name: 'Ghunnah Complete · 5 of 5 right' }),
    ).toBeVisible();
  });
});

test("comparing plays the reciter and the learner's recording in turn", async ({ openPhone }) => {
  const page = await openPhone('/courses/madd');
  await getButton(page, 'Record mine').first().click();
  const sheet = page.getByRole('dialog');
  await getButton(sheet, 'Record mine').click();
  await expect(sheet.getByRole('timer')).toContainText(/0:0[3-9] \//);
  await getButton(sheet, 'Stop recording').click();

  await getButton(sheet, 'Compare the two').click();
  await expect(getButton(sheet, 'Hear the reciter')).toBeHidden();
  await expect(getButton(sheet, 'Hear mine')).toBeHidden();
  await expect(getButton(sheet, 'Hear mine')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
});

test('a child can hear the letter that an exercise asks for', async ({ openPhone }) => {
  const page = await openPhone('/courses/letters');
  await getButton(page, 'Go to the exercises').click();
  const audioResponse = page.waitForResponse(/\/audio\//);
  await getButton(page, 'Hear it in a word').click();
  expect((await audioResponse).ok()).toBe(true);
});

test("in the alphabet's recall chart, a tap reveals a letter's name", async ({ openPhone }) => {
  const page = await openPhone('/courses/letters');
  await getButton(page, 'Continue').waitFor();
  while (await getButton(page, 'Continue').isVisible()) await getButton(page, 'Continue').click();
  const tile = page.getByRole('radio', { name: 'jim' });
  await expect(tile).toContainText('?');
  await tile.click();
  await expect(tile).toContainText('jim');
});

test('a double tap on Check does not skip the feedback', async ({ openPhone }) => {
  const page = await openPhone('/courses/letters');
  await getButton(page, 'Go to the exercises').click();
  await getButton(page, 'Check').waitFor();
  await page.getByRole('radio').first().click();
  // With timers paused, the two taps are simultaneous however slow the machine is.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await getButton(page, 'Check').dblclick();
  await expect(page.getByText(/^It is /)).toBeVisible();
});

test('the colour of an idgham covers the nun and no other letter', async ({ openPhone }) => {
  const page = await openPhone('/tajweed-colours');
  // Waw, mim and nun, so the nun is the leftmost third of the ink.
  const screenshot = await page.getByTestId('word-15:56:2').screenshot();
  const { data, info } = await sharp(screenshot)
    .trim()
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const colorsByThird = [new Set(), new Set(), new Set()];
  for (let index = 0; index < info.width * info.height; index += 1) {
    const [red, green, blue] = data.subarray(index * 3);
    const thirdIndex = Math.floor((3 * (index % info.width)) / info.width);
    if (red < 60) colorsByThird[thirdIndex].add(green > blue ? 'green' : 'black');
  }
  expect([[...colorsByThird[0]], [...colorsByThird[2]]]).toEqual([['green'], ['black']]);
});
