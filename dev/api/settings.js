import { TEST_LOGINS } from '../testLogins.js';

// Every preview window and test shares one address.
const UNLIMITED_REQUEST_COUNT = 1_000_000;

/** Has the same keys as server/settings.js returns, with values that need no environment. */
export function createDevSettings(overrides) {
  return {
    publicUrl: null,
    serverSecret: 'development-server-secret-0123456789',
    mailFrom: 'Rehal <no-reply@rehal.example>',
    turnUrls: [],
    turnSecret: 'development-turn-secret-0123456789',
    adminEmails: [TEST_LOGINS.administrator.email],
    host: '127.0.0.1',
    port: 0,
    trustedProxies: [],
    platformFeePercent: 0,
    requestsPerMinute: UNLIMITED_REQUEST_COUNT,
    signInRequestsPerMinute: UNLIMITED_REQUEST_COUNT,
    logLevel: 'warn',
    ...overrides,
  };
}
