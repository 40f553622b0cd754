import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { usePlayerControls } from '../../../hooks/listen/usePlayerControls';
import { useSurahBookmark } from '../../../hooks/reader/useBookmarks';
import { useReaderViewActions } from '../../../hooks/reader/useReaderView';
import { usePlayerStore } from '../../../store/player';
import { SPACING } from '../../../theme';
import { Badge, Button, Card, Column, IconButton, Row } from '../../kit';
import { WordFlow } from '../../quran/WordFlow';
import { ReaderWord } from '../ReaderWord';
import { VerseCaptions } from './VerseCaptions';

function PlayButton({ verseKey }) {
  const { t } = useTranslation('reader');
  const { startFollowing } = useReaderViewActions();
  const { playFromVerse, togglePlayback } = usePlayerControls();
  const isPlaying = usePlayerStore((player) => player.isPlaying && player.verseKey === verseKey);

  function handlePlay() {
    startFollowing();
    playFromVerse(verseKey);
  }

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play-outline'}
      size="medium"
      color={isPlaying ? 'audio' : 'mutedText'}
      label={t(isPlaying ? 'verse.pause' : 'verse.play', { verseKey })}
      onPress={isPlaying ? togglePlayback : handlePlay}
    />
  );
}

function VerseToolbar({ verseKey }) {
  const { t } = useTranslation('reader');
  const { openSheet } = useReaderViewActions();
  const isBookmarked = useSurahBookmark(verseKey)?.verseKey === verseKey;
  return (
    <Row style={styles.toolbar}>
      <Row isFlexible isWrapping gap="xs">
        <Badge tone="primary" label={verseKey} />
        {isBookmarked && <Badge tone="accent" icon="bookmark" label={t('verse.bookmarked')} />}
      </Row>
      <Button
        isCompact
        variant="text"
        label={t('tafsir.title')}
        onPress={() => openSheet('tafsir', verseKey)}
        style={styles.tafsirButton}
      />
      <PlayButton verseKey={verseKey} />
      <IconButton
        icon="ellipsis-horizontal"
        size="medium"
        color="mutedText"
        label={t('verse.actions', { verseKey })}
        onPress={() => openSheet('actions', verseKey)}
      />
    </Row>
  );
}

export function VerseCard({ verse, typography, settings }) {
  const { verseKey } = verse;
  const { openSheet } = useReaderViewActions();
  const isRecited = usePlayerStore((player) => player.verseKey === verseKey);
  // Screen readers reach the actions through the toolbar, so the card itself is not a control.
  return (
    <Pressable accessible={false} tabIndex={-1} onLongPress={() => openSheet('actions', verseKey)}>
      <Card testID={`verse-${verseKey}`} isSelected={isRecited} style={styles.card}>
        <Column>
          <VerseToolbar verseKey={verseKey} />
          <WordFlow
            verses={[verse]}
            typography={typography}
            renderWord={(word) => <ReaderWord word={word} typography={typography} />}
          />
        </Column>
        <VerseCaptions verse={verse} settings={settings} />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs, marginBottom: SPACING.sm },
  toolbar: { gap: 0, marginEnd: -SPACING.md },
  tafsirButton: { paddingHorizontal: SPACING.sm },
});
