import { DEFAULT_READER_PREFERENCES } from '@rehal/domain/readerPreferences';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listVerses, QURAN_DATABASE } from '../../../src/data/verses';
import { ReaderScreen } from '../../../src/screens/reader/ReaderScreen';
import { updatePreferences } from '../../../src/store/preferences';
import { createFakeServices } from './fakeServices';
import { renderScreen } from './renderScreen';

const PAGE_AREA = { width: 390, height: 660 };
// The first query of a test file also opens the database.
export const LOAD_OPTIONS = { timeout: 20_000 };

/** FlashList finishes its first layout in the next frame. */
export function waitForListLayout() {
  return act(() => new Promise(requestAnimationFrame));
}

/** Resolves once the first word of `verseKey` is displayed. */
export async function renderReader(verseKey, { preferences, services } = {}) {
  updatePreferences({ ...DEFAULT_READER_PREFERENCES, ...preferences });
  renderScreen(ReaderScreen, { params: { verseKey }, services });
  if (preferences?.layout === 'page') {
    fireEvent(screen.getByTestId('page-area'), 'layout', { nativeEvent: { layout: PAGE_AREA } });
    await screen.findByTestId('printed-lines', {}, LOAD_OPTIONS);
  } else {
    await screen.findByTestId(`word-${verseKey}:1`, {}, LOAD_OPTIONS);
  }
  await waitFor(() => {
    for (const basmala of screen.queryAllByTestId('basmala'))
      expect(basmala).toHaveTextContent(/./);
  }, LOAD_OPTIONS);
  await waitForListLayout();
}

export async function readVerses(firstVerseKey, lastVerseKey = firstVerseKey) {
  const database = await createFakeServices().databases.openBundledDatabase(QURAN_DATABASE);
  return listVerses(database, { firstVerseKey, lastVerseKey });
}

/** Makes every request succeed with `body`. */
export function mockServerReply(body) {
  const response = { ok: true, status: 200, headers: new Map(), json: async () => body };
  globalThis.fetch = jest.fn().mockResolvedValue(response);
}
