import { TEST_LOGINS } from '../../dev/testLogins.js';
import { addCorrection } from '../support/calls.js';
import { createHomework, putHomework } from '../support/homework.js';
import { getPassageWord, recordAudio } from '../support/homeworkSteps.js';
import { getButton, pressLastButton } from '../support/pageControls.js';
import { setPhoneOffline } from '../support/preview.js';
import { test } from '../support/screenshotFixtures.js';

test('review and feedback', async ({ openPhone, captureScreen, t }) => {
  test.slow();
  const page = await openPhone('/recordings', { email: TEST_LOGINS.tutor.email });
  const row = page.getByRole('button', { name: 'Maryam' });
  await row.waitFor();
  await captureScreen(page, 'homework-to-review');
  await row.click();
  await getButton(page, t('homework:player.play')).click();
  await page.getByText(/^0:0[2-9] \//).waitFor();
  await getPassageWord(page, '114:1:4').click();
  await getButton(page, t('reports:categories.harakah')).waitFor();
  await captureScreen(page, 'homework-review-panel');
  await getButton(page, t('reports:categories.harakah')).click();
  await getButton(page, t('close')).click();
  await captureScreen(page, 'homework-review');
  const { pathname } = new URL(page.url());

  await getButton(page, t('homework:review.finish')).click();
  await page.getByRole('radio', { name: t('homework:review.verdicts.repeat') }).click();
  await page
    .getByLabel(t('homework:review.text'))
    .fill('Nearly there. Hold the hum for two counts.');
  await recordAudio(page, t('homework:review.recordVoice'), t('tajweed:recorder.stop'));
  await captureScreen(page, 'homework-reply');
  await getButton(page, t('homework:review.send')).click();
  await page.getByText(t('homework:toReview.emptyTitle')).waitFor();
  await captureScreen(page, 'homework-to-review-empty');

  const parentPage = await openPhone(pathname, { email: TEST_LOGINS.parent.email });
  await getPassageWord(parentPage, '114:1:4').waitFor();
  await captureScreen(parentPage, 'homework-feedback');
  await getButton(parentPage, t('back')).click();
  await parentPage.getByRole('tab', { name: t('tabs.Learn') }).click();
  await parentPage.getByRole('radio', { name: 'Maryam' }).click();
  await parentPage.getByText(t('homework:practice.hint')).waitFor();
  await captureScreen(parentPage, 'homework-learn');
  await parentPage.getByText(t('homework:practice.hint')).click();
  await getButton(parentPage, t('next')).click();
  await captureScreen(parentPage, 'homework-practice');
});

test('setting and doing homework', async ({ openPhone, server, captureScreen, t }) => {
  test.slow();
  const kinds = ['listen', 'memorize', 'practise', 'unit', 'record'];
  const fieldsList = kinds.map((kind) => ({ kind, focusRuleId: 'qalqalah', unitId: 'qalqalah' }));
  const { student, tutor, lesson, homework } = await createHomework(server, fieldsList);
  await addCorrection(tutor, lesson, { category: 'sifah', ruleId: 'qalqalah' });

  const page = await openPhone(`/progress/${lesson.learnerId}`, { email: student.user.email });
  await page.getByText(t('homework:weakPoints.studyNext')).waitFor();
  await captureScreen(page, 'homework-weak-points');
  for (const { id, kind } of homework) {
    await page.goto(`/homework/${id}`);
    await getPassageWord(page, '113:1:1')
      .or(getButton(page, t('homework:task.openUnit')))
      .waitFor();
    await captureScreen(page, `homework-task-${kind}`);
  }
  await recordAudio(page, t('homework:task.record'), t('tajweed:recorder.stop'));
  await captureScreen(page, 'homework-recorded');
  await setPhoneOffline(page, true);
  await getButton(page, t('homework:task.send')).click();
  await captureScreen(page, 'homework-queued');
  await putHomework(tutor, lesson, []).expect(200);
  await setPhoneOffline(page, false);
  await getButton(page, t('homework:upload.saveCopy')).waitFor();
  await page.getByText(t('homework:uploadRejected')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'homework-rejected');

  const tutorPage = await openPhone(`/lessons/${lesson.id}/report`, { email: tutor.user.email });
  await getButton(tutorPage, t('reports:report.edit')).click();
  const addButton = getButton(
    tutorPage,
    t('homework:editor.add', { kind: t('homework:kinds.record') }),
  );
  await addButton.click();
  await tutorPage.locator('[aria-expanded="false"]').click();
  await addButton.scrollIntoViewIfNeeded();
  await captureScreen(tutorPage, 'homework-editor');
  for (const fieldName of ['focusRule', 'dueDate']) {
    await pressLastButton(tutorPage, t(`homework:editor.${fieldName}`));
    await captureScreen(tutorPage, `homework-editor-${fieldName}`);
    await getButton(tutorPage, t('close')).click();
  }
});
