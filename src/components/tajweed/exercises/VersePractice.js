import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePassagePlayer } from '../../../hooks/tajweed/usePassagePlayer';
import { Button, ButtonRow } from '../../kit';
import { PracticeSheet } from '../recording/PracticeSheet';

/** Buttons to hear an exercise's verse and to record it. */
export function VersePractice({ verse }) {
  const { t } = useTranslation('tajweed');
  const player = usePassagePlayer();
  const [isPracticeOpen, setIsPracticeOpen] = useState(false);
  const passage = { firstVerseKey: verse.verseKey, lastVerseKey: verse.verseKey };
  const isPlaying = player.isPlaying(passage);
  return (
    <ButtonRow>
      <Button
        isCompact
        variant="outline"
        icon={isPlaying ? 'stop' : 'volume-medium-outline'}
        label={t(isPlaying ? 'stop' : 'listen')}
        onPress={() => player.togglePassage(passage)}
      />
      <Button
        isCompact
        variant="outline"
        icon="mic-outline"
        label={t('compare.record')}
        onPress={() => setIsPracticeOpen(true)}
      />
      <PracticeSheet
        words={verse.words}
        passage={passage}
        isOpen={isPracticeOpen}
        onClose={() => setIsPracticeOpen(false)}
      />
    </ButtonRow>
  );
}
