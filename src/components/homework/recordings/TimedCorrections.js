import { SECOND_MS } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { formatTimer } from '../../../utils/formatters';
import { Chip } from '../../kit';
import { CorrectionList } from '../../reports/CorrectionList';

// A tutor taps a word after hearing it, so playback starts before the correction's time.
const REWIND_MS = 3 * SECOND_MS;

/** The corrections of one recording. `playerRef` is the ref of its AudioBar. */
export function TimedCorrections({ corrections, playerRef }) {
  const { t } = useTranslation('homework');
  return (
    <CorrectionList
      title={t('feedback.corrections')}
      corrections={[...corrections].sort((first, second) => first.positionMs - second.positionMs)}
      renderAction={({ correction: { positionMs } }) => (
        <Chip
          icon="play"
          label={formatTimer(positionMs)}
          aria-label={t('player.playAt', { time: formatTimer(positionMs) })}
          onPress={() => playerRef.current.playFrom(Math.max(0, positionMs - REWIND_MS))}
        />
      )}
    />
  );
}
