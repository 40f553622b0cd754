import { PrivacyScreen } from '../account/PrivacyScreen';
import { PrayerLocationScreen } from '../prayer/PrayerLocationScreen';
import { SignInScreen } from '../signIn/SignInScreen';
import { AccountStepScreen } from './AccountStepScreen';
import { LanguageStepScreen } from './LanguageStepScreen';
import { LocationStepScreen } from './LocationStepScreen';
import { ScriptStepScreen } from './ScriptStepScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** The root stack's only routes until onboarding is complete. */
export const ONBOARDING_ROUTES = [
  { name: 'Welcome', getComponent: () => WelcomeScreen },
  { name: 'OnboardingLanguage', getComponent: () => LanguageStepScreen },
  { name: 'OnboardingScript', getComponent: () => ScriptStepScreen },
  { name: 'OnboardingLocation', getComponent: () => LocationStepScreen },
  { name: 'OnboardingCitySearch', getComponent: () => PrayerLocationScreen },
  { name: 'OnboardingAccount', getComponent: () => AccountStepScreen },
  { name: 'OnboardingSignIn', getComponent: () => SignInScreen },
  { name: 'Privacy', getComponent: () => PrivacyScreen },
];
