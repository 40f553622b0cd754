import { defineConfig } from '@playwright/test';
import browserTestConfig from '../../playwright.config.js';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../support/chromium.js';

const OPTIONS_BY_VARIANT = {
  light: { phonePreferences: { theme: 'light', appLang: 'en' } },
  night: { phonePreferences: { theme: 'night', appLang: 'en' } },
  arabic: { phonePreferences: { theme: 'light', appLang: 'ar' } },
};
// These variants need the most space, so the small phone is their worst case.
const LONG_TEXT_OPTIONS_BY_VARIANT = {
  'large-text': { ...OPTIONS_BY_VARIANT.light, fontScale: 2 },
  french: { phonePreferences: { theme: 'light', appLang: 'fr' } },
  urdu: { phonePreferences: { theme: 'light', appLang: 'ur' } },
  indonesian: { phonePreferences: { theme: 'light', appLang: 'id' } },
};

function createProjects(viewport, optionsByVariant) {
  return Object.entries(optionsByVariant).map(([variant, options]) => ({
    name: `${variant}-${viewport.width}`,
    use: { viewport, ...options },
  }));
}

export default defineConfig(browserTestConfig, {
  testDir: '.',
  testMatch: '*.screens.js',
  outputDir: '../../.cache/screenshots',
  globalSetup: '../../dev/exportPreview.js',
  projects: [
    ...createProjects(PHONE_VIEWPORT, OPTIONS_BY_VARIANT),
    ...createProjects(SMALL_PHONE_VIEWPORT, OPTIONS_BY_VARIANT),
    ...createProjects(SMALL_PHONE_VIEWPORT, LONG_TEXT_OPTIONS_BY_VARIANT),
  ],
});
