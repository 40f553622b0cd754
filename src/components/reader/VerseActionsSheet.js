import { StyleSheet } from 'react-native';
import { useTranslatedVersesQuery } from '../../data/translatedVerses';
import { useVerseActions } from '../../hooks/reader/useVerseActions';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { SPACING } from '../../theme';
import { AppText, IconTile, QueryView, Row, Sheet, Touchable } from '../kit';
import { VerseExcerpt } from './VerseExcerpt';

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
            <VerseExcerpt verse={verse} />
            <ActionGrid verse={verse} viewActions={viewActions} onClose={onClose} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', gap: 0 },
  action: {
    width: '25%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
  },
});
