import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useGuestMergeStore } from '../../store/guestData';
import { useGuestMerge } from './useGuestMerge';

// On any other route the user is in the middle of something, such as a booking.
const IDLE_ROUTE_NAMES = ['Home', 'Settings'];

/** Asks once per sign-in whether to merge the guest's data. */
export function useGuestMergePrompt() {
  const navigation = useNavigation();
  const { canMerge, offerMerge } = useGuestMerge();
  const offerMergeWhenIdle = useEffectEvent(() => {
    const isIdle = IDLE_ROUTE_NAMES.includes(navigation.getRootState()?.routes.at(-1).name);
    if (isIdle && !useGuestMergeStore.getState().hasAsked) offerMerge();
  });

  useEffect(() => {
    if (!canMerge) return undefined;
    offerMergeWhenIdle();
    return navigation.addListener('state', () => offerMergeWhenIdle());
  }, [canMerge, navigation]);
}
