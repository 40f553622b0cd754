import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { getCertificateFile, useCertificateUriQuery } from '../../api/admin';
import { useShareServerFile } from '../../api/serverFiles';
import { AppText, Button, Card, Column, QueryView, Section, UserText } from '../kit';

const IMAGE_HEIGHT = 240;

function CertificateImage({ tutor }) {
  const { t } = useTranslation('teaching');
  return (
    <Column style={styles.frame}>
      <QueryView query={useCertificateUriQuery(tutor)}>
        {(uri) => (
          <Image
            accessible
            aria-label={t('certificate.title')}
            source={{ uri }}
            resizeMode="contain"
            style={styles.image}
          />
        )}
      </QueryView>
    </Column>
  );
}

export function CertificateSection({ tutor }) {
  const { t } = useTranslation('admin');
  const shareFile = useShareServerFile();
  const { certificateMimeType, certificateNote, certificateStatus, ijazah } = tutor;
  return (
    <Section title={t('teaching:certificate.title')}>
      <Card>
        <Column>
          <AppText variant="bodyStrong">
            {ijazah ? t('certificate.claim', { ijazah }) : t('certificate.noClaim')}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {t(`certificate.statuses.${certificateStatus}`)}
          </AppText>
        </Column>
        {certificateNote && <UserText>{certificateNote}</UserText>}
        {certificateMimeType?.startsWith('image/') && <CertificateImage tutor={tutor} />}
        {certificateMimeType && (
          <Button
            isCompact
            variant="tonal"
            icon="open-outline"
            label={t('certificate.open')}
            isLoading={shareFile.isPending}
            onPress={() => shareFile.mutate(getCertificateFile(tutor))}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: IMAGE_HEIGHT },
  image: { height: IMAGE_HEIGHT },
});
