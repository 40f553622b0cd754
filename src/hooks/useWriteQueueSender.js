import { SECOND_MS } from '@rehal/domain/time';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sendAccountRequests } from '../api/sendAccountRequests';
import { sendQueuedWrites } from '../api/sendQueuedWrites';
import { useServices } from '../services/ServicesContext';
import { useTokenStore } from '../store/session';
import { useSyncRequestStore } from '../store/sync';
import { useWriteQueueStore } from '../store/writeQueue';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Mounted once. Sends the write queue whenever sending may have become possible. */
export function useWriteQueueSender() {
  const { api } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    let isSending = false;
    async function startSending() {
      if (isSending) return;
      isSending = true;
      await sendQueuedWrites({ api, queryClient });
      await sendAccountRequests({ api });
      isSending = false;
    }

    const triggers = [
      useWriteQueueStore,
      useSyncRequestStore,
      useTokenStore,
      focusManager,
      onlineManager,
    ];
    const unsubscribers = triggers.map((trigger) => trigger.subscribe(startSending));
    const timer = setInterval(startSending, RETRY_INTERVAL_MS);
    startSending();
    return () => {
      clearInterval(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [api, queryClient]);
}
