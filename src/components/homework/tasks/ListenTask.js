import { useTranslation } from 'react-i18next';
import { usePlayerControls } from '../../../hooks/listen/usePlayerControls';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { Button } from '../../kit';
import { MiniPlayer } from '../../listen/MiniPlayer';
import { PassageTask } from './PassageTask';

const PLAY_COUNT = 3;

export function ListenTask({ assignment }) {
  const { t } = useTranslation('homework');
  const { playRange } = usePlayerControls();
  useKeepAwake();
  const startPlayback = () => playRange({ ...assignment.range, rangeRepeatCount: PLAY_COUNT });
  return (
    <PassageTask
      assignment={assignment}
      startButton={<Button icon="play" label={t('task.listen')} onPress={startPlayback} />}
    >
      <MiniPlayer />
    </PassageTask>
  );
}
