import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useServices } from '../services/ServicesContext';

/** Keeps the display on while the screen is focused. */
export function useKeepAwake() {
  const { keepAwake } = useServices();
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      keepAwake.acquireWakeLock(tag);
      return () => keepAwake.releaseWakeLock(tag);
    }, [keepAwake, tag]),
  );
}
