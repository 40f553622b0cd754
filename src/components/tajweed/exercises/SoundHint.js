import { useTranslation } from 'react-i18next';
import { useSampleWordsQuery } from '../../../data/courses';
import { usePassagePlayer } from '../../../hooks/tajweed/usePassagePlayer';
import { PlayButton } from '../PlayButton';

/** Plays a word with the sound to find, for a child who cannot read the question yet. */
export function SoundHint({ letterId, signId }) {
  const { t } = useTranslation('courses');
  const player = usePassagePlayer();
  const word = useSampleWordsQuery(signId).data?.[letterId];
  if (!word) return null;
  return (
    <PlayButton player={player} passage={{ wordKey: word.wordKey }} label={t('letter.inWord')} />
  );
}
