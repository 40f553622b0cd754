import { expect, test } from '../support/browserFixtures.js';
import { completeSignIn, submitCode, submitEmail } from '../support/signInSteps.js';

const EMAIL = 'khadija@example.com';

test.use({ serverOptions: { shouldSeed: false } });

test('a new user signs in with the emailed code and gives a name', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone('/sign-in');
  await completeSignIn(page, server, EMAIL, 'Khadija Ali');

  await expect(page.getByRole('tab', { name: 'Learn' })).toBeVisible();
  const user = await server.context.database.models.User.findOne({ where: { email: EMAIL } });
  expect(user.get()).toMatchObject({ displayName: 'Khadija Ali', tz: 'Europe/London' });
});

test('shows an incomplete code as an error beside the field', async ({ openPhone }) => {
  const page = await openPhone('/sign-in');
  await submitEmail(page, EMAIL);
  await submitCode(page, '123');
  await expect(page.getByRole('alert')).toHaveText('Enter the six digits from the email.');
});

test('requesting a new code clears the previous one', async ({ openPhone }) => {
  const page = await openPhone('/sign-in');
  await submitEmail(page, EMAIL);
  await submitCode(page, '123');
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByLabel('Code')).toBeEmpty();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('returns from the code step with the typed email, to correct it', async ({ openPhone }) => {
  const page = await openPhone('/sign-in');
  await submitEmail(page, EMAIL);
  await page.getByRole('button', { name: 'Use another address' }).click();
  await expect(page.getByLabel('Email')).toHaveValue(EMAIL);
});

test('keeps the typed email when the server is down', async ({ openPhone, server }) => {
  const page = await openPhone('/sign-in');
  await server.stopServer();
  await submitEmail(page, EMAIL);
  await expect(page.getByRole('status')).toHaveText("Can't reach the server");
  await expect(page.getByLabel('Email')).toHaveValue(EMAIL);
});

test('returns to Sign In when the session is revoked', async ({ openPhone, server }) => {
  const page = await openPhone('/read', { email: EMAIL });
  await page.waitForLoadState('networkidle');
  const { models, runTransaction } = server.context.database;
  await runTransaction((transaction) => models.Session.truncate({ transaction }));
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
});
