import { getRepeatProgress } from '@rehal/domain/playback/selectors';
import { useTranslation } from 'react-i18next';
import { usePlayback } from './usePlayback';

/** "Your turn to recite", "repeat 2 of 3" or null. */
export function usePlaybackStatusText() {
  const { t } = useTranslation('listen');
  const isRecitingBack = usePlayback((playback) => playback.isRecitingBack);
  const progress = usePlayback(getRepeatProgress);
  if (isRecitingBack) return t('player.yourTurn');
  if (!progress) return null;
  return t(
    progress.playCount === Infinity ? 'player.endlessProgress' : 'player.repeatProgress',
    progress,
  );
}
