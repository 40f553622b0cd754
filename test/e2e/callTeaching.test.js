import { expect, test } from '../support/browserFixtures.js';
import {
  expectIncomingAudio,
  expectPointer,
  getMushafWord,
  goToVerse,
  startCallWithoutMedia,
} from '../support/callSteps.js';
import { getButton } from '../support/pageControls.js';

function waitForAudioFile(page) {
  return page.waitForResponse((response) => /^audio\//.test(response.headers()['content-type']));
}

function expectWordOpacity(page, wordKey, opacity) {
  return expect(getMushafWord(page, wordKey).locator('> *').first()).toHaveCSS('opacity', opacity);
}

test("the tutor's pointer", async ({ server, openPhone }) => {
  const { tutorPage, studentPage } = await startCallWithoutMedia({ server, openPhone });

  await test.step('scrolls a word of a long surah into view', async () => {
    await goToVerse(tutorPage, '2:282', 'Al-Baqarah 282');
    await getMushafWord(tutorPage, '2:282:128').click();
    await expect(getMushafWord(studentPage, '2:282:128')).toBeInViewport({ ratio: 0.9 });
  });

  await test.step('does not move a student who looks elsewhere', async () => {
    await getButton(studentPage, 'Next passage').click();
    await expect(tutorPage.getByText('Looking elsewhere')).toBeVisible();
    await goToVerse(tutorPage, '113:1', 'Al-Falaq 1');
    await getMushafWord(tutorPage, '113:3:1').click();
    await expect(getMushafWord(studentPage, '2:283:1')).toBeVisible();
  });

  await test.step('shows when the student returns', async () => {
    await getButton(studentPage, "Back to your tutor's place").click();
    await expectPointer(studentPage, '113:3:1');
  });
});

test("a correction reaches the student's screen", async ({ server, openPhone }) => {
  const { tutorPage, studentPage } = await startCallWithoutMedia({ server, openPhone });

  await test.step("a tap on the word's own rule corrects it", async () => {
    await getMushafWord(tutorPage, '1:2:3').click();
    await getButton(tutorPage, 'Heavy ra').click();
    await expect(studentPage.getByText('Small slip · 1:2')).toBeVisible();
  });

  await test.step('the severity and the note change', async () => {
    await tutorPage.getByRole('radio', { name: 'Clear mistake' }).click();
    await getButton(tutorPage, 'Note').click();
    await tutorPage.getByLabel('Note for the student').fill('Fill the mouth');
    await getButton(tutorPage, 'Save').click();
    await expect(studentPage.getByText(/Clear mistake · 1:2\W+Fill the mouth/)).toBeVisible();
  });

  await test.step('a resolved correction leaves the count', async () => {
    await tutorPage.getByRole('checkbox', { name: 'Fixed' }).click();
    await expect(getButton(studentPage, '0 notes')).toBeVisible();
  });

  await test.step('undo removes a mark', async () => {
    await getMushafWord(tutorPage, '1:1:1').click();
    await getButton(tutorPage, 'Well done').click();
    await expect(studentPage.getByText('Well done')).toBeVisible();
    await getButton(tutorPage, 'Undo').click();
    await expect(studentPage.getByText('Well done')).toBeHidden();
  });
});

test('hidden text', async ({ server, openPhone }) => {
  const { tutorPage, studentPage } = await startCallWithoutMedia({ server, openPhone });
  await getButton(tutorPage, 'Hide text').click();

  await test.step('is revealed word by word', async () => {
    await expectWordOpacity(studentPage, '1:1:1', '0');
    await getButton(tutorPage, 'Reveal next word').click();
    await expectWordOpacity(studentPage, '1:1:1', '1');
    await expectWordOpacity(studentPage, '1:1:2', '0');
  });

  await test.step("hides the student's notes too", async () => {
    await expect(getButton(studentPage, '0 notes')).toBeHidden();
  });
});

test("the board replaces the student's mushaf", async ({ server, openPhone }) => {
  const { tutorPage, studentPage } = await startCallWithoutMedia({ server, openPhone });
  await getButton(tutorPage, 'Board').click();
  await tutorPage.getByRole('button', { name: 'Letter chart' }).click();
  await expect(studentPage.getByText('Your tutor is showing the board')).toBeVisible();
});

test('call audio continues when a word plays on both phones', async ({ server, openPhone }) => {
  const { pages, tutorPage } = await startCallWithoutMedia({ server, openPhone });
  for (const page of pages) await getButton(page, 'Unmute').click();
  await getMushafWord(tutorPage, '1:2:3').click();
  await Promise.all([
    ...pages.map(waitForAudioFile),
    getButton(tutorPage, 'Play for both').click(),
  ]);
  await expectIncomingAudio(...pages);
});
