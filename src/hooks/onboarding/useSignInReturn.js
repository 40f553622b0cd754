import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useHasCompletedSignIn } from '../useSession';

/** Returns a function that opens Sign In. `onSignedIn` runs once, when the user returns signed in. */
export function useSignInReturn(onSignedIn) {
  const navigation = useNavigation();
  const hasCompletedSignIn = useHasCompletedSignIn();
  const isAwaitingSignInRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!hasCompletedSignIn || !isAwaitingSignInRef.current) return;
      isAwaitingSignInRef.current = false;
      onSignedIn();
    }, [hasCompletedSignIn, onSignedIn]),
  );

  return () => {
    isAwaitingSignInRef.current = true;
    navigation.navigate('OnboardingSignIn');
  };
}
