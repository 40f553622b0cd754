import { getVerificationStatus, isPayoutAccountMissing } from '@rehal/domain/marketplace/listing';
import { useTranslation } from 'react-i18next';
import { ListCard, Section } from '../../kit';
import { CertificateRow } from '../profile/CertificateRow';
import { PayoutAccountRow } from '../profile/PayoutAccountRow';
import { PhotoRow } from '../profile/PhotoRow';

export function ProfileChecklist({ tutor }) {
  const { t } = useTranslation('teaching');
  const needsCertificate = getVerificationStatus(tutor) !== 'approved';
  const needsPayoutAccount = isPayoutAccountMissing(tutor);
  // Many tutors choose to have no photo, so its absence alone does not show the list.
  if (!needsCertificate && !needsPayoutAccount) return null;
  return (
    <Section title={t('today.checklist')}>
      <ListCard>
        {needsCertificate && <CertificateRow tutor={tutor} />}
        {needsPayoutAccount && <PayoutAccountRow tutor={tutor} />}
        {!tutor.photoUrl && <PhotoRow tutor={tutor} />}
      </ListCard>
    </Section>
  );
}
