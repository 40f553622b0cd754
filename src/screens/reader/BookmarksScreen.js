import { QURAN_RANGE } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  EmptyState,
  Header,
  ListCard,
  Screen,
  SwipeToDeleteRow,
} from '../../components/kit';
import { LocationRow } from '../../components/reader/LocationRow';
import { useBookmarkActions, useBookmarks } from '../../hooks/reader/useBookmarks';

function BookmarkRow({ verseKey }) {
  const { removeBookmark } = useBookmarkActions(verseKey);
  return (
    <SwipeToDeleteRow color="surface" onDelete={removeBookmark}>
      {(touchableProps) => (
        <LocationRow location={{ kind: 'verse', verseKey }} {...touchableProps} />
      )}
    </SwipeToDeleteRow>
  );
}

export function BookmarksScreen({ navigation }) {
  const { t } = useTranslation('reader');
  const bookmarks = useBookmarks();
  return (
    <Screen header={<Header title={t('bookmarks.title')} />}>
      {bookmarks.length === 0 ? (
        <EmptyState
          icon="bookmark-outline"
          title={t('bookmarks.emptyTitle')}
          message={t('bookmarks.emptyMessage')}
          actionLabel={t('continue.start')}
          onAction={() => navigation.navigate('Reader', { verseKey: QURAN_RANGE.firstVerseKey })}
        />
      ) : (
        <>
          <ListCard>
            {bookmarks.map(({ verseKey }) => (
              <BookmarkRow key={verseKey} verseKey={verseKey} />
            ))}
          </ListCard>
          <AppText isCentered variant="caption" color="mutedText">
            {t('bookmarks.hint')}
          </AppText>
        </>
      )}
    </Screen>
  );
}
