import { test } from '../support/screenshotFixtures.js';

test('onboarding steps', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/', {
    preferences: { hasCompletedOnboarding: false },
    geolocation: { latitude: 51.52, longitude: -0.07 },
    permissions: ['geolocation'],
  });

  for (const [name, buttonKey] of [
    ['welcome', 'onboarding:welcome.start'],
    ['language', 'continue'],
    ['script', 'continue'],
    ['location', 'prayer:location.useDevice'],
    ['location-chosen', 'continue'],
    ['account', 'onboarding:account.guest'],
  ]) {
    const button = page.getByRole('button', { name: t(buttonKey), exact: true });
    await button.waitFor();
    await captureScreen(page, `onboarding-${name}`);
    await button.click();
  }
});
