import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { usePlayerControls } from '../../hooks/listen/usePlayerControls';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import {
  movePlaylistItem,
  removePlaylistItems,
  savePlaylistItems,
} from '../../store/listen/playlists';
import { showToast } from '../../store/toast';
import { SPACING } from '../../theme';
import { AppText } from '../kit';
import { PlaylistVerseRow } from './PlaylistVerseRow';

// In points. The list takes only vertical movement, which leaves a horizontal swipe to the row.
const DRAG_ACTIVATION_RANGE = [-10, 10];

export function PlaylistVerseList({ playlist, currentVerseKey }) {
  const { t } = useTranslation('listen');
  const { formatVerseRange } = useVerseLabels();
  const { playPlaylist } = usePlayerControls();
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY(DRAG_ACTIVATION_RANGE), []);

  function handleRemove(item) {
    removePlaylistItems(playlist, [item]);
    const verse = formatVerseRange({ firstVerseKey: item.verseKey });
    showToast(t('playlists.removed', { verse }), {
      label: t('common:undo'),
      onPress: () => savePlaylistItems(playlist, [item]),
    });
  }

  function renderItem({ item, index }) {
    return (
      <PlaylistVerseRow
        verseKey={item.verseKey}
        isFirst={index === 0}
        isLast={index === playlist.items.length - 1}
        isCurrent={item.verseKey === currentVerseKey}
        onPress={() => playPlaylist(playlist, index)}
        onMove={(offset) => movePlaylistItem(playlist, index, index + offset)}
        onRemove={() => handleRemove(item)}
      />
    );
  }

  return (
    <ReorderableList
      data={playlist.items}
      keyExtractor={({ verseKey }) => verseKey}
      renderItem={renderItem}
      panGesture={panGesture}
      onReorder={({ from, to }) => movePlaylistItem(playlist, from, to)}
      ListFooterComponent={
        <AppText isCentered variant="caption" color="mutedText" style={styles.hint}>
          {t('playlists.gestureHint')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.lg },
});
