import { TEST_LOGINS } from '../../dev/testLogins.js';
import { readSignInCode } from '../support/apiClient.js';
import { createPlaylist } from '../support/listenSteps.js';
import { pressBack, pressButton, pressDialogButton } from '../support/pageControls.js';
import { setPhoneOffline } from '../support/preview.js';
import { test } from '../support/screenshotFixtures.js';

test('settings of a guest', async ({ openPhone, server, captureScreen, t }) => {
  const page = await openPhone('/listen');
  await createPlaylist(page, t, 'Evening');
  await page.goto('/settings');
  await page.getByText(t('account:guestTitle')).waitFor();
  await captureScreen(page, 'settings-guest');
  await pressButton(page, t('account:language'));
  await captureScreen(page, 'settings-language');
  await pressDialogButton(page, t('close'));
  for (const name of ['privacy', 'credits']) {
    await pressButton(page, t(`account:rows.${name}.title`));
    await captureScreen(page, `settings-${name}`);
    await pressBack(page, t);
  }

  const { email } = TEST_LOGINS.parent;
  await pressButton(page, t('signIn'));
  await page.getByLabel(t('signIn:email.label')).fill(email);
  await pressButton(page, t('signIn:email.submit'));
  const codeField = page.getByLabel(t('signIn:code.label'));
  await codeField.waitFor();
  await codeField.fill(readSignInCode(server.mailbox, email));
  await pressButton(page, t('signIn:code.submit'));
  await page.getByText(t('account:merge.title')).waitFor();
  await captureScreen(page, 'settings-guest-merge');
});

test('settings of an account', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/settings', { email: TEST_LOGINS.tutor.email });
  await page.getByText(t('account:sync.synced')).waitFor();
  await captureScreen(page, 'settings-account');
  await pressButton(page, t('signIn:name.label'));
  await captureScreen(page, 'settings-name');
  await pressDialogButton(page, t('cancel'));

  await page.getByText(t('account:rows.deletion.subtitle')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await pressButton(page, t('account:rows.deletion.title'));
  await page.getByText(t('account:deletion.kept.title')).waitFor();
  await captureScreen(page, 'settings-deletion');
  await pressBack(page, t);

  await setPhoneOffline(page, true);
  await pressButton(page, t('account:rows.reader.subtitle'));
  await page.getByRole('switch').first().click();
  await pressBack(page, t);
  await page
    .getByRole('button', { name: t('errors:network_unreachable') })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');
  await pressButton(page, t('account:signOut.action'));
  await captureScreen(page, 'settings-sign-out-warning');
});

test('deletion page', async ({ page, server, captureScreen, phonePreferences }) => {
  const { email } = TEST_LOGINS.parent;
  await page.emulateMedia({ colorScheme: phonePreferences.theme === 'night' ? 'dark' : 'light' });
  await page.goto(`${server.url}/delete-account?lang=${phonePreferences.appLang}`);
  await page.getByRole('textbox').fill(email);
  await captureScreen(page, 'deletion-page-email');
  await page.getByRole('button').click();
  await page.waitForURL(/\/code/);
  await page.getByRole('textbox').fill(readSignInCode(server.mailbox, email));
  await page.getByRole('button').click();
  await captureScreen(page, 'deletion-page-review');
});
