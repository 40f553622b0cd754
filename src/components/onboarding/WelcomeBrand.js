import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, Column, DiamondDivider, Logo } from '../kit';

const LOGO_SIZE = 104;

export function WelcomeBrand() {
  const { t } = useTranslation('onboarding');
  return (
    <Column gap="md" style={styles.brand}>
      <Logo size={LOGO_SIZE} />
      <AppText isCentered role="heading" variant="display" color="onHero" style={styles.name}>
        {t('welcome.name')}
      </AppText>
      <DiamondDivider />
      <AppText isCentered color="onHero" style={styles.tagline}>
        {`${t('welcome.read')}\n${t('welcome.learn')}`}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.xl },
  name: { marginTop: SPACING.md, fontSize: 40, lineHeight: 56 },
  tagline: { fontSize: 17, lineHeight: 27 },
});
