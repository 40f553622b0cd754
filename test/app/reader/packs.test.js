import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';
import { createApiClient } from '../../../src/api/client';
import { cancelPackDownload, installPack } from '../../../src/api/packs';
import { useInstalledPacksStore, usePackDownloadsStore } from '../../../src/store/packs';
import { createFakeServices } from '../support/fakeServices';
import { changeLanguage } from '../support/languages';
import {
  LOAD_OPTIONS,
  mockServerReply,
  renderReader,
  waitForListLayout,
} from '../support/renderReader';

const FRENCH_PACK = { id: 'language-fr', sizeBytes: 100, sha256: 'abc' };
const ARABIC_PACK = { ...FRENCH_PACK, id: 'language-ar' };

/** An installed pack is read from the server's own copy. */
function createPackServices(fileOverrides) {
  const { openBundledDatabase } = createFakeServices().databases;
  const services = createFakeServices({
    files: { downloadFile: jest.fn(), findFile: async () => ({}), ...fileOverrides },
    databases: {
      openBundledDatabase,
      openDatabaseFile: (path) => openBundledDatabase(`server/generated/${path}`),
    },
  });
  return { ...services, api: createApiClient(services) };
}

function findText(text) {
  return screen.findByText(text, {}, LOAD_OPTIONS);
}

beforeEach(async () => {
  useInstalledPacksStore.setState({}, true);
  usePackDownloadsStore.setState({}, true);
  mockServerReply({ packs: [FRENCH_PACK, ARABIC_PACK] });
  await changeLanguage('fr');
});

test("downloads a pack once, with its catalog's checksum", async () => {
  const services = createPackServices();
  await Promise.all([installPack(services, FRENCH_PACK.id), installPack(services, FRENCH_PACK.id)]);
  await installPack(services, FRENCH_PACK.id);
  expect(services.files.downloadFile.mock.calls).toEqual([
    [
      'https://rehal.example/api/packs/language-fr',
      'packs/language-fr.db',
      expect.objectContaining({ sha256: 'abc' }),
    ],
  ]);
});

test('a failed download is reported and installs nothing', async () => {
  const error = { code: 'checksum_mismatch' };
  await installPack(
    createPackServices({ downloadFile: () => Promise.reject(error) }),
    FRENCH_PACK.id,
  );
  expect(usePackDownloadsStore.getState()).toEqual({ [FRENCH_PACK.id]: { error } });
  expect(useInstalledPacksStore.getState()).toEqual({});
});

test('a cancelled download is not reported as a failure', async () => {
  async function downloadFile() {
    cancelPackDownload(FRENCH_PACK.id);
    throw new Error('download was aborted');
  }
  await installPack(createPackServices({ downloadFile }), FRENCH_PACK.id);
  expect(usePackDownloadsStore.getState()[FRENCH_PACK.id]).toBeNull();
});

test('shows English with a notice while the language pack is missing', async () => {
  await renderReader('112:1');
  expect(await findText(i18next.t('reader:fallback.translation'))).toBeOnTheScreen();
  expect(screen.getByText(/Eternal Refuge/)).toBeOnTheScreen();
});

test('replaces the English once a retried download succeeds', async () => {
  await renderReader('112:1', { services: createPackServices() });
  const retryButton = await findText(i18next.t('tryAgain'));
  await act(async () => fireEvent.press(retryButton));
  expect(await findText(/Il est Allah/)).toBeOnTheScreen();
  await waitForListLayout();
});

test('keeps the open list while a newly installed pack is read', async () => {
  const services = createPackServices();
  services.databases.openDatabaseFile = jest.fn(() => new Promise(() => {}));
  await renderReader('112:1', { services });
  const card = screen.getByTestId('verse-112:1');
  await act(() => installPack(services, FRENCH_PACK.id));
  await waitFor(() => expect(services.databases.openDatabaseFile).toHaveBeenCalled());
  expect(card).toBeOnTheScreen();
});

test("falls back to English when an installed pack's file has gone", async () => {
  const services = createPackServices({ findFile: async () => null });
  await installPack(services, FRENCH_PACK.id);
  await renderReader('112:1', { services });
  expect(await findText(/Eternal Refuge/)).toBeOnTheScreen();
});

test('Arabic, which has no word meanings, shows them in English with a notice', async () => {
  const services = createPackServices();
  await changeLanguage('ar');
  await installPack(services, ARABIC_PACK.id);
  await renderReader('112:1', { preferences: { layout: 'word' }, services });
  expect(await findText(i18next.t('reader:fallback.meanings'))).toBeOnTheScreen();
});
