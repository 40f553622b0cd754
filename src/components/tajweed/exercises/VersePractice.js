import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePassagePlayer } from '../../../hooks/tajweed/usePassagePlayer';
import { Button, Row } from '../../kit';
import { PracticeSheet } from '../recording/PracticeSheet';

/** Buttons to hear an exercise's verse and to record it. */
export function VersePractice({ verse }) {
  const { t } = useTranslation('tajweed');
  const player = usePassagePlayer();
  const [isPracticeOpen, setIsPracticeOpen] = useState(false);
  const passage = { firstVerseKey: verse.verseKey, lastVerseKey: verse.verseKey };
  const isPlaying = player.isPlaying(passage);
  return (
    <Row isWrapping>
      <Button
        isCompact
        variant="outline"
        icon={isPlaying ? 'stop' : 'volume-medium-outline'}
        label={t(isPlaying ? 'stop' : 'listen')}
        onPress={() => player.togglePassage(passage)}
        style={styles.button}
      />
      <Button
        isCompact
        variant="outline"
        icon="mic-outline"
        label={t('compare.record')}
        onPress={() => setIsPracticeOpen(true)}
        style={styles.button}
      />
      <PracticeSheet
        words={verse.words}
        passage={passage}
        isOpen={isPracticeOpen}
        onClose={() => setIsPracticeOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
