import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { ScriptChooser } from '../../components/quran/ScriptChooser';

export function ScriptStepScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      name="script"
      footer={
        <Button label={t('continue')} onPress={() => navigation.navigate('OnboardingLocation')} />
      }
    >
      <ScriptChooser />
    </OnboardingStep>
  );
}
