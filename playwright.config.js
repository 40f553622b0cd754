import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './test/support/chromium.js';

const TEST_TIMEOUT_MS = 120_000;
const STEP_TIMEOUT_MS = 20_000;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.cache/playwright',
  globalSetup: './dev/exportPreview.js',
  reporter: 'list',
  workers: 3,
  timeout: TEST_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: PHONE_VIEWPORT,
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
});
