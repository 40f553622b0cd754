import { expect, test } from '../support/browserFixtures.js';
import { completeSignIn } from '../support/signInSteps.js';

test.use({
  serverOptions: { shouldSeed: false },
  phonePreferences: { hasCompletedOnboarding: false },
});

async function pressButtons(page, names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test('a guest chooses a city and finds its countdown on Home after a restart', async ({
  openPhone,
}) => {
  const page = await openPhone('/');
  await pressButtons(page, ['Get started', 'Continue', 'Continue', 'Search for a city']);
  await page.getByRole('searchbox').fill('mecca');
  await pressButtons(page, ['Makkah Saudi Arabia', 'Continue', 'Continue as guest']);
  await page.getByRole('tab', { name: 'Read' }).waitFor();

  await page.reload();
  await expect(page.getByRole('button', { name: /at \d\d:\d\d Makkah in \d/ })).toBeVisible();
});

test("preselects the phone's language", async ({ openPhone }) => {
  const page = await openPhone('/', { locale: 'fr-FR' });
  await pressButtons(page, ['Commencer']);
  await expect(page.getByRole('radio', { name: 'Français' })).toBeChecked();
});

test('mirrors the layout as soon as Urdu is chosen', async ({ openPhone }) => {
  const page = await openPhone('/');
  await pressButtons(page, ['Get started']);
  await page.getByRole('radio', { name: 'اردو' }).click();
  const backButtonBox = await page.getByRole('button', { name: 'واپس' }).boundingBox();
  expect(backButtonBox.x).toBeGreaterThan(page.viewportSize().width / 2);
});

test('signing in at the last step opens Home', async ({ openPhone, server }) => {
  const page = await openPhone('/');
  await pressButtons(page, ['Get started', 'Continue', 'Continue', 'Skip for now', 'Sign in']);
  await completeSignIn(page, server, 'khadija@example.com', 'Khadija Ali');
  await expect(page.getByRole('tab', { name: 'Read' })).toBeVisible();
});

test('signing in from the welcome screen omits the account step', async ({ openPhone, server }) => {
  const page = await openPhone('/');
  await pressButtons(page, ['I already have an account']);
  await completeSignIn(page, server, 'khadija@example.com', 'Khadija Ali');
  await page.getByText('Choose your language').waitFor();
  await pressButtons(page, ['Continue', 'Continue', 'Skip for now']);
  await expect(page.getByRole('tab', { name: 'Read' })).toBeVisible();
});

test('a link that was opened before onboarding opens after it, above Home', async ({
  openPhone,
}) => {
  const page = await openPhone('/settings/credits');
  await pressButtons(page, [
    'Get started',
    'Continue',
    'Continue',
    'Skip for now',
    'Continue as guest',
  ]);
  await page.getByRole('heading', { name: 'Credits' }).waitFor();

  await pressButtons(page, ['Back']);
  await expect(page.getByRole('tab', { name: 'Read' })).toBeVisible();
});
