import { SECOND_MS } from '@rehal/domain/time';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sendAccountRequests } from '../api/sendAccountRequests';
import { sendQueuedWrites } from '../api/sendQueuedWrites';
import { useServices } from '../services/ServicesContext';
import { useTokenStore } from '../store/session';
import { useSyncRequestStore } from '../store/sync';
import { useWriteQueueStore, WRITE_LANES } from '../store/writeQueue';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Returns a function that calls `runTask`, unless its previous call is still pending. */
function preventOverlap(runTask) {
  let isRunning = false;
  return async () => {
    if (isRunning) return;
    isRunning = true;
    try {
      await runTask();
    } finally {
      isRunning = false;
    }
  };
}

/** Mounted once. Sends the write queue whenever sending may have become possible. */
export function useWriteQueueSender() {
  const { api, files } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    // Independent senders: a long sync or upload must not delay a lesson's corrections.
    const senders = [
      ...WRITE_LANES.map((lane) => () => sendQueuedWrites({ api, files, queryClient }, lane)),
      () => sendAccountRequests({ api }),
    ].map(preventOverlap);
    const startSending = () => senders.forEach((runSender) => runSender());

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
  }, [api, files, queryClient]);
}
