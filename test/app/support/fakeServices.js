import { hash, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import sqlite3 from 'sqlite3';

function createFakeTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    },
  };
}

async function openBundledDatabase(filePath) {
  const database = new sqlite3.Database(filePath, sqlite3.OPEN_READONLY);
  return { getRows: promisify(database.all.bind(database)) };
}

/** The services that the UI kit and the session need. A test adds the ones that it exercises. */
export function createFakeServices(overrides) {
  return {
    serverUrl: 'https://rehal.example',
    tokenStorage: createFakeTokenStorage(),
    databases: { openBundledDatabase },
    files: { removeDirectory: jest.fn() },
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn() },
    identifiers: { createId: () => randomUUID(), hashText: async (text) => hash('sha256', text) },
    keepAwake: { acquireWakeLock: jest.fn(), releaseWakeLock: jest.fn() },
    locale: {
      listLanguageCodes: () => ['en'],
      getTimeZone: () => 'Europe/London',
      uses24HourClock: () => true,
    },
    ...overrides,
  };
}
