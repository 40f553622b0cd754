import which from 'which';

const DISABLED_FEATURES = [
  'WebRtcHideLocalIpsWithMdns',
  // A document that a test route serves counts as public, and could never reach loopback again.
  'LocalNetworkAccessChecks',
  // Chromium renders its own address bar as web pages, which costs a second of CPU per window.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
    '--allow-loopback-in-peer-connection',
    `--disable-features=${DISABLED_FEATURES}`,
    '--disable-background-networking',
    // The app talks to its own server only, so no other host name resolves.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--disable-gpu',
  ],
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
