import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Refetches when the user returns to the screen, which stays mounted while it is covered. */
export function useRefetchOnFocus(refetch) {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
