import { TEST_TONES_RECITER } from '../../dev/audio/testTones.js';
import { expect, test } from '../support/browserFixtures.js';
import { addCorrection } from '../support/calls.js';
import { getMushafWord, goToVerse, joinWithoutMedia, prepareLesson } from '../support/callSteps.js';
import { createHomework, putHomework } from '../support/homework.js';
import { getPassageWord, recordAudio } from '../support/homeworkSteps.js';
import { attendLesson, bookLesson } from '../support/marketplace.js';
import {
  installMediaProbe,
  isAudioPlaying,
  listAudioStarts,
  setAudioPosition,
} from '../support/mediaProbe.js';
import { getButton, getButtonContaining } from '../support/pageControls.js';
import { setPhoneOffline } from '../support/preview.js';

async function sendRecording(page) {
  await recordAudio(page, 'Start recording');
  await getButton(page, 'Send to my tutor').click();
}

async function expectPlayback(page, buttonName) {
  await installMediaProbe(page, { isClockFrozen: true });
  await getButton(page, buttonName).click();
  await expect.poll(() => isAudioPlaying(page)).toBe(true);
}

test('a correction leads through homework and a review to the progress chart', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { tutor, student, lesson, openCall } = await prepareLesson({ server, openPhone });
  const [tutorPage, studentPage] = await Promise.all([openCall('tutor'), openCall('student')]);

  await test.step('the tutor corrects a word in a lesson', async () => {
    await Promise.all([joinWithoutMedia(tutorPage), joinWithoutMedia(studentPage)]);
    await goToVerse(tutorPage, '113:1', 'Al-Falaq 1');
    await getMushafWord(tutorPage, '113:1:4').click();
    await getButton(tutorPage, 'Qalqalah').click();
    await expect(studentPage.getByText('Small slip · 113:1')).toBeVisible();
    await Promise.all([tutorPage.goto('about:blank'), studentPage.goto('about:blank')]);
    await attendLesson(server, lesson);
  });

  await test.step('one tap in the report sets homework', async () => {
    await tutorPage.goto('/learn');
    await getButtonContaining(tutorPage, '1 report to finish').click();
    await tutorPage.getByRole('radio', { name: 'Good' }).click();
    await getButton(tutorPage, 'Add homework: Record').click();
    await Promise.all([
      tutorPage.waitForResponse((response) => response.request().method() === 'PUT'),
      getButton(tutorPage, 'Send report').click(),
    ]);
    await studentPage.goto('/learn');
    await expect(getButtonContaining(studentPage, 'Record Al-Falaq 1')).toContainText(
      'Focus on Qalqalah',
    );
  });

  await test.step('the student practises the word and opens its unit', async () => {
    await getButtonContaining(studentPage, 'Practise 1 corrected word').click();
    await recordAudio(studentPage, 'Record mine');
    await getButtonContaining(studentPage, 'Study the rule').click();
    await expect(studentPage).toHaveURL(/courses\/qalqalah/);
    await getButton(studentPage, 'Back').click();
    await getButton(studentPage, 'Finish').click();
    await getButton(studentPage, 'Done').click();
  });

  await test.step('the student sends a recording', async () => {
    await getButtonContaining(studentPage, 'Record Al-Falaq 1').click();
    await sendRecording(studentPage);
    await expect(getButtonContaining(studentPage, 'Sent for review')).toBeVisible();
  });

  await test.step('the tutor corrects a word at its time in the recording', async () => {
    await tutorPage.goto('/learn');
    await getButtonContaining(tutorPage, '1 recording to review').click();
    await expectPlayback(tutorPage, 'Play the recording');
    await setAudioPosition(tutorPage, 500);
    await tutorPage.getByText('0:01 / ').waitFor();
    await getPassageWord(tutorPage, '113:1:2').click();
    await getButton(tutorPage, 'Vowel').click();
    await getButton(tutorPage, 'Close').click();
    await expect(getButton(tutorPage, 'Play at 0:01')).toBeVisible();
  });

  await test.step('the tutor resolves the first correction and accepts', async () => {
    await tutorPage.getByRole('checkbox', { name: 'Fixed: Qalqalah' }).click();
    await getButton(tutorPage, 'Reply and finish').click();
    await tutorPage.getByRole('radio', { name: 'Accept' }).click();
    await tutorPage.getByLabel('Written reply').fill('The qaf is clear now.');
    await recordAudio(tutorPage, 'Record a reply');
    await getButton(tutorPage, 'Send feedback').click();
    await expect(tutorPage).toHaveURL(/learn$/);
    await expect(getButtonContaining(tutorPage, 'recording to review')).toBeHidden();
  });

  await test.step('the student reads and hears the feedback', async () => {
    await getButtonContaining(studentPage, /Sent for review|Accepted/).click();
    await expect(studentPage.getByText('The qaf is clear now.')).toBeVisible();
    await expect(getButton(studentPage, 'Play at 0:01')).toBeVisible();
    await expectPlayback(studentPage, 'Play the voice reply');
  });

  await test.step('the progress shows the fix, and a lower rate in the next lesson', async () => {
    const nextLesson = await bookLesson(server, student, tutor);
    await attendLesson(server, nextLesson);
    await addCorrection(tutor, nextLesson, { category: 'harakah' });
    await putHomework(tutor, nextLesson, []).expect(200);
    await studentPage.goto(`/progress/${lesson.learnerId}`);
    await expect(studentPage.getByText('1 of 1 fixed')).toBeVisible();
    await expect(getButtonContaining(studentPage, 'Study next')).toContainText(/vowels/i);
    // One correction in the 4 words of 113:1, then one in the 23 words of the surah.
    const bars = studentPage.getByRole('img', { name: 'per 100 words' });
    await expect(bars.first()).toHaveAccessibleName(/: 25 per/);
    await expect(bars.last()).toHaveAccessibleName(/: 4\.3 per/);
  });
});

test('a recording made offline is sent after a restart', async ({ server, openPhone }) => {
  const { student } = await createHomework(server);
  const page = await openPhone('/learn', { email: student.user.email });
  const row = getButtonContaining(page, 'Record Al-Falaq 1–5');
  await row.waitFor();
  await setPhoneOffline(page, true);

  await test.step('the homework survives a restart', async () => {
    await page.reload();
    await row.click();
    await recordAudio(page, 'Start recording');
    await getButton(page, 'Send to my tutor').waitFor();
  });

  await test.step('the draft survives a restart', async () => {
    await page.goto('/learn');
    await expect(row).toContainText('Recorded, not sent yet');
    await row.click();
    await getButton(page, 'Send to my tutor').click();
    await page.getByText('Your recording is saved on this phone').waitFor();
  });

  await page.goto('/learn');
  await expect(row).toContainText('Waiting to upload');
  await setPhoneOffline(page, false);
  await expect(row).toContainText('Sent for review');

  await test.step('the student deletes it', async () => {
    await row.click();
    await getButtonContaining(page, 'Sent for review').click();
    await getButton(page, 'Delete the recording').click();
    await getButton(page, 'Delete').click();
    await expect(getButton(page, 'Start recording')).toBeVisible();
  });
});

test('corrected words can be practised offline after a restart', async ({ server, openPhone }) => {
  const { student, tutor, lesson } = await createHomework(server);
  await addCorrection(tutor, lesson, { note: 'Further back than kaf.' });
  const page = await openPhone('/learn', { email: student.user.email });
  const row = getButtonContaining(page, 'Practise 1 corrected word');
  await row.waitFor();
  await setPhoneOffline(page, true);
  await page.reload();
  await row.click();
  await expect(page.getByText('Further back than kaf.')).toBeVisible();
});

test('practice waits for new corrections when the saved list is empty', async ({
  server,
  openPhone,
}) => {
  const { student, tutor, lesson } = await createHomework(server);
  const listUrl = `**/learners/${lesson.learnerId}/corrections`;
  const page = await openPhone('/', { email: student.user.email });
  await Promise.all([page.waitForResponse(listUrl), page.goto('/learn')]);
  await getButtonContaining(page, 'Record Al-Falaq').waitFor();
  await addCorrection(tutor, lesson);
  // The request stays pending.
  await page.route(listUrl, () => {});
  await page.goto(`/progress/${lesson.learnerId}`);
  await getButton(page, 'Practise corrected words').click();
  await page.getByRole('heading', { name: 'Practice', exact: true }).waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a refused recording stays playable after a restart', async ({ server, openPhone }) => {
  const { student, tutor, lesson, assignment } = await createHomework(server);
  const page = await openPhone(`/homework/${assignment.id}`, { email: student.user.email });
  await recordAudio(page, 'Start recording');
  await putHomework(tutor, lesson, []).expect(200);
  await getButton(page, 'Send to my tutor').click();
  await getButton(page, 'Save a copy').waitFor();

  await page.goto('/learn');
  await getButtonContaining(page, 'Not sent').click();
  await expectPlayback(page, 'Play the recording');
});

test('each other kind of homework opens ready to do and can be completed', async ({
  server,
  openPhone,
}) => {
  const { student } = await createHomework(server, [
    { kind: 'listen' },
    { kind: 'memorize' },
    { kind: 'practise', range: { firstVerseKey: '113:1', lastVerseKey: '113:2' } },
    { kind: 'unit', unitId: 'qalqalah' },
  ]);
  const page = await openPhone('/learn', { email: student.user.email });

  await getButtonContaining(page, 'Listen to Al-Falaq').click();
  await expectPlayback(page, 'Listen three times');
  expect((await listAudioStarts(page))[0].url).toContain('113');
  await getButton(page, 'Mark as done').click();

  await getButtonContaining(page, 'Memorise Al-Falaq').click();
  await getButton(page, 'Start memorising').click();
  await expect(page.getByRole('radio', { name: 'Read along' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Mark as done').click();

  await getButtonContaining(page, 'Practise Al-Falaq').click();
  await getButton(page, 'Next').click();
  await expect(getPassageWord(page, '113:2:1')).toBeVisible();
  await getButton(page, 'Mark as done').click();

  await getButtonContaining(page, 'Study: Qalqalah').click();
  await getButton(page, 'Open the unit').click();
  await expect(page).toHaveURL(/courses\/qalqalah/);
  await getButton(page, 'Back').click();
  await getButton(page, 'Mark as done').click();

  async function countCompletedAssignments() {
    const { body } = await student.api.get(`/learners/${student.user.id}/homework`);
    return body.homework.filter(({ completedAt }) => completedAt).length;
  }
  await expect.poll(countCompletedAssignments).toBe(4);
});

test('listening homework scrolls to the recited verse', async ({ server, openPhone }) => {
  const range = { firstVerseKey: '2:282', lastVerseKey: '2:286' };
  const { student, assignment } = await createHomework(server, [{ kind: 'listen', range }]);
  const preferences = { reciterId: TEST_TONES_RECITER.id };
  const page = await openPhone(`/homework/${assignment.id}`, {
    email: student.user.email,
    preferences,
  });
  await expectPlayback(page, 'Listen three times');
  for (const wordKey of ['2:283:1', '2:284:1', '2:285:1']) {
    await getButton(page, 'Next verse').click();
    await expect(getPassageWord(page, wordKey)).toBeInViewport();
  }
});
