import { useTranslation } from 'react-i18next';
import { getLessonFilePath, useDeleteLessonFileMutation } from '../../api/lessonFiles';
import { useShareServerFile } from '../../api/serverFiles';
import { useFileSizeFormatter } from '../../hooks/useFileSizeFormatter';
import { useUser } from '../../hooks/useSession';
import { requestConfirmation } from '../../store/confirmation';
import { showErrorToast } from '../../utils/errorMessages';
import { Column, Icon, IconButton, ListRow, Row } from '../kit';

const KIND_APPEARANCES = {
  pdf: { icon: 'document-text-outline', tone: 'accent' },
  image: { icon: 'image-outline', tone: 'rose' },
  audio: { icon: 'headset-outline', tone: 'audio' },
};

export function LessonFileRow({ lessonId, file }) {
  const { t } = useTranslation('lessons');
  const user = useUser();
  const formatFileSize = useFileSizeFormatter();
  const shareFile = useShareServerFile();
  const deleteFile = useDeleteLessonFileMutation(lessonId, file.id);
  const { name, mimeType } = file;

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('files.deleteQuestion'),
      message: t('files.deleteMessage', { name }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteFile.mutateAsync().catch(showErrorToast);
  }

  return (
    <Row>
      <Column isFlexible>
        <ListRow
          {...KIND_APPEARANCES[file.kind]}
          title={name}
          subtitle={shareFile.isPending ? t('files.opening') : formatFileSize(file.byteCount)}
          trailing={<Icon name="open-outline" color="mutedText" />}
          isDisabled={shareFile.isPending}
          onPress={() =>
            shareFile.mutate({
              apiPath: getLessonFilePath(lessonId, file.id),
              fileName: name,
              mimeType,
            })
          }
        />
      </Column>
      {file.uploaderId === user.id && (
        <IconButton
          icon="trash-outline"
          size="medium"
          color="mutedText"
          label={t('files.delete', { name })}
          isDisabled={deleteFile.isPending}
          onPress={handleDelete}
        />
      )}
    </Row>
  );
}
