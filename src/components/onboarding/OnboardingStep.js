import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasSpareHeight } from '../../hooks/useHasSpareHeight';
import { SPACING } from '../../theme';
import { AppText, Column, DiamondDivider, Header, IconTile, ProgressBar, Screen } from '../kit';

const STEP_ICONS = {
  language: 'language',
  script: 'book-outline',
  location: 'location-outline',
  account: 'checkmark-done',
};
const STEP_NAMES = Object.keys(STEP_ICONS);

/** The layout that the steps share. `name` is one of STEP_NAMES. */
export function OnboardingStep({ name, footer, children }) {
  const { t } = useTranslation('onboarding');
  const hasSpareHeight = useHasSpareHeight();
  const step = STEP_NAMES.indexOf(name) + 1;
  const progressLabel = t('progress', { step, total: STEP_NAMES.length });
  const header = (
    <>
      <Header subtitle={progressLabel} />
      <ProgressBar
        label={progressLabel}
        fraction={step / STEP_NAMES.length}
        trackColor="border"
        style={styles.progress}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Column gap="sm" style={styles.introduction}>
        {hasSpareHeight && <IconTile isLarge tone="accent" icon={STEP_ICONS[name]} />}
        <AppText isCentered role="heading" variant="title">
          {t(`${name}.title`)}
        </AppText>
        <DiamondDivider />
        <AppText isCentered color="mutedText">
          {t(`${name}.message`)}
        </AppText>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  introduction: { alignItems: 'center', padding: SPACING.md, paddingBottom: SPACING.xs },
});
