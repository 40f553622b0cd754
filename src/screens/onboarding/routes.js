import { PrayerLocationScreen } from '../prayer/PrayerLocationScreen';
import { SignInScreen } from '../signIn/SignInScreen';
import { AccountStepScreen } from './AccountStepScreen';
import { LanguageStepScreen } from './LanguageStepScreen';
import { LocationStepScreen } from './LocationStepScreen';
import { ScriptStepScreen } from './ScriptStepScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** The root stack's only routes until onboarding is complete. */
export const ONBOARDING_ROUTES = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'OnboardingLanguage', component: LanguageStepScreen },
  { name: 'OnboardingScript', component: ScriptStepScreen },
  { name: 'OnboardingLocation', component: LocationStepScreen },
  { name: 'OnboardingCitySearch', component: PrayerLocationScreen },
  { name: 'OnboardingAccount', component: AccountStepScreen },
  { name: 'OnboardingSignIn', component: SignInScreen },
];
