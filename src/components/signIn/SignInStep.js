import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasSpareHeight } from '../../hooks/useHasSpareHeight';
import { AppText, Button, Column, DiamondDivider, Header, HeroCard, Logo, Screen } from '../kit';

const LOGO_SIZE = 52;

/** The layout that the three steps share. */
export function SignInStep({ title, message, form, submitLabel, onBack, children }) {
  const { t } = useTranslation();
  const hasSpareHeight = useHasSpareHeight();
  return (
    <Screen
      header={<Header title={t('signIn')} onBack={onBack} />}
      footer={
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      {hasSpareHeight && (
        <HeroCard style={styles.logo}>
          <Logo size={LOGO_SIZE} />
        </HeroCard>
      )}
      <Column gap="sm">
        <AppText isCentered role="heading" variant="title">
          {title}
        </AppText>
        <DiamondDivider />
        <AppText isCentered color="mutedText">
          {message}
        </AppText>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center' },
});
