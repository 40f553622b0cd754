import { expect, test } from '../support/browserFixtures.js';
import { expectIncomingVideo, prepareLesson } from '../support/callSteps.js';
import { getButton } from '../support/pageControls.js';

test.use({ serverOptions: { shouldSeed: false }, viewport: { width: 1280, height: 900 } });

test('one person takes a lesson to its report with the loopback call', async ({
  server,
  openPhone,
}) => {
  const { openCall } = await prepareLesson({ server, openPhone });
  const page = await openCall('tutor');
  await page.getByLabel('Try a lesson alone').check();
  const phone = page.frameLocator('iframe[title="Rehal"]');
  await getButton(phone, 'Join now').click();
  await expectIncomingVideo(phone);

  await getButton(phone, 'End lesson').click();
  await getButton(phone, 'Ask to finish').click();
  await expect(getButton(phone, 'Send report')).toBeVisible();
});
