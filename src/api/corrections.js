import { applyCorrectionChange } from '@rehal/domain/corrections';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../services/ServicesContext';
import { useWriteQueueStore } from '../store/writeQueue';
import { usePagedQuery } from './usePagedQuery';

// A query under this key is refetched before a queued change to a correction leaves the queue.
export const CORRECTIONS_QUERY_KEY = ['corrections'];

export function getCallCorrectionsKey(lessonId) {
  return [...CORRECTIONS_QUERY_KEY, 'lesson', lessonId];
}

/** `corrections`, which may be undefined, with the learner's queued changes applied. */
export function useQueuedCorrections(learnerId, corrections) {
  const writes = useWriteQueueStore((state) => state.writes);
  return useMemo(
    () =>
      writes
        .map((write) => write.correctionChange)
        .filter((change) => change?.learnerId === learnerId)
        .reduce(applyCorrectionChange, corrections ?? []),
    [writes, learnerId, corrections],
  );
}

/** The lesson's own corrections, after those that were still open when it began. */
export function useCallCorrections({ id, learnerId }) {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: getCallCorrectionsKey(id),
    queryFn: async () => (await api.get(`/lessons/${id}/corrections`)).corrections,
  });
  return useQueuedCorrections(learnerId, data);
}

export function useOpenCorrectionsQuery(learnerId) {
  return usePagedQuery({
    queryKey: [...CORRECTIONS_QUERY_KEY, 'open', learnerId],
    path: `/learners/${learnerId}/corrections`,
    itemsKey: 'corrections',
  });
}
