import { useTranslation } from 'react-i18next';
import { useDiscardUploadMutation, useUploadFileQuery } from '../../../api/recordings';
import { useServices } from '../../../services/ServicesContext';
import { retryUpload } from '../../../store/writeQueue';
import { getErrorMessage, showErrorToast } from '../../../utils/errorMessages';
import { Button, Notice } from '../../kit';
import { PassageList } from '../PassageList';
import { TaskLayout } from '../tasks/TaskLayout';
import { AudioBar } from './AudioBar';
import { DeleteRecordingButton } from './DeleteRecordingButton';

/** A recording that waits in the write queue or that the server refused, as a whole screen. */
export function UnsentRecording({ upload }) {
  const { t } = useTranslation('homework');
  const { sharing } = useServices();
  const discardMutation = useDiscardUploadMutation(upload);
  const { data: file } = useUploadFileQuery(upload);
  const { assignment, body, errorCode } = upload;
  const isHomeworkRemoved = errorCode === 'not_found';

  const footer = file && (
    <>
      <AudioBar
        source={{ uri: file.uri, durationMs: body.durationMs }}
        playLabel={t('player.play')}
      />
      {errorCode && (
        <>
          <Button
            variant="outline"
            icon="share-outline"
            label={t('upload.saveCopy')}
            onPress={() => sharing.shareFile(upload.file.path, 'audio/mp4').catch(showErrorToast)}
          />
          {!isHomeworkRemoved && (
            <Button label={t('common:tryAgain')} onPress={() => retryUpload(upload)} />
          )}
        </>
      )}
    </>
  );
  const notice = errorCode ? (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={t('statuses.rejected')}
      message={
        isHomeworkRemoved ? t('upload.homeworkRemoved') : getErrorMessage({ code: errorCode })
      }
    />
  ) : (
    <Notice
      tone="audio"
      icon="cloud-upload-outline"
      title={t('statuses.queued')}
      message={t('upload.queued')}
    />
  );

  return (
    <TaskLayout
      assignment={assignment}
      headerAction={<DeleteRecordingButton mutation={discardMutation} />}
      footer={footer}
    >
      <PassageList range={assignment.range} header={notice} />
    </TaskLayout>
  );
}
