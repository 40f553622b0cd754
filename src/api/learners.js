import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useInvalidatingMutation } from './useInvalidatingMutation';

// A lesson contains its learner's label.
const LEARNER_QUERY_ROOTS = ['learners', 'lessons'];

/** The account holder is the first learner. */
export function useLearnersQuery(options) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['learners', 'list'],
    queryFn: async () => (await api.get('/me/learners')).learners,
    ...options,
  });
}

export function useAddLearnerMutation() {
  return useInvalidatingMutation(['learners'], (api, learner) => api.post('/me/learners', learner));
}

export function useRenameLearnerMutation(learnerId) {
  return useInvalidatingMutation(LEARNER_QUERY_ROOTS, (api, label) =>
    api.patch(`/me/learners/${learnerId}`, { label }),
  );
}

export function useRemoveLearnerMutation(learnerId) {
  return useInvalidatingMutation(LEARNER_QUERY_ROOTS, (api) =>
    api.delete(`/me/learners/${learnerId}`),
  );
}
