import { expect, test } from '../support/browserFixtures.js';
import {
  expectIncomingAudio,
  expectPointer,
  getMushafWord,
  goToVerse,
  startCall,
} from '../support/callSteps.js';
import { getButton } from '../support/pageControls.js';

function waitForAudioFile(page) {
  return page.waitForResponse((response) => /^audio\//.test(response.headers()['content-type']));
}

function expectWordOpacity(page, wordKey, opacity) {
  return expect(getMushafWord(page, wordKey).locator('> *').first()).toHaveCSS('opacity', opacity);
}

test("the tutor's tools act on the student's screen", async ({ server, openPhone }) => {
  test.slow();
  const { pages, tutorPage, studentPage } = await startCall({ server, openPhone });

  await test.step('the pointer scrolls a word of a long surah into view', async () => {
    await goToVerse(tutorPage, '2:282', 'Al-Baqarah 282');
    await getMushafWord(tutorPage, '2:282:128').click();
    await expect(getMushafWord(studentPage, '2:282:128')).toBeInViewport({ ratio: 0.9 });
  });

  await test.step('the student looks away and returns', async () => {
    await getButton(studentPage, 'Next passage').click();
    await expect(tutorPage.getByText('Looking elsewhere')).toBeVisible();
    await goToVerse(tutorPage, '113:1', 'Al-Falaq 1');
    await getMushafWord(tutorPage, '113:3:1').click();
    await expect(getMushafWord(studentPage, '2:283:1')).toBeVisible();
    await getButton(studentPage, "Back to your tutor's place").click();
    await expectPointer(studentPage, '113:3:1');
  });

  await test.step("a tap on the word's own rule corrects it", async () => {
    await getButton(tutorPage, 'Ikhfa').click();
    await expect(studentPage.getByText('Small slip · 113:3')).toBeVisible();
  });

  await test.step('the severity and the note change', async () => {
    await tutorPage.getByRole('radio', { name: 'Clear mistake' }).click();
    await getButton(tutorPage, 'Note').click();
    await tutorPage.getByLabel('Note for the student').fill('Hum for longer');
    await getButton(tutorPage, 'Save').click();
    await expect(studentPage.getByText(/Clear mistake · 113:3\W+Hum for longer/)).toBeVisible();
  });

  await test.step('a resolved correction leaves the count', async () => {
    await tutorPage.getByRole('checkbox', { name: 'Fixed' }).click();
    await expect(getButton(studentPage, '0 notes')).toBeVisible();
  });

  await test.step('undo removes a mark', async () => {
    await getMushafWord(tutorPage, '113:1:1').click();
    await getButton(tutorPage, 'Well done').click();
    await expect(studentPage.getByText('Well done')).toBeVisible();
    await getButton(tutorPage, 'Undo').click();
    await expect(studentPage.getByText('Well done')).toBeHidden();
  });

  await test.step('call audio continues when a word plays on both phones', async () => {
    await Promise.all([
      ...pages.map(waitForAudioFile),
      getButton(tutorPage, 'Play for both').click(),
    ]);
    await expectIncomingAudio(...pages);
    await getButton(tutorPage, 'Close').click();
  });

  await test.step('hidden text is revealed word by word', async () => {
    await getButton(tutorPage, 'Hide text').click();
    await expectWordOpacity(studentPage, '113:1:1', '0');
    await getButton(tutorPage, 'Reveal next word').click();
    await expectWordOpacity(studentPage, '113:1:1', '1');
    await expectWordOpacity(studentPage, '113:1:2', '0');
  });

  await test.step("hidden text also hides the student's notes", async () => {
    await expect(getButton(studentPage, '0 notes')).toBeHidden();
  });

  await test.step('the board replaces the mushaf', async () => {
    await getButton(tutorPage, 'Board').click();
    await tutorPage.getByRole('button', { name: 'Letter chart' }).click();
    await expect(studentPage.getByText('Your tutor is showing the board')).toBeVisible();
  });

  await test.step('leaving releases the camera and the microphone', async () => {
    const stream = await studentPage
      .getByTestId('local-video')
      .evaluateHandle((video) => video.srcObject);
    await getButton(studentPage, 'Leave').click();
    await getButton(studentPage.getByRole('dialog'), 'Leave').click();
    await expect(tutorPage.getByText('Not here yet')).toBeVisible();
    const states = await stream.evaluate((media) =>
      media.getTracks().map(({ readyState }) => readyState),
    );
    expect(states).toEqual(['ended', 'ended']);
  });
});
