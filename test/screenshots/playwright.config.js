import { defineConfig } from '@playwright/test';
import browserTestConfig from '../../playwright.config.js';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../support/chromium.js';

const PREFERENCES_BY_VARIANT = {
  light: { theme: 'light', appLang: 'en' },
  night: { theme: 'night', appLang: 'en' },
  arabic: { theme: 'light', appLang: 'ar' },
};

export default defineConfig(browserTestConfig, {
  testDir: '.',
  testMatch: '*.screens.js',
  outputDir: '../../.cache/screenshots',
  globalSetup: '../../dev/exportPreview.js',
  projects: [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].flatMap((viewport) =>
    Object.entries(PREFERENCES_BY_VARIANT).map(([variant, phonePreferences]) => ({
      name: `${variant}-${viewport.width}`,
      use: { viewport, phonePreferences },
    })),
  ),
});
