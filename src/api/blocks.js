import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useInvalidatingMutation } from './useInvalidatingMutation';

const BLOCK_QUERY_ROOTS = ['blocks', 'lessons', 'threads', 'tutors'];

export function useBlocksQuery(options) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['blocks'],
    queryFn: async () => (await api.get('/me/blocks')).blocks,
    ...options,
  });
}

export function useBlockMutation(userId) {
  return useInvalidatingMutation(BLOCK_QUERY_ROOTS, (api) => api.post('/me/blocks', { userId }));
}

export function useUnblockMutation(userId) {
  return useInvalidatingMutation(BLOCK_QUERY_ROOTS, (api) => api.delete(`/me/blocks/${userId}`));
}
