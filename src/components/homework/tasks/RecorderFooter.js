import { MAX_RECORDING_DURATION_MS } from '@rehal/domain/homework/assignments';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { sendDraft, useRecordingDraft, useSaveDraftMutation } from '../../../api/recordingDrafts';
import { useRecorder } from '../../../hooks/tajweed/useRecorder';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { Button } from '../../kit';
import { RecorderControls } from '../../tajweed/recording/RecorderControls';
import { DraftPlayer } from '../recordings/DraftPlayer';

/** Record, listen back, and send. A finished recording is kept as a draft until it is sent. */
export function RecorderFooter({ assignment }) {
  const { t } = useTranslation('homework');
  const { recording, ...recorder } = useRecorder({ maxDurationMs: MAX_RECORDING_DURATION_MS });
  const draft = useRecordingDraft(assignment.id);
  const { mutate: saveDraft, isPending, isError } = useSaveDraftMutation(assignment);
  const status = isPending ? 'busy' : recorder.status;
  const hasUnsavedAudio = status !== 'idle' || isError;
  const canSend = draft !== undefined && !hasUnsavedAudio;
  useDiscardGuard(hasUnsavedAudio);

  useEffect(() => {
    if (recording) saveDraft(recording);
  }, [recording, saveDraft]);

  return (
    <>
      {canSend && <DraftPlayer draft={draft} />}
      <RecorderControls
        recorder={{ ...recorder, status, recording: draft }}
        recordLabel={t('task.record')}
      />
      {canSend && (
        <Button icon="paper-plane" label={t('task.send')} onPress={() => sendDraft(draft)} />
      )}
      {isError && status === 'idle' && (
        <Button variant="outline" label={t('common:save')} onPress={() => saveDraft(recording)} />
      )}
    </>
  );
}
