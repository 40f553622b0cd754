import { once } from 'node:events';
import express from 'express';
import { getSessionStorageItems } from '../../dev/browser/storedSession.js';
import { PREVIEW_DIRECTORY } from '../../dev/exportPreview.js';
import { signInUser } from './apiClient.js';
import { PHONE_VIEWPORT } from './chromium.js';

/** Serves the exported preview, with index.html at every path that is a screen's link. */
export async function startPreviewServer() {
  const httpServer = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    previewUrl: `http://localhost:${httpServer.address().port}`,
    stopPreviewServer: () => httpServer.close().closeAllConnections(),
  };
}

export async function createStorageItems({ server, email, preferences }) {
  const state = { hasCompletedOnboarding: true, ...preferences };
  const items = {
    'rehal/device/preferences': JSON.stringify({ version: 1, state }),
    ...(email && getSessionStorageItems(await signInUser(server, email))),
  };
  return Object.entries(items).map(([name, value]) => ({ name, value }));
}

/**
 * Returns a blank page in a new browser context: one phone, past onboarding. With `email` it is
 * signed in, and `fontScale` is its text size setting. The remaining options go to Playwright's
 * `newContext`.
 */
export async function createPhonePage(
  browser,
  { previewUrl, server, email, preferences, fontScale, ...contextOptions },
) {
  const localStorage = await createStorageItems({ server, email, preferences });
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    ...contextOptions,
  });
  await context.addInitScript((globals) => Object.assign(globalThis, globals), {
    REHAL_SERVER_URL: server.url,
    REHAL_FONT_SCALE: fontScale,
  });
  return context.newPage();
}

/** Airplane mode. Bundled assets stay readable, as they do on a phone. */
export async function setPhoneOffline(page, isOffline) {
  const assetPattern = `${new URL(page.url()).origin}/**`;
  if (isOffline) {
    await page.route(assetPattern, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  } else {
    await page.unrouteAll({ behavior: 'wait' });
  }
  await page.context().setOffline(isOffline);
}
