import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `onBack` is defined, Android's back button calls it instead of closing the screen. */
export function useHardwareBack(onBack) {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    if (!isFocused || !onBack) return false;
    onBack();
    return true;
  });

  // The latest subscriber runs first, so subscribing only once lets an open sheet close first.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
