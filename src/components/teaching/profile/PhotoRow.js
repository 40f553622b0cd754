import { useTranslation } from 'react-i18next';
import { useDeletePhotoMutation } from '../../../api/tutorProfile';
import { useProfileFileUpload } from '../../../hooks/teaching/useProfileFileUpload';
import { useTutorLabels } from '../../../hooks/tutors/useTutorLabels';
import { useServices } from '../../../services/ServicesContext';
import { requestConfirmation } from '../../../store/confirmation';
import { showErrorToast } from '../../../utils/errorMessages';
import { Avatar, Column, IconButton, ListRow, Row } from '../../kit';

function RemovePhotoButton() {
  const { t } = useTranslation('teaching');
  const deletePhoto = useDeletePhotoMutation();

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('photo.removeQuestion'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) deletePhoto.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <IconButton
      icon="trash-outline"
      color="mutedText"
      label={t('photo.remove')}
      isDisabled={deletePhoto.isPending}
      onPress={handlePress}
    />
  );
}

export function PhotoRow({ tutor }) {
  const { t } = useTranslation('teaching');
  const { pickers } = useServices();
  const { getTutorName } = useTutorLabels();
  const { pickAndUpload, isUploading } = useProfileFileUpload('photo', pickers.pickPhoto);
  const { photoUrl } = tutor;
  return (
    <Row>
      <Column isFlexible>
        <ListRow
          icon="camera-outline"
          leading={photoUrl && <Avatar name={getTutorName(tutor)} photoUrl={photoUrl} />}
          title={t(photoUrl ? 'photo.change' : 'photo.add')}
          subtitle={t(isUploading ? 'lessons:files.uploading' : 'photo.hint')}
          isDisabled={isUploading}
          onPress={pickAndUpload}
        />
      </Column>
      {photoUrl && <RemovePhotoButton />}
    </Row>
  );
}
