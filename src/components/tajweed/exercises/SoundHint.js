import { useTranslation } from 'react-i18next';
import { useSampleWordsQuery } from '../../../data/courses';
import { usePassagePlayer } from '../../../hooks/tajweed/usePassagePlayer';
import { Button } from '../../kit';

/** Plays a word with the sound to find, for a child who cannot read the question yet. */
export function SoundHint({ letterId, signId }) {
  const { t } = useTranslation('courses');
  const player = usePassagePlayer();
  const word = useSampleWordsQuery(signId).data?.[letterId];
  if (!word) return null;
  return (
    <Button
      variant="tonal"
      icon="volume-high"
      label={t('letter.inWord')}
      onPress={() => player.playPassage({ wordKey: word.wordKey })}
    />
  );
}
