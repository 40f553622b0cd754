import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReaderView, useReaderViewActions } from '../../hooks/reader/useReaderView';
import { usePlayerStore } from '../../store/player';
import { SPACING } from '../../theme';
import { Button } from '../kit';

/** Offers the way back after the user has scrolled away from the recitation. */
export function FollowButton() {
  const { t } = useTranslation('reader');
  const { jumpToVerse } = useReaderViewActions();
  const isFollowing = useReaderView((view) => view.isFollowing);
  const isReciting = usePlayerStore((player) => player.isPlaying && player.verseKey !== null);
  if (isFollowing || !isReciting) return null;
  return (
    <Button
      isCompact
      icon="locate"
      label={t('followRecitation')}
      onPress={() => jumpToVerse(usePlayerStore.getState().verseKey, { isFollowing: true })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: SPACING.xs, alignSelf: 'center' },
});
