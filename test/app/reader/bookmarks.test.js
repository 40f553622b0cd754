import { fireEvent, screen } from '@testing-library/react-native';
import { ContinueReadingCard } from '../../../src/components/reader/ContinueReadingCard';
import { BookmarksScreen } from '../../../src/screens/reader/BookmarksScreen';
import { useReadingStore } from '../../../src/store/reading';
import { putRecords, useRecordStore } from '../../../src/store/records';
import { hideToast } from '../../../src/store/toast';
import { renderScreen } from '../support/renderScreen';

const BOOKMARK_RECORDS = {
  18: { value: { verseKey: '18:10' }, updatedAt: 1 },
  67: { value: { verseKey: '67:12' }, updatedAt: 2 },
};

function deleteWithScreenReader(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

beforeEach(() => {
  hideToast();
  useRecordStore.setState(useRecordStore.getInitialState());
  useReadingStore.setState({ lastVerseKey: '2:255' });
});

test("a screen reader's Delete action removes one bookmark", async () => {
  await putRecords('bookmarks', BOOKMARK_RECORDS);
  renderScreen(BookmarksScreen);
  deleteWithScreenReader(/Al-Mulk 12/);
  expect(screen.queryByText('Al-Mulk 12')).toBeNull();
  expect(screen.getByText('Al-Kahf 10')).toBeOnTheScreen();
});

test('Undo restores a deleted bookmark', async () => {
  await putRecords('bookmarks', BOOKMARK_RECORDS);
  renderScreen(BookmarksScreen);
  deleteWithScreenReader(/Al-Mulk 12/);
  fireEvent.press(screen.getByText('Undo'));
  expect(screen.getByText('Al-Mulk 12')).toBeOnTheScreen();
});

test('continues from the latest bookmark', async () => {
  await putRecords('bookmarks', BOOKMARK_RECORDS);
  renderScreen(ContinueReadingCard);
  expect(screen.getByText('Verse 12 of 30 · page 562')).toBeOnTheScreen();
});

test('continues from the last verse read when there is no bookmark', () => {
  renderScreen(ContinueReadingCard);
  expect(screen.getByText('Verse 255 of 286 · page 42')).toBeOnTheScreen();
});
