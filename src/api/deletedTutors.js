import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useInvalidatingMutation } from './useInvalidatingMutation';

const QUERY_ROOT = 'deletedTutors';

export function useDeletedTutorBalancesQuery() {
  const { api } = useServices();
  return useQuery({ queryKey: [QUERY_ROOT], queryFn: () => api.get('/admin/deleted-tutors') });
}

export function useSettlementMutation() {
  return useInvalidatingMutation([QUERY_ROOT], (api, { tutorId, currency, balanceMinor }) =>
    api.post(`/admin/deleted-tutors/${tutorId}/settlement`, {
      currency,
      amountMinor: balanceMinor,
    }),
  );
}
