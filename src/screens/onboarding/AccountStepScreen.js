import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow } from '../../components/kit';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { useSignInReturn } from '../../hooks/onboarding/useSignInReturn';
import { completeOnboarding } from '../../store/onboarding';

const ACCOUNT_FEATURES = [
  { name: 'lessons', icon: 'videocam-outline', tone: 'primary' },
  { name: 'hifz', icon: 'ribbon-outline', tone: 'accent' },
  { name: 'sync', icon: 'sync-outline', tone: 'audio' },
];

export function AccountStepScreen() {
  const { t } = useTranslation('onboarding');
  const openSignIn = useSignInReturn(completeOnboarding);
  const footer = (
    <>
      <Button label={t('account.guest')} onPress={completeOnboarding} />
      <Button variant="outline" label={t('common:signIn')} onPress={openSignIn} />
    </>
  );

  return (
    <OnboardingStep name="account" footer={footer}>
      <ListCard>
        {ACCOUNT_FEATURES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`account.${name}.title`)}
            subtitle={t(`account.${name}.message`)}
          />
        ))}
      </ListCard>
    </OnboardingStep>
  );
}
