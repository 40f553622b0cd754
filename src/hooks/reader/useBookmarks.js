import { BOOKMARKS_COLLECTION } from '@rehal/domain/sync/collections/bookmarks';
import { parseVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { saveValues } from '../../store/records';
import { showToast } from '../../store/toast';
import { useCollectionRecords, useRecordValue } from '../useRecords';
import { useVerseLabels } from '../useVerseLabels';

function getBookmarkKey(verseKey) {
  return String(parseVerseKey(verseKey).surah);
}

/** Returns `{ verseKey, updatedAt }` for each bookmarked surah, the latest first. */
export function useBookmarks() {
  return useCollectionRecords(BOOKMARKS_COLLECTION.name)
    .map(({ value, updatedAt }) => ({ verseKey: value.verseKey, updatedAt }))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Returns the bookmark of the surah that contains `verseKey`, or null. */
export function useSurahBookmark(verseKey) {
  return useRecordValue(BOOKMARKS_COLLECTION.name, getBookmarkKey(verseKey));
}

/** A new bookmark replaces its surah's previous one, so both changes offer Undo. */
export function useBookmarkActions(verseKey) {
  const { t } = useTranslation('reader');
  const { haptics } = useServices();
  const { formatVerseRange } = useVerseLabels();
  const bookmark = useSurahBookmark(verseKey);
  const saveBookmark = (value) =>
    saveValues(BOOKMARKS_COLLECTION.name, { [getBookmarkKey(verseKey)]: value });
  const undoAction = { label: t('common:undo'), onPress: () => saveBookmark(bookmark) };

  function addBookmark() {
    saveBookmark({ verseKey });
    haptics.signalSuccess();
    showToast(
      t('bookmarks.added', { verse: formatVerseRange({ firstVerseKey: verseKey }) }),
      undoAction,
    );
  }

  function removeBookmark() {
    saveBookmark(null);
    showToast(t('bookmarks.removed'), undoAction);
  }

  return { isBookmarked: bookmark?.verseKey === verseKey, addBookmark, removeBookmark };
}
