import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { CONTENT_QUERY_ROOT } from '../data/useContentQuery';
import { useServices } from '../services/ServicesContext';
import { useUserStore } from '../store/session';

/** Tells React Query about the foreground and the network, and drops a previous account's data. */
export function useQueryLifecycle() {
  const { network } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  useEffect(
    () => network.subscribeToConnection((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(
    () =>
      useUserStore.subscribe(({ user }, { user: previousUser }) => {
        if (user?.id === previousUser?.id) return;
        queryClient.removeQueries({
          predicate: ({ queryKey }) => queryKey[0] !== CONTENT_QUERY_ROOT,
        });
      }),
    [queryClient],
  );
}
