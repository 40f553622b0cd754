import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText, Icon, Row, SwipeToDeleteRow, Touchable } from '../kit';
import { VersePreview } from './VersePreview';

/** `onMove(offset)` moves the verse by one row, for screen readers, which cannot drag. */
export function PlaylistVerseRow({
  verseKey,
  isFirst,
  isLast,
  isCurrent,
  onPress,
  onMove,
  onRemove,
}) {
  const { t } = useTranslation('listen');
  const styles = useStyles();
  const { formatVerseRange } = useVerseLabels();
  const startDrag = useSelectionFeedback(useReorderableDrag());
  const moveActions = [
    !isFirst && { name: 'moveUp', label: t('playlists.moveUp') },
    !isLast && { name: 'moveDown', label: t('playlists.moveDown') },
  ].filter(Boolean);

  function renderContent({ isDisabled, accessibilityActions, onAccessibilityAction }) {
    function handleAccessibilityAction(event) {
      const { actionName } = event.nativeEvent;
      if (actionName === 'moveUp') onMove(-1);
      else if (actionName === 'moveDown') onMove(1);
      else onAccessibilityAction(event);
    }

    return (
      <Row style={[styles.card, isCurrent && styles.current]}>
        <Touchable
          testID={`playlist-verse-${verseKey}`}
          accessibilityActions={[...moveActions, ...accessibilityActions]}
          onAccessibilityAction={handleAccessibilityAction}
          isDisabled={isDisabled}
          onPress={onPress}
          onLongPress={() => startDrag()}
          style={styles.verse}
        >
          <Row>
            {isCurrent && <Icon name="volume-high" size="small" color="audio" />}
            <AppText variant="bodyStrong" color={isCurrent ? 'audio' : 'text'}>
              {formatVerseRange({ firstVerseKey: verseKey })}
            </AppText>
          </Row>
          <VersePreview verseKey={verseKey} />
        </Touchable>
        <Pressable
          aria-hidden
          focusable={false}
          testID={`drag-handle-${verseKey}`}
          onPressIn={() => startDrag()}
          style={styles.handle}
        >
          <Icon name="reorder-two" size="large" color="mutedText" />
        </Pressable>
      </Row>
    );
  }

  return (
    <SwipeToDeleteRow onDelete={onRemove} style={styles.row}>
      {renderContent}
    </SwipeToDeleteRow>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs, borderRadius: RADIUS.card },
  card: {
    gap: 0,
    alignItems: 'stretch',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.audio },
  verse: { flex: 1, paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingStart: SPACING.lg },
  handle: { width: MIN_TARGET_SIZE + SPACING.sm, alignItems: 'center', justifyContent: 'center' },
}));
