import { MAX_UPLOAD_MEGABYTES } from '@rehal/domain/uploads';
import { useTranslation } from 'react-i18next';
import { useLessonFilesQuery, useUploadLessonFileMutation } from '../../api/lessonFiles';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage, showErrorToast } from '../../utils/errorMessages';
import { ListCard, ListRow, Notice, Section } from '../kit';
import { LessonFileRow } from './LessonFileRow';

const ACCEPTED_MIME_TYPES = ['application/pdf', 'image/*', 'audio/*'];

export function LessonFiles({ lessonId }) {
  const { t } = useTranslation('lessons');
  const { pickers } = useServices();
  const query = useLessonFilesQuery(lessonId);
  const uploadFile = useUploadLessonFileMutation(lessonId);

  async function addFile() {
    const file = await pickers.pickDocument(ACCEPTED_MIME_TYPES);
    if (file) await uploadFile.mutateAsync(file);
  }

  return (
    <Section title={t('files.title')}>
      {query.isError && (
        <Notice
          tone="warning"
          message={getErrorMessage(query.error)}
          actionLabel={t('common:tryAgain')}
          onAction={() => query.refetch()}
        />
      )}
      <ListCard>
        {query.data?.map((file) => (
          <LessonFileRow key={file.id} lessonId={lessonId} file={file} />
        ))}
        <ListRow
          icon="attach"
          title={t(uploadFile.isPending ? 'files.uploading' : 'files.add')}
          subtitle={t('files.hint', { megabytes: MAX_UPLOAD_MEGABYTES })}
          isDisabled={uploadFile.isPending}
          onPress={() => addFile().catch(showErrorToast)}
        />
      </ListCard>
    </Section>
  );
}
