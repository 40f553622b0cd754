import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useUserStore } from '../../store/session';
import { useSyncProgressStore } from '../../store/sync';
import { usePlayerControls } from '../listen/usePlayerControls';

/** Removes what an account leaves outside storage when it signs out or another one replaces it. */
export function useAccountCleanup() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { stopPlayback } = usePlayerControls();
  useEffect(
    () =>
      useUserStore.subscribe(({ user }, { user: previousUser }) => {
        if (!previousUser || user?.id === previousUser.id) return;
        stopPlayback();
        queryClient.getMutationCache().clear();
        useSyncProgressStore.setState({ error: null });
        notifications.dismissDeliveredNotifications();
      }),
    [notifications, queryClient, stopPlayback],
  );
}
