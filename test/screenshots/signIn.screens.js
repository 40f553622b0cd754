import { readSignInCode } from '../support/apiClient.js';
import { test } from '../support/screenshotFixtures.js';

const EMAIL = 'khadija@example.com';

test('sign-in steps', async ({ openPhone, server, captureScreen, t }) => {
  const page = await openPhone('/sign-in');
  await page.getByLabel(t('signIn:email.label')).fill(EMAIL);
  await captureScreen(page, 'sign-in-email');

  await page.getByRole('button', { name: t('signIn:email.submit') }).click();
  const codeField = page.getByLabel(t('signIn:code.label'));
  await codeField.waitFor();
  await codeField.fill(readSignInCode(server.mailbox, EMAIL));
  await captureScreen(page, 'sign-in-code');

  await page.getByRole('button', { name: t('signIn:code.submit') }).click();
  await page.getByLabel(t('signIn:name.label')).waitFor();
  await captureScreen(page, 'sign-in-name');
});
