import { TEST_LOGINS } from '../../dev/testLogins.js';
import { joinCall } from '../support/callSteps.js';
import { getButton, pressLastButton } from '../support/pageControls.js';
import { expect, test } from '../support/screenshotFixtures.js';

const { parent, student, tutor } = TEST_LOGINS;

test('a first Hifz plan', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/hifz', { email: student.email });
  await page.getByText(t('hifz:welcome.title')).waitFor();
  await captureScreen(page, 'hifz-welcome');
  await pressLastButton(page, t('hifz:welcome.action'));
  await captureScreen(page, 'hifz-plan');
  await pressLastButton(page, t('hifz:plan.known.surah'));
  const option = page.getByRole('checkbox', { name: '114.' });
  // A click while the sheet is still below the screen would scroll its container.
  await expect(option).toBeInViewport({ ratio: 1 });
  await option.click();
  await captureScreen(page, 'hifz-plan-known');
});

test("Maryam's Hifz", async ({ openPhone, server, captureScreen, t }) => {
  test.slow();
  const page = await openPhone('/learn', { email: parent.email });
  await page.getByRole('radio', { name: 'Maryam' }).click();
  const tile = page.getByRole('button', { name: '13–15' });
  // The homework loads above the tile, and moves it.
  await page.getByText(t('homework:practice.hint')).waitFor();
  await page.getByText(t('homework:statuses.submitted')).waitFor();
  await tile.scrollIntoViewIfNeeded();
  await captureScreen(page, 'hifz-tile');
  await tile.click();
  await page.getByText(t('hifz:grid.heard')).waitFor();
  await captureScreen(page, 'hifz-today');
  await page.getByRole('img').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'hifz-days');

  await pressLastButton(page, t('hifz:milestones.title'));
  await captureScreen(page, 'hifz-milestones');
  await getButton(page, t('back')).click();

  await pressLastButton(page, '13–15');
  await pressLastButton(page, t('hifz:practice.play'));
  await captureScreen(page, 'hifz-listen');
  await pressLastButton(page, t('continue'));
  await pressLastButton(page, t('continue'));
  await page.getByTestId('word-92:14:1').click();
  await captureScreen(page, 'hifz-recite');
  await pressLastButton(page, t('hifz:practice.reveal'));
  await captureScreen(page, 'hifz-grade');
  await getButton(page, t('back')).click();

  await pressLastButton(page, t('hifz:overview.title'));
  await captureScreen(page, 'hifz-overview');
  await pressLastButton(page, t('hifz:countOfTotal', { number: 12, total: 21 }));
  await page.getByRole('checkbox', { name: '13' }).click();
  await page.getByRole('checkbox', { name: '17' }).click();
  await captureScreen(page, 'hifz-grid');
  await getButton(page, t('clear')).click();
  await pressLastButton(page, t('hifz:grid.selectAll'));
  await getButton(page, t('hifz:statuses.memorized')).click();
  await captureScreen(page, 'hifz-milestone');
});

test("Maryam's Hifz in a lesson", async ({ openPhone, server, captureScreen, t }) => {
  const lesson = await server.context.database.models.Lesson.findOne({
    where: { state: 'booked' },
    include: { association: 'learner', where: { label: 'Maryam' } },
    order: ['startAt'],
  });
  await server.setClock(lesson.startAt);
  const page = await openPhone(`/lessons/${lesson.id}/call`, { email: tutor.email });
  await joinCall(page, { buttonName: t('call:preview.join.video') });
  await getButton(page, t('hifz:title')).click();
  await getButton(page, t('hifz:tutor.confirm')).waitFor();
  await captureScreen(page, 'hifz-tutor');
  await page.getByRole('dialog').getByRole('button').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'hifz-tutor-heard');
});
