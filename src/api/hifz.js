import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useInvalidatingMutation } from './useInvalidatingMutation';

const HIFZ_QUERY_ROOT = 'hifz';

/** Gives `{ progress, confirmations }`, for a tutor. */
export function useLearnerHifzQuery(learnerId) {
  const { api } = useServices();
  return useQuery({
    queryKey: [HIFZ_QUERY_ROOT, learnerId],
    queryFn: () => api.get(`/learners/${learnerId}/hifz`),
    // A correction made a moment ago changes the reply.
    staleTime: 0,
  });
}

export function useHifzFeedbackQuery(learnerId, options) {
  const { api } = useServices();
  return useQuery({
    queryKey: [HIFZ_QUERY_ROOT, learnerId, 'feedback'],
    queryFn: () => api.get(`/learners/${learnerId}/hifz/feedback`),
    ...options,
  });
}

export function useConfirmRangeMutation(learnerId) {
  return useInvalidatingMutation([HIFZ_QUERY_ROOT], (api, range) =>
    api.post(`/learners/${learnerId}/hifz/confirmations`, { range }),
  );
}

export function useRemoveConfirmationMutation(learnerId) {
  return useInvalidatingMutation([HIFZ_QUERY_ROOT], (api, confirmationId) =>
    api.delete(`/learners/${learnerId}/hifz/confirmations/${confirmationId}`),
  );
}
