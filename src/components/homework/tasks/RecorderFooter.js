import { MAX_RECORDING_DURATION_MS } from '@rehal/domain/homework/assignments';
import { useTranslation } from 'react-i18next';
import { useQueueRecordingMutation } from '../../../api/recordings';
import { useRecorder } from '../../../hooks/tajweed/useRecorder';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { Button } from '../../kit';
import { RecorderControls } from '../../tajweed/recording/RecorderControls';
import { AudioBar } from '../recordings/AudioBar';

/** Record, listen back, and send. */
export function RecorderFooter({ assignment }) {
  const { t } = useTranslation('homework');
  const recorder = useRecorder({ maxDurationMs: MAX_RECORDING_DURATION_MS });
  const { mutate: queueRecording, isPending } = useQueueRecordingMutation(assignment);
  const { recording, status } = recorder;
  const canSend = recording !== null && status === 'idle';
  useDiscardGuard(recording !== null || status === 'recording');

  return (
    <>
      {canSend && <AudioBar source={recording} playLabel={t('player.play')} />}
      <RecorderControls recorder={recorder} recordLabel={t('task.record')} />
      {canSend && (
        <Button
          icon="paper-plane"
          label={t('task.send')}
          isLoading={isPending}
          onPress={() => queueRecording(recording)}
        />
      )}
    </>
  );
}
