import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit';
import { LanguageChooser } from '../../components/onboarding/LanguageChooser';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';

export function LanguageStepScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      name="language"
      footer={
        <Button label={t('continue')} onPress={() => navigation.navigate('OnboardingScript')} />
      }
    >
      <LanguageChooser />
    </OnboardingStep>
  );
}
