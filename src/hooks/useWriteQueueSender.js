import { SECOND_MS } from '@rehal/domain/time';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sendAccountRequests } from '../api/sendAccountRequests';
import { sendQueuedWrites } from '../api/sendQueuedWrites';
import { useServices } from '../services/ServicesContext';
import { useTokenStore } from '../store/session';
import { useSyncRequestStore } from '../store/sync';
import { DEFAULT_LANE, useWriteQueueStore, WRITE_LANES } from '../store/writeQueue';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Mounted once. Sends the write queue whenever sending may have become possible. */
export function useWriteQueueSender() {
  const { api, files } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const activeLanes = new Set();
    async function startLane(lane) {
      if (activeLanes.has(lane)) return;
      activeLanes.add(lane);
      await sendQueuedWrites({ api, files, queryClient }, lane);
      if (lane === DEFAULT_LANE) await sendAccountRequests({ api });
      activeLanes.delete(lane);
    }
    const startSending = () => WRITE_LANES.forEach(startLane);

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
