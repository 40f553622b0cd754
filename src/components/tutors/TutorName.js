import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTutorLabels } from '../../hooks/tutors/useTutorLabels';
import { AppText, Icon, Row } from '../kit';

/** The name, with a shield for a verified tutor. */
export function TutorName({ tutor, ...textProps }) {
  const { t } = useTranslation('tutors');
  const { getTutorName } = useTutorLabels();
  return (
    <Row gap="xs">
      <AppText style={styles.name} {...textProps}>
        {getTutorName(tutor)}
      </AppText>
      {tutor.isVerified && (
        <View accessible role="img" aria-label={t('verified')}>
          <Icon name="shield-checkmark" size="small" color="primary" />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
