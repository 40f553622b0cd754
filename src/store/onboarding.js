import { updatePreferences } from './preferences';

/** The root stack then replaces the onboarding routes with the app's. */
export function completeOnboarding() {
  updatePreferences({ hasCompletedOnboarding: true });
}
