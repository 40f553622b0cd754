import { SECOND_MS } from '@rehal/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useInvalidatingMutation } from './useInvalidatingMutation';
import { usePagedQuery } from './usePagedQuery';
import { useQueuedPosts } from './useQueuedPosts';

const THREAD_LIST_POLL_INTERVAL_MS = 30 * SECOND_MS;
const MESSAGE_POLL_INTERVAL_MS = 4 * SECOND_MS;

function getMessagesQueryKey(threadId) {
  return ['threads', 'messages', threadId];
}

export function useUnreadCountQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['threads', 'unreadCount'],
    queryFn: async () => (await api.get('/threads/unread-count')).unreadCount,
    refetchInterval: THREAD_LIST_POLL_INTERVAL_MS,
  });
}

export function useThreadsQuery() {
  return usePagedQuery({
    queryKey: ['threads', 'list'],
    path: '/threads',
    itemsKey: 'threads',
    refetchInterval: THREAD_LIST_POLL_INTERVAL_MS,
  });
}

/** Returns `threadId`, or the id of the thread with `tutorId` or `studentId`, creating it if needed. */
export function useThreadIdQuery({ threadId, tutorId, studentId }) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['threads', 'id', { threadId, tutorId, studentId }],
    queryFn: async () => (await api.post('/threads', { tutorId, studentId })).thread.id,
    initialData: threadId,
    staleTime: 'static',
  });
}

/** `items` are newest first. */
export function useMessagesQuery(threadId) {
  return usePagedQuery({
    queryKey: getMessagesQueryKey(threadId),
    path: `/threads/${threadId}/messages`,
    itemsKey: 'messages',
    staleTime: 0,
    refetchInterval: MESSAGE_POLL_INTERVAL_MS,
  });
}

/** `unsentMessages` are newest first, and have no `createdAt`. */
export function useMessageOutbox(threadId) {
  const { queuedPosts, enqueuePost } = useQueuedPosts(`/threads/${threadId}/messages`, [
    getMessagesQueryKey(threadId),
  ]);
  const unsentMessages = queuedPosts.map(({ id, body }) => ({ id, text: body.text })).reverse();
  return { unsentMessages, sendMessage: enqueuePost };
}

export function useMarkThreadReadMutation(threadId) {
  return useInvalidatingMutation(['threads'], (api, lastMessageId) =>
    api.post(`/threads/${threadId}/read`, { lastMessageId }),
  );
}
