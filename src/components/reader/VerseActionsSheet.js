import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTranslatedVersesQuery } from '../../data/translatedVerses';
import { useBookmarkActions } from '../../hooks/reader/useBookmarks';
import { useVerseActions } from '../../hooks/reader/useVerseActions';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { SPACING } from '../../theme';
import { AppText, Button, IconTile, QueryView, Row, Sheet, Touchable } from '../kit';
import { VerseExcerpt } from './VerseExcerpt';

// Enough to identify the verse without pushing the actions out of view.
const EXCERPT_WORD_COUNT = 12;

function ActionGrid({ verse, viewActions, onClose }) {
  const actions = useVerseActions(verse, viewActions);

  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <Row isWrapping style={styles.grid}>
      {actions.map((action, index) => (
        <Touchable key={index} onPress={() => handlePress(action)} style={styles.action}>
          <IconTile icon={action.icon} tone={action.tone} />
          <AppText isCentered variant="captionStrong">
            {action.label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

function BookmarkButton({ verseKey, onClose }) {
  const { t } = useTranslation('reader');
  const { isBookmarked, addBookmark, removeBookmark } = useBookmarkActions(verseKey);

  function handlePress() {
    onClose();
    if (isBookmarked) removeBookmark();
    else addBookmark();
  }

  return (
    <Button
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      variant={isBookmarked ? 'outline' : 'primary'}
      label={t(isBookmarked ? 'actions.removeBookmark' : 'actions.bookmark')}
      onPress={handlePress}
    />
  );
}

/** `viewActions` come from `useReaderViewActions`, whose context a sheet cannot see. */
export function VerseActionsSheet({ verseKey, viewActions, isOpen, onClose }) {
  const range = { firstVerseKey: verseKey };
  const { formatVerseRange } = useVerseLabels();
  const query = useTranslatedVersesQuery(range, { enabled: isOpen });
  return (
    <Sheet title={formatVerseRange(range)} isOpen={isOpen} onClose={onClose}>
      <QueryView query={query}>
        {([verse]) => (
          <>
            <VerseExcerpt verse={verse} maxWordCount={EXCERPT_WORD_COUNT} />
            <ActionGrid verse={verse} viewActions={viewActions} onClose={onClose} />
            <BookmarkButton verseKey={verseKey} onClose={onClose} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', gap: 0 },
  action: {
    width: '33.3%',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
});
