import './support/hermes';
import './support/nativeModules';
import { fireEvent, screen } from '@testing-library/react-native';
import { tokenStorage } from '../../src/services/tokenStorage';
import { loadDeviceStores } from '../../src/store/persistence';
import { restoreSession } from '../../src/store/session';
import { VERSION_1_ITEMS, writeItems } from './support/phoneStorage';
import { listBareStrings, renderApp, waitForIdle } from './support/renderApp';

const SERVER_URL = 'https://rehal.example';
const TAB_NAMES = ['Read', 'Listen', 'Prayer', 'Shelf', 'Learn'];
// Without these two, the app would open on onboarding and never read the account's items.
const INTACT_KEYS = ['rehal/device/preferences', 'rehal/device/user'];

async function pressButtons(names) {
  for (const name of names) fireEvent.press(await screen.findByRole('button', { name }));
}

async function expectTabsToRender() {
  for (const name of TAB_NAMES) {
    fireEvent.press(await screen.findByRole('tab', { name }));
    await waitForIdle();
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(listBareStrings()).toEqual([]);
  }
}

async function renderWithStorage(itemsByKey) {
  await writeItems(itemsByKey);
  await loadDeviceStores();
  await tokenStorage.setToken('token');
  await restoreSession({ tokenStorage });
  renderApp(SERVER_URL);
}

function replaceWithNull(value, depth) {
  if (depth === 0) return null;
  if (Array.isArray(value)) return value.map((element) => replaceWithNull(element, depth - 1));
  if (value === null || typeof value !== 'object') return value;
  const entries = Object.entries(value).map(([key, field]) => [
    key,
    replaceWithNull(field, depth - 1),
  ]);
  return Object.fromEntries(entries);
}

beforeEach(() => {
  globalThis.fetch = () => Promise.reject(new Error('the phone is offline'));
});

test('a guest goes through onboarding and across the five tabs', async () => {
  renderApp(SERVER_URL);
  await pressButtons(['Get started', 'Continue', 'Continue', 'Search for a city']);
  fireEvent.changeText(await screen.findByRole('searchbox'), 'mecca');
  await pressButtons([/Makkah/, 'Continue', 'Continue as guest']);
  await expectTabsToRender();
  expect(jest.requireMock('expo-splash-screen').hide).toHaveBeenCalled();
});

test("the tabs render with version 1's storage", async () => {
  await renderWithStorage(VERSION_1_ITEMS);
  await expectTabsToRender();
});

test.each([2, 3, 4])(
  'the tabs render when each stored value at depth %i is null',
  async (depth) => {
    const entries = Object.entries(VERSION_1_ITEMS).map(([key, item]) => [
      key,
      INTACT_KEYS.includes(key) ? item : replaceWithNull(item, depth),
    ]);
    await renderWithStorage(Object.fromEntries(entries));
    await expectTabsToRender();
  },
);
