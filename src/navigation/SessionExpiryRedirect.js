import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTokenStore, useUserStore } from '../store/session';
import { STACK_ROUTES } from './stackRoutes';

/** Opens Sign In after a 401. A route with `requiresAccount` shows it by itself. */
export function SessionExpiryRedirect() {
  const navigation = useNavigation();
  useEffect(
    () =>
      useTokenStore.subscribe(({ token }, { token: previousToken }) => {
        const hasExpired = previousToken && !token && useUserStore.getState().user;
        if (!hasExpired) return;
        const route = STACK_ROUTES.find(({ name }) => name === navigation.getCurrentRoute()?.name);
        if (!route?.requiresAccount) navigation.navigate('SignIn');
      }),
    [navigation],
  );
  return null;
}
