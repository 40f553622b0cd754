import { getStateFromPath, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePreferencesStore } from '../store/preferences';

// The navigation state of the last link that was opened before its routes existed.
let deferredState = null;

/** React Navigation's `getStateFromPath`, except that a link is deferred during onboarding. */
export function getStateFromLink(path, config) {
  const state = getStateFromPath(path, config);
  if (usePreferencesStore.getState().hasCompletedOnboarding) return state;
  deferredState = state ?? deferredState;
  return undefined;
}

/** Opens the deferred link once onboarding is complete. */
export function useDeferredLink(hasCompletedOnboarding) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!hasCompletedOnboarding || !deferredState) return;
    navigation.reset(deferredState);
    deferredState = null;
  }, [hasCompletedOnboarding, navigation]);
}
