import { SECOND_MS } from '@rehal/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';

const THREAD_LIST_POLL_INTERVAL_MS = 30 * SECOND_MS;

export function useUnreadCountQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['threads', 'unreadCount'],
    queryFn: async () => (await api.get('/threads/unread-count')).unreadCount,
    refetchInterval: THREAD_LIST_POLL_INTERVAL_MS,
  });
}
