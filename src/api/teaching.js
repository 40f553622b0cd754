import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { usePagedQuery } from './usePagedQuery';

export function usePlatformFeeQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['platformFee'],
    queryFn: async () => (await api.get('/platform-fee')).platformFeePercent,
  });
}

// The keys below are under "lessons", so that whatever changes a lesson also refreshes them.

export function useDashboardQuery(options) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['lessons', 'dashboard'],
    queryFn: () => api.get('/me/dashboard'),
    ...options,
  });
}

export function useStudentsQuery(search) {
  return usePagedQuery({
    queryKey: ['lessons', 'students', search],
    path: '/me/students',
    query: { search },
    itemsKey: 'students',
    placeholderData: keepPreviousData,
  });
}

export function useStudentQuery(learnerId) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['lessons', 'student', learnerId],
    queryFn: async () => (await api.get(`/me/students/${learnerId}`)).student,
  });
}

export function useEarningsQuery() {
  const { api } = useServices();
  return useQuery({ queryKey: ['lessons', 'earnings'], queryFn: () => api.get('/me/earnings') });
}
