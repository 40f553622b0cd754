import { test as baseTest, expect } from '@playwright/test';
import { startDevServer } from '../../dev/api/startDevServer.js';
import { createPhonePage, startPreviewServer } from './preview.js';
import { createTemporaryDirectory, removeDirectory } from './temporaryDirectory.js';
import { createTranslator } from './translations.js';

export { expect };

export const test = baseTest.extend({
  // Set these with `test.use` or in a project.
  serverOptions: [{}, { option: true }],
  phonePreferences: [{}, { option: true }],
  fontScale: [null, { option: true }],

  previewUrl: [
    // Playwright requires a destructuring pattern as the first parameter.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      const { previewUrl, stopPreviewServer } = await startPreviewServer();
      await provideFixture(previewUrl);
      stopPreviewServer();
    },
    { scope: 'worker' },
  ],

  /** A seeded development server. After `stopServer`, `restartServer` reuses its port and data. */
  async server({ serverOptions }, provideFixture) {
    const options = { dataDirectory: await createTemporaryDirectory(), ...serverOptions };
    const server = await startDevServer(options);
    server.restartServer = async () => {
      await server.stopServer();
      const { clock } = server.context;
      Object.assign(
        server,
        await startDevServer({ ...options, clock, port: server.port, shouldSeed: false }),
      );
    };
    await provideFixture(server);
    await server.stopServer();
    await removeDirectory(options.dataDirectory);
  },

  /** The app's translations in the phone's language, for finding controls by name. */
  async t({ phonePreferences }, provideFixture) {
    await provideFixture(await createTranslator(phonePreferences.appLang ?? 'en'));
  },

  /** `openPhone(path, { email, preferences })` returns a page. An uncaught error fails the test. */
  async openPhone(
    { browser, previewUrl, server, viewport, fontScale, phonePreferences },
    provideFixture,
  ) {
    const pages = [];
    const pageErrors = [];
    await provideFixture(async (path, options = {}) => {
      const preferences = { ...phonePreferences, ...options.preferences };
      const page = await createPhonePage(browser, {
        previewUrl,
        server,
        viewport,
        fontScale,
        ...options,
        preferences,
      });
      page.on('pageerror', (error) => pageErrors.push(error.message));
      pages.push(page);
      await page.goto(path);
      return page;
    });
    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(pageErrors).toEqual([]);
  },
});
