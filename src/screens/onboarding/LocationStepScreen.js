import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit';
import { LocationPreview } from '../../components/onboarding/LocationPreview';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { DeviceLocationButton } from '../../components/prayer/DeviceLocationButton';
import { usePrayerSettings } from '../../hooks/prayer/usePrayerSettings';
import { useHasCompletedSignIn } from '../../hooks/useSession';
import { completeOnboarding } from '../../store/onboarding';
import { setPrayerLocation } from '../../store/prayerSettings';

export function LocationStepScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  const settings = usePrayerSettings();
  const hasCompletedSignIn = useHasCompletedSignIn();
  const openAccountStep = () => navigation.navigate('OnboardingAccount');
  const footer = (
    <Button
      variant={settings ? 'primary' : 'outline'}
      label={settings ? t('common:continue') : t('location.skip')}
      onPress={hasCompletedSignIn ? completeOnboarding : openAccountStep}
    />
  );

  return (
    <OnboardingStep name="location" footer={footer}>
      <LocationPreview settings={settings} />
      <DeviceLocationButton onLocate={setPrayerLocation} />
      <Button
        variant="tonal"
        icon="search"
        label={t('prayer:location.search')}
        onPress={() => navigation.navigate('OnboardingCitySearch')}
      />
    </OnboardingStep>
  );
}
