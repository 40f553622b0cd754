import { addMinutes } from '@rehal/domain/time';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { getMushafWord, joinCall } from '../support/callSteps.js';
import { getButton } from '../support/pageControls.js';
import { test } from '../support/screenshotFixtures.js';

const { parent, student, tutor } = TEST_LOGINS;

function findMaryamLesson(server, state) {
  return server.context.database.models.Lesson.findOne({
    where: { state },
    include: { association: 'learner', where: { label: 'Maryam' } },
    order: [['startAt', 'DESC']],
  });
}

test('live lesson', async ({ openPhone, server, captureScreen, t }) => {
  test.slow();
  const lesson = await findMaryamLesson(server, 'booked');
  await lesson.update({ goalNote: 'The bounce of the qalqalah in Al-Falaq' });
  await server.setClock(addMinutes(lesson.startAt, 11));
  const openCall = ({ email }) => openPhone(`/lessons/${lesson.id}/call`, { email });
  const joinOptions = { buttonName: t('call:preview.join.video') };
  const tutorPage = await openCall(tutor);
  const pressButton = (key, page = tutorPage) => getButton(page, t(key)).last().click();

  await tutorPage.getByText(t('call:preview.microphoneWorks')).waitFor();
  await captureScreen(tutorPage, 'call-pre-join');
  await joinCall(tutorPage, joinOptions);
  await captureScreen(tutorPage, 'call-waiting');

  const studentPage = await openCall(parent);
  await joinCall(studentPage, joinOptions);
  await pressButton('call:cameraOff', studentPage);
  await getMushafWord(tutorPage, '113:3:1').click();
  await captureScreen(tutorPage, 'call-correction-panel');
  await pressButton('reports:categories.makhraj');
  await captureScreen(tutorPage, 'call-correction-editor');
  await captureScreen(studentPage, 'call-student');
  await pressButton('call:enlargeVideo', studentPage);
  await captureScreen(studentPage, 'call-enlarged-video');
  await pressButton('call:shrinkVideo', studentPage);
  await pressButton('call:cameraOff');
  await pressButton('reports:panel.note');
  await captureScreen(tutorPage, 'call-correction-note');
  await pressButton('cancel');
  await pressButton('close');

  await getButton(tutorPage, t('call:mushaf.noteCount', { count: 4 })).click();
  await captureScreen(tutorPage, 'call-notes');
  await pressButton('close');

  await pressButton('call:tools.hideText');
  await pressButton('call:tools.revealWord');
  await pressButton('call:tools.revealWord');
  await captureScreen(tutorPage, 'call-memory-test-tutor');
  await captureScreen(studentPage, 'call-memory-test-student');

  await pressButton('call:tools.board');
  await tutorPage.getByRole('dialog').getByRole('button').nth(1).click();
  await tutorPage.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen(tutorPage, 'call-board');
  await pressButton('call:tools.mushaf');

  const secondPage = await openCall(parent);
  await joinCall(secondPage, joinOptions);
  await captureScreen(studentPage, 'call-replaced');

  await pressButton('call:end.action');
  await pressButton('call:end.ask');
  await getButton(secondPage, t('call:end.agree')).waitFor();
  await captureScreen(secondPage, 'call-end-request');
  await pressButton('call:end.agree', secondPage);
  await tutorPage.getByRole('radio', { name: t('reports:grades.good') }).click();
  await captureScreen(tutorPage, 'report-editor');
});

test('report and progress', async ({ openPhone, server, captureScreen, t }) => {
  const lesson = await findMaryamLesson(server, 'completed');
  const page = await openPhone(`/lessons/${lesson.id}/report`, { email: parent.email });
  await getButton(page, t('reports:progress.title')).waitFor();
  await page.getByTestId('word-113:2:4').waitFor();
  await captureScreen(page, 'report');

  await getButton(page, t('reports:progress.title')).click();
  await page.getByText(t('reports:progress.byCategory')).waitFor();
  await captureScreen(page, 'progress');
  await page.getByTestId('word-113:1:4').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-corrections');
});

test('progress before the first lesson', async ({ openPhone, server, captureScreen, t }) => {
  const page = await openPhone('/', { email: student.email });
  const { id } = await server.context.database.models.User.findOne({
    where: { email: student.email },
  });
  await page.goto(`/progress/${id}`);
  await page.getByText(t('reports:progress.emptyTitle')).waitFor();
  await captureScreen(page, 'progress-empty');
});
