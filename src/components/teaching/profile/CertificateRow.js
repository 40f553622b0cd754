import { getVerificationStatus } from '@rehal/domain/marketplace/listing';
import { MAX_UPLOAD_MEGABYTES } from '@rehal/domain/uploads';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileFileUpload } from '../../../hooks/teaching/useProfileFileUpload';
import { useServices } from '../../../services/ServicesContext';
import { AppText, Button, ListRow, Notice, Sheet } from '../../kit';

const CERTIFICATE_MIME_TYPES = ['application/pdf', 'image/*'];
const STATUS_APPEARANCES = {
  none: { icon: 'ribbon-outline', tone: 'accent' },
  pending: { icon: 'hourglass-outline', tone: 'audio' },
  approved: { icon: 'shield-checkmark', tone: 'primary' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  outdated: { icon: 'ribbon-outline', tone: 'warning' },
};

/** The verification status, which opens a sheet for uploading a certificate. */
export function CertificateRow({ tutor }) {
  const { t } = useTranslation('teaching');
  const { pickers } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const imageUpload = useProfileFileUpload('certificate', pickers.pickImage);
  const fileUpload = useProfileFileUpload('certificate', () =>
    pickers.pickDocument(CERTIFICATE_MIME_TYPES),
  );
  const status = getVerificationStatus(tutor);
  const statusProps = { ...STATUS_APPEARANCES[status], title: t(`certificate.${status}.title`) };
  const message =
    (status === 'rejected' && tutor.certificateNote) || t(`certificate.${status}.message`);
  return (
    <>
      <ListRow {...statusProps} subtitle={message} onPress={() => setIsOpen(true)} />
      <Sheet title={t('certificate.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Notice {...statusProps} message={message} />
        <AppText color="mutedText">
          {t('certificate.explanation', { megabytes: MAX_UPLOAD_MEGABYTES })}
        </AppText>
        <Button
          icon="image-outline"
          label={t('certificate.choosePhoto')}
          isLoading={imageUpload.isUploading}
          onPress={imageUpload.pickAndUpload}
        />
        <Button
          variant="outline"
          icon="document-outline"
          label={t('certificate.chooseFile')}
          isLoading={fileUpload.isUploading}
          onPress={fileUpload.pickAndUpload}
        />
      </Sheet>
    </>
  );
}
